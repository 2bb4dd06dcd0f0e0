CREATE TABLE public.codes (
    key text NOT NULL,
    user_id uuid,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.counters (
    key text NOT NULL COLLATE pg_catalog."C",
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.friendships (
    id uuid NOT NULL,
    inviter_id uuid NOT NULL,
    invitee_id uuid NOT NULL,
    is_accepted boolean NOT NULL,
    CONSTRAINT friendships_check CHECK ((inviter_id <> invitee_id))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.products (
    barcode text NOT NULL COLLATE pg_catalog."C",
    json text NOT NULL
);
CREATE TABLE public.purchases (
    id text NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    stamp bigint NOT NULL,
    byte_count integer NOT NULL,
    key text NOT NULL COLLATE pg_catalog."C",
    table_name text NOT NULL COLLATE pg_catalog."C",
    date text COLLATE pg_catalog."C",
    updated_at text NOT NULL,
    json text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    is_browser boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    username text NOT NULL,
    password_hash text NOT NULL,
    email text,
    sms text,
    premium_until timestamp with time zone,
    share_with_friends boolean NOT NULL,
    time_zone text NOT NULL,
    epoch uuid NOT NULL,
    last_stamp bigint NOT NULL,
    record_count integer NOT NULL,
    record_bytes bigint NOT NULL
);
INSERT INTO public.friendships VALUES ('a751bad5-bc57-4327-ac98-7a7de56150f3', '78f32f17-7c51-4044-af0a-71053923bb9e', '1165c601-9e20-4c91-b0fb-3a047d09fdda', true);
INSERT INTO public.kysely_migration VALUES ('001-initial-schema', '2027-01-09T02:39:07.077Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.products VALUES ('00011110201065', '{"id":"gtin:00011110201065","source":"scanned","barcode":"00011110201065","name":"Dry Cured Acorn Fed Pork Ham","brand":"Kroger","category":"meat","basis":"100g","portions":[{"name":"slice","size":14,"defaultQuantity":2}],"nutrients":{"cholesterolMg":71,"fatG":25,"satFatG":10.71,"kcal":357,"proteinG":32.14,"carbG":0,"fiberG":0,"sodiumMg":1964}}');
INSERT INTO public.products VALUES ('00818290014764', '{"id":"gtin:00818290014764","source":"scanned","barcode":"00818290014764","name":"Greek Yogurt","brand":"Chobani","category":"dairyAndEggs","basis":"100g","portions":[{"name":"container","size":150}],"nutrients":{"cholesterolMg":3,"fatG":0,"satFatG":0,"kcal":67,"proteinG":8,"carbG":9.33,"fiberG":3.3,"sodiumMg":43}}');
INSERT INTO public.products VALUES ('00011110852878', '{"id":"gtin:00011110852878","source":"scanned","barcode":"00011110852878","name":"Simple Truth, Salted Butter","brand":"Kroger","category":"fatsAndOils","basis":"100g","portions":[{"name":"tbsp","size":14}],"nutrients":{"cholesterolMg":214,"fatG":78.57,"satFatG":50,"kcal":714,"proteinG":0,"carbG":0,"fiberG":0,"sodiumMg":643}}');
INSERT INTO public.products VALUES ('00088365000026', '{"id":"gtin:00088365000026","source":"scanned","barcode":"00088365000026","name":"Whole Milk","brand":"Cream-O-Land Dairy","category":"dairyAndEggs","basis":"100ml","portions":[{"name":"cup","size":240}],"nutrients":{"cholesterolMg":15,"fatG":3.33,"satFatG":2.08,"kcal":62,"proteinG":3.33,"carbG":5.42,"fiberG":0,"sodiumMg":52}}');
INSERT INTO public.products VALUES ('00070253623004', '{"id":"gtin:00070253623004","source":"scanned","barcode":"00070253623004","name":"Shrimp","brand":"Nash Finch","category":"seafood","basis":"100g","portions":[{"name":"serving","size":85}],"nutrients":{"cholesterolMg":200,"fatG":1.76,"satFatG":0,"kcal":118,"proteinG":24.71,"carbG":0,"fiberG":0,"sodiumMg":541}}');
INSERT INTO public.products VALUES ('00030000435328', '{"id":"gtin:00030000435328","source":"scanned","barcode":"00030000435328","name":"Oats","brand":"Quaker","category":"cereals","basis":"100g","portions":[{"name":"cup","size":80,"defaultQuantity":0.5}],"nutrients":{"cholesterolMg":0,"fatG":7.5,"satFatG":1.25,"kcal":375,"proteinG":12.5,"carbG":67.5,"fiberG":10,"sodiumMg":0}}');
INSERT INTO public.products VALUES ('00070552504011', '{"id":"gtin:00070552504011","source":"scanned","barcode":"00070552504011","name":"Peanut Butter","brand":"Winco Foods","category":"nutsAndSeeds","basis":"100g","portions":[{"name":"tbsp","size":16,"defaultQuantity":2}],"nutrients":{"cholesterolMg":0,"fatG":50,"satFatG":9.38,"kcal":625,"proteinG":21.88,"carbG":18.75,"fiberG":6.2,"sodiumMg":438}}');
INSERT INTO public.products VALUES ('00019473006211', '{"id":"gtin:00019473006211","source":"scanned","barcode":"00019473006211","name":"Ice Cream","brand":"Toft Dairy","category":"sweets","basis":"100g","portions":[{"name":"cup","size":152,"defaultQuantity":0.5}],"nutrients":{"cholesterolMg":33,"fatG":14.47,"satFatG":7.89,"kcal":263,"proteinG":3.95,"carbG":31.58,"fiberG":1.3,"sodiumMg":138}}');
INSERT INTO public.products VALUES ('00048000002457', '{"id":"gtin:00048000002457","source":"scanned","barcode":"00048000002457","name":"Tuna in Water","brand":"Tri-Union Seafoods","category":"seafood","basis":"100g","portions":[{"name":"cup","size":224,"defaultQuantity":0.25}],"nutrients":{"cholesterolMg":36,"fatG":0.89,"satFatG":0,"kcal":89,"proteinG":19.64,"carbG":0,"fiberG":0,"sodiumMg":321}}');
INSERT INTO public.products VALUES ('00049022865204', '{"id":"gtin:00049022865204","source":"scanned","barcode":"00049022865204","name":"Mayonnaise","brand":"Walgreens","category":"saucesAndCondiments","basis":"100g","portions":[{"name":"tbsp","size":14}],"nutrients":{"cholesterolMg":71,"fatG":78.57,"satFatG":10.71,"kcal":714,"proteinG":0,"carbG":0,"fiberG":0,"sodiumMg":571}}');
INSERT INTO public.products VALUES ('00023700035349', '{"id":"gtin:00023700035349","source":"scanned","barcode":"00023700035349","name":"Chicken Breast Strips","brand":"Tyson","category":"poultry","basis":"100g","portions":[{"name":"serving","size":84}],"nutrients":{"cholesterolMg":89,"fatG":2.98,"satFatG":0.6,"kcal":119,"proteinG":22.62,"carbG":1.19,"fiberG":0,"sodiumMg":500}}');
INSERT INTO public.products VALUES ('00084938029616', '{"id":"gtin:00084938029616","source":"scanned","barcode":"00084938029616","name":"Olive Oil","brand":"Nick Sciabica & Sons","category":"fatsAndOils","basis":"100g","portions":[{"name":"tbsp","size":14}],"nutrients":{"fatG":100,"satFatG":10.71,"kcal":857,"proteinG":0,"carbG":0,"sodiumMg":0}}');
INSERT INTO public.purchases VALUES ('4iAXWJ7CoPoP0BLTw5UZHNyC1qWDw6xindrd1uemhkE', '78f32f17-7c51-4044-af0a-71053923bb9e');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400000, 124, '["dayNotes","2026-06-01"]', 'dayNotes', '2026-06-01', '2027-01-10T12:00:00.000Z', '{"table":"dayNotes","id":"2026-06-01","updatedAt":"2027-01-10T12:00:00.000Z","data":{"date":"2026-06-01","text":"Rest day"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400001, 267, '["exerciseEntries","exerciseEntries-0"]', 'exerciseEntries', '2026-06-01', '2026-06-16T09:00:00.000Z', '{"table":"exerciseEntries","id":"exerciseEntries-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"name":"Walking, brisk","met":4.8,"source":"manual","date":"2026-06-01","exerciseId":"compendium:17200","minutes":30,"kcal":192,"createdAt":"2026-06-01T08:00:00.000Z"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400002, 474, '["favorites","sr28:01123"]', 'favorites', NULL, '2026-06-16T09:00:00.000Z', '{"table":"favorites","id":"sr28:01123","updatedAt":"2026-06-16T09:00:00.000Z","data":{"addedAt":"2026-06-01T08:00:00.000Z","food":{"source":"bundled","name":"Egg, whole, raw, fresh","brand":null,"category":"dairyAndEggs","barcode":null,"basis":"100g","nutrients":{"cholesterolMg":372,"fatG":9.51,"satFatG":3.126,"polyFatG":1.911,"monoFatG":3.658,"kcal":143,"proteinG":12.56,"carbG":0.72,"fiberG":0,"sodiumMg":142},"portions":[{"name":"large","size":50}],"id":"sr28:01123"}}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400003, 215, '["foods","foods-0"]', 'foods', NULL, '2026-06-16T09:00:00.000Z', '{"table":"foods","id":"foods-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"source":"custom","name":"Home-made muesli","brand":null,"category":"other","barcode":null,"basis":"100g","nutrients":{},"portions":[]}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400004, 190, '["goals","cholesterolMg:2026-06-01"]', 'goals', NULL, '2026-06-16T09:00:00.000Z', '{"table":"goals","id":"cholesterolMg:2026-06-01","updatedAt":"2026-06-16T09:00:00.000Z","data":{"nutrientKey":"cholesterolMg","startDate":"2026-06-01","dailyTarget":200,"direction":"limit"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400005, 223, '["lipidResults","lipidResults-0"]', 'lipidResults', '2026-06-01', '2026-06-16T09:00:00.000Z', '{"table":"lipidResults","id":"lipidResults-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"date":"2026-06-01","totalMgDl":200,"ldlMgDl":130,"hdlMgDl":50,"trigMgDl":null,"enteredUnit":"mgDl","isFasting":true,"note":null}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400006, 590, '["logEntries","logEntries-0"]', 'logEntries', '2026-06-01', '2026-06-16T09:00:00.000Z', '{"table":"logEntries","id":"logEntries-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"date":"2026-06-01","meal":"breakfast","createdAt":"2026-06-01T08:00:00.000Z","kind":"food","amount":{"quantity":2,"unit":{"name":"large","size":50}},"food":{"source":"bundled","name":"Egg, whole, raw, fresh","brand":null,"category":"dairyAndEggs","barcode":null,"basis":"100g","nutrients":{"cholesterolMg":372,"fatG":9.51,"satFatG":3.126,"polyFatG":1.911,"monoFatG":3.658,"kcal":143,"proteinG":12.56,"carbG":0.72,"fiberG":0,"sodiumMg":142},"portions":[{"name":"large","size":50}],"id":"sr28:01123"}}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400007, 566, '["logEntries","logEntries-1"]', 'logEntries', '2026-06-01', '2026-06-16T09:00:00.000Z', '{"table":"logEntries","id":"logEntries-1","updatedAt":"2026-06-16T09:00:00.000Z","data":{"date":"2026-06-01","meal":"dinner","createdAt":"2026-06-01T08:00:00.000Z","kind":"food","amount":{"quantity":120,"unit":"g"},"food":{"source":"bundled","name":"Egg, whole, raw, fresh","brand":null,"category":"dairyAndEggs","barcode":null,"basis":"100g","nutrients":{"cholesterolMg":372,"fatG":9.51,"satFatG":3.126,"polyFatG":1.911,"monoFatG":3.658,"kcal":143,"proteinG":12.56,"carbG":0.72,"fiberG":0,"sodiumMg":142},"portions":[{"name":"large","size":50}],"id":"sr28:01123"}}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400008, 234, '["logEntries","logEntries-2"]', 'logEntries', '2026-06-15', '2026-06-16T09:00:00.000Z', '{"table":"logEntries","id":"logEntries-2","updatedAt":"2026-06-16T09:00:00.000Z","data":{"date":"2026-06-15","meal":"breakfast","createdAt":"2026-06-01T08:00:00.000Z","kind":"quick","quickCholesterolMg":150,"label":"Crème brûlée"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400009, 184, '["medicines","medicines-0"]', 'medicines', NULL, '2026-06-16T09:00:00.000Z', '{"table":"medicines","id":"medicines-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"kind":"medicine","name":"Atorvastatin","dose":"20 mg","startDate":"2026-06-01","stopDate":null}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400010, 220, '["vitalReadings","vitalReadings-0"]', 'vitalReadings', '2026-06-01', '2026-06-16T09:00:00.000Z', '{"table":"vitalReadings","id":"vitalReadings-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"vital":"bloodPressure","unit":"mmHg","value":128,"diastolic":82,"date":"2026-06-01","createdAt":"2026-06-01T08:00:00.000Z"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400011, 163, '["weightEntries","weightEntries-0"]', 'weightEntries', '2026-06-01', '2026-06-16T09:00:00.000Z', '{"table":"weightEntries","id":"weightEntries-0","updatedAt":"2026-06-16T09:00:00.000Z","data":{"date":"2026-06-01","kg":80,"createdAt":"2026-06-01T08:00:00.000Z"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400012, 583, '["recipes","recipes-0"]', 'recipes', NULL, '2027-01-10T12:00:00.000Z', '{"table":"recipes","id":"recipes-0","updatedAt":"2027-01-10T12:00:00.000Z","data":{"name":"Omelette","servings":2,"lines":[{"text":"100 g Egg, whole, raw, fresh","status":"weighed","food":{"source":"bundled","name":"Egg, whole, raw, fresh","brand":null,"category":"dairyAndEggs","barcode":null,"basis":"100g","nutrients":{"cholesterolMg":372,"fatG":9.51,"satFatG":3.126,"polyFatG":1.911,"monoFatG":3.658,"kcal":143,"proteinG":12.56,"carbG":0.72,"fiberG":0,"sodiumMg":142},"portions":[{"name":"large","size":50}],"id":"sr28:01123"},"amount":{"quantity":100,"unit":"g"},"doubts":[]}]}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400013, 413, '["foods","recipes-0"]', 'foods', NULL, '2027-01-10T12:00:00.000Z', '{"table":"foods","id":"recipes-0","updatedAt":"2027-01-10T12:00:00.000Z","data":{"source":"recipe","name":"Omelette","brand":null,"category":"meals","barcode":null,"basis":"serving","nutrients":{"cholesterolMg":186,"fatG":4.755,"satFatG":1.563,"polyFatG":0.9555,"monoFatG":1.829,"kcal":71.5,"proteinG":6.28,"carbG":0.36,"fiberG":0,"sodiumMg":71},"nutrientLowerBounds":{},"portions":[{"name":"serving","size":1}]}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400014, 583, '["planItems","item-0"]', 'planItems', '2026-06-01', '2027-01-10T12:00:00.000Z', '{"table":"planItems","id":"item-0","updatedAt":"2027-01-10T12:00:00.000Z","data":{"date":"2026-06-01","meal":"breakfast","createdAt":"2027-01-04T08:00:00.000Z","kind":"food","food":{"source":"bundled","name":"Egg, whole, raw, fresh","brand":null,"category":"dairyAndEggs","barcode":null,"basis":"100g","nutrients":{"cholesterolMg":372,"fatG":9.51,"satFatG":3.126,"polyFatG":1.911,"monoFatG":3.658,"kcal":143,"proteinG":12.56,"carbG":0.72,"fiberG":0,"sodiumMg":142},"portions":[{"name":"large","size":50}],"id":"sr28:01123"},"amount":{"quantity":1,"unit":{"name":"large","size":50}}}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400015, 129, '["shoppingRanges","current"]', 'shoppingRanges', NULL, '2027-01-10T12:00:00.000Z', '{"table":"shoppingRanges","id":"current","updatedAt":"2027-01-10T12:00:00.000Z","data":{"start":"2026-06-01","end":"2026-06-01"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400016, 115, '["exercises","exercises-0"]', 'exercises', NULL, '2027-01-10T12:00:00.000Z', '{"table":"exercises","id":"exercises-0","updatedAt":"2027-01-10T12:00:00.000Z","data":{"name":"Allotment","met":4}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400017, 100, '["healthTargets","ldlMgDl"]', 'healthTargets', NULL, '2027-01-10T12:00:00.000Z', '{"table":"healthTargets","id":"ldlMgDl","updatedAt":"2027-01-10T12:00:00.000Z","data":{"value":100}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400018, 453, '["lineCorrections","egg"]', 'lineCorrections', NULL, '2027-01-10T12:00:00.000Z', '{"table":"lineCorrections","id":"egg","updatedAt":"2027-01-10T12:00:00.000Z","data":{"food":{"source":"bundled","name":"Egg, whole, raw, fresh","brand":null,"category":"dairyAndEggs","barcode":null,"basis":"100g","nutrients":{"cholesterolMg":372,"fatG":9.51,"satFatG":3.126,"polyFatG":1.911,"monoFatG":3.658,"kcal":143,"proteinG":12.56,"carbG":0.72,"fiberG":0,"sodiumMg":142},"portions":[{"name":"large","size":50}],"id":"sr28:01123"},"unitAmounts":[]}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400019, 100, '["profileFields","name"]', 'profileFields', NULL, '2027-01-10T12:00:00.000Z', '{"table":"profileFields","id":"name","updatedAt":"2027-01-10T12:00:00.000Z","data":{"value":"Zoë"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400020, 103, '["shoppingItems","own:oats"]', 'shoppingItems', NULL, '2027-01-10T12:00:00.000Z', '{"table":"shoppingItems","id":"own:oats","updatedAt":"2027-01-10T12:00:00.000Z","data":{"text":"Oats"}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400021, 103, '["shoppingChecks","own:oats"]', 'shoppingChecks', NULL, '2027-01-10T12:00:00.000Z', '{"table":"shoppingChecks","id":"own:oats","updatedAt":"2027-01-10T12:00:00.000Z","data":{"quantity":1}}');
INSERT INTO public.records VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 1799582400022, 158, '["vitalTargets","bloodPressure"]', 'vitalTargets', NULL, '2027-01-10T12:00:00.000Z', '{"table":"vitalTargets","id":"bloodPressure","updatedAt":"2027-01-10T12:00:00.000Z","data":{"vital":"bloodPressure","unit":"mmHg","value":120,"diastolic":80}}');
INSERT INTO public.sessions VALUES ('ib_vJWR8PMbdKZlAcXTBt81Ke5kgi9V1_ktRVVf2O68', '78f32f17-7c51-4044-af0a-71053923bb9e', false, '2027-04-10 12:00:00+00');
INSERT INTO public.sessions VALUES ('9quzBYBlLYn_r7lsy6x0pxS12xR7U6d72dwPVWGDe_E', '1165c601-9e20-4c91-b0fb-3a047d09fdda', false, '2027-04-10 12:00:00+00');
INSERT INTO public.users VALUES ('a71fe9e7-5f85-4c30-b033-5f10049b2e52', 'free', '$argon2id$v=19$m=19456,t=2,p=1$lp6D4ilFLemHe3bJGFAplA$btRDiFjhCKPn8jFpR4VJ08l3aFc+a4aJ9eyVLXI73F4', 'free@example.com', NULL, NULL, false, 'UTC', '6d150898-8e55-4426-94b5-28b129f9fae7', 0, 0, 0);
INSERT INTO public.users VALUES ('05c92eeb-e149-42f2-a076-731e61ae9f8c', 'premium', '$argon2id$v=19$m=19456,t=2,p=1$geDwtpjf4f0WzHpPkwwTNA$mRo5fUkifTpaTE+YaOLEk3VRkOfBO+wiMcXGwYzTows', 'premium@example.com', NULL, '2099-12-31 12:00:00+00', false, 'UTC', '21e201bc-76bd-4640-a4ae-897107cbccc4', 0, 0, 0);
INSERT INTO public.users VALUES ('1165c601-9e20-4c91-b0fb-3a047d09fdda', 'ben', '$argon2id$v=19$m=19456,t=2,p=1$ehIj5ZnjGYfC+lY1nmwIWw$aar/OGg79iEcdguRoD0tHOqCH75wGr67oQmXYQn0z38', NULL, NULL, NULL, false, 'UTC', '8b2e8557-d6f3-4287-9ca3-0905f2368146', 0, 0, 0);
INSERT INTO public.users VALUES ('78f32f17-7c51-4044-af0a-71053923bb9e', 'zoe', '$argon2id$v=19$m=19456,t=2,p=1$vN+0tlkXwvg2XUc2u87Q8w$cyZdqcW+4AsVFdUTv1EndvnwT+RqNWFt/49nxkEVqaA', NULL, NULL, '2099-12-31 12:00:00+00', false, 'UTC', 'c34c5d17-ed46-4b7b-be94-f23fbbee238a', 1799582400022, 23, 6290);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.counters
    ADD CONSTRAINT counters_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.friendships
    ADD CONSTRAINT friendships_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (barcode);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_sms_key UNIQUE (sms);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_username_key UNIQUE (username);
CREATE INDEX friendships_by_invitee ON public.friendships USING btree (invitee_id);
CREATE INDEX friendships_by_inviter ON public.friendships USING btree (inviter_id);
CREATE UNIQUE INDEX friendships_by_pair ON public.friendships USING btree (LEAST(inviter_id, invitee_id), GREATEST(inviter_id, invitee_id));
CREATE INDEX purchases_by_user ON public.purchases USING btree (user_id);
CREATE INDEX records_by_date ON public.records USING btree (user_id, table_name, date) WHERE (date IS NOT NULL);
CREATE UNIQUE INDEX records_by_stamp ON public.records USING btree (user_id, stamp) INCLUDE (byte_count);
CREATE INDEX sessions_by_expiry ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.friendships
    ADD CONSTRAINT friendships_invitee_id_fkey FOREIGN KEY (invitee_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.friendships
    ADD CONSTRAINT friendships_inviter_id_fkey FOREIGN KEY (inviter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
