type PortionRow = [name: string, gramsPerUnit: number, defaultQuantity?: number];

/**
 * The natural portions of the most everyday SR28 foods by food number, the usual one first. The
 * weights are from USDA's SR28 weight table unless marked; a spoon it lacks is 1/16 cup or 3 teaspoons.
 */
// prettier-ignore
export const EVERYDAY_PORTIONS: Record<string, PortionRow[]> = {
  // Dairy and eggs
  '01123': [['large', 50], ['small', 38], ['medium', 44], ['extra large', 56], ['jumbo', 63], ['cup', 243]], // Egg, whole, raw, fresh
  '01124': [['large', 33], ['cup', 243]], // Egg, white, raw, fresh
  '01125': [['large', 17], ['cup', 243]], // Egg, yolk, raw, fresh
  '01128': [['large', 46]], // Egg, whole, cooked, fried
  '01129': [['large', 50], ['cup, chopped', 136], ['tbsp', 8.5]], // Egg, whole, cooked, hard-boiled
  '01130': [['large', 61], ['tbsp', 15]], // Egg, whole, cooked, omelet
  '01131': [['large', 50]], // Egg, whole, cooked, poached
  '01132': [['large', 61], ['cup', 220], ['tbsp', 13.7]], // Egg, whole, cooked, scrambled
  '01001': [['tbsp', 14.2], ['tsp', 4.73], ['pat', 5], ['stick', 113], ['cup', 227]], // Butter, salted
  '01145': [['tbsp', 14.2], ['tsp', 4.73], ['pat', 5], ['stick', 113], ['cup', 227]], // Butter, without salt
  '01009': [['slice', 28], ['cup, shredded', 113], ['cup, diced', 132], ['cubic inch', 17]], // Cheese, cheddar
  '01004': [['serving (1 oz)', 28.35], ['cup, crumbled', 135], ['cubic inch', 17]], // Cheese, blue
  '01006': [['serving (1 oz)', 28.35], ['cup, sliced', 144], ['cubic inch', 17]], // Cheese, brie
  '01012': [['cup', 225, 0.5]], // Cheese, cottage, creamed, large or small curd
  '01015': [['cup', 226, 0.5]], // Cheese, cottage, lowfat, 2% milkfat
  '01017': [['tbsp', 14.5, 2], ['cup', 232], ['package (3 oz)', 85]], // Cheese, cream
  '01019': [['serving (1 oz)', 28.35], ['cup, crumbled', 150], ['wedge', 38], ['cubic inch', 17]], // Cheese, feta
  '01026': [['serving (1 oz)', 28.35], ['cup, shredded', 112], ['slice', 28.33]], // Cheese, mozzarella, whole milk
  '01032': [['tbsp', 5], ['cup', 100]], // Cheese, parmesan, grated
  '01035': [['slice', 28], ['cup, diced', 132], ['cubic inch', 17]], // Cheese, provolone
  '01036': [['cup', 246, 0.25]], // Cheese, ricotta, whole milk
  '01040': [['slice', 28], ['cup, shredded', 108], ['cup, diced', 132], ['cubic inch', 15]], // Cheese, swiss
  '01042': [['slice', 21], ['slice, thick', 28], ['cup, shredded', 113], ['cup, diced', 140]], // Cheese, pasteurized process, American, fortified with vitamin D
  '01049': [['tbsp', 15], ['cup', 242], ['fl oz', 30.2], ['container', 15]], // Cream, fluid, half and half
  '01053': [['tbsp', 15], ['cup', 238], ['cup, whipped', 120], ['fl oz', 29.8]], // Cream, fluid, heavy whipping
  '01056': [['tbsp', 12, 2], ['cup', 230]], // Cream, sour, cultured
  '01077': [['cup', 244], ['tbsp', 15], ['fl oz', 30.5]], // Milk, whole, 3.25% milkfat, with added vitamin D
  '01079': [['cup', 244], ['tbsp', 15.25], ['fl oz', 30.5]], // Milk, reduced fat, fluid, 2% milkfat
  '01082': [['cup', 244], ['tbsp', 15.25], ['fl oz', 30.5]], // Milk, lowfat, fluid, 1% milkfat
  '01085': [['cup', 245], ['tbsp', 15.31], ['fl oz', 30.6]], // Milk, nonfat, fluid, with added vitamin A and vitamin D
  '01088': [['cup', 245], ['fl oz', 30.6]], // Milk, buttermilk, fluid, cultured
  '01116': [['container (6 oz)', 170], ['cup', 245], ['tbsp', 15.31]], // Yogurt, plain, whole milk, 8 grams protein per 8 ounce
  '01117': [['container (6 oz)', 170], ['cup', 245], ['tbsp', 15.31]], // Yogurt, plain, low fat, 12 grams protein per 8 ounce
  '01118': [['container (6 oz)', 170], ['cup', 245], ['tbsp', 15.31]], // Yogurt, plain, skim milk, 13 grams protein per 8 ounce
  '01256': [['container', 170], ['cup', 245]], // Yogurt, Greek, plain, nonfat (cup: FNDDS)
  '01023': [['slice', 28], ['cup, shredded', 108], ['cup, diced', 132]], // Cheese, gruyere
  '01025': [['slice', 28], ['cup, shredded', 113], ['cup, diced', 132]], // Cheese, monterey

  // Herbs, spices and vinegar
  '02047': [['tsp', 6, 0.25], ['tbsp', 18], ['dash', 0.4], ['cup', 292]], // Salt, table
  '02030': [['tsp', 2.3, 0.25], ['tbsp', 6.9], ['dash', 0.1]], // Spices, pepper, black
  '02010': [['tsp', 2.6], ['tbsp', 7.8]], // Spices, cinnamon, ground
  '02014': [['tsp', 2.1], ['tbsp', 6]], // Spices, cumin seed
  '02009': [['tsp', 2.7], ['tbsp', 8]], // Spices, chili powder
  '02020': [['tsp', 3.1], ['tbsp', 9.7]], // Spices, garlic powder
  '02027': [['tsp', 1], ['tsp, ground', 1.8]], // Spices, oregano, dried
  '02028': [['tsp', 2.3], ['tbsp', 6.8]], // Spices, paprika
  '02044': [['tbsp, chopped', 2.65], ['leaf', 0.5], ['cup', 24]], // Basil, fresh
  '02046': [['tsp', 5], ['packet', 5], ['cup', 249]], // Mustard, prepared, yellow
  '02048': [['tbsp', 14.9], ['tsp', 5], ['cup', 239]], // Vinegar, cider
  '02069': [['tbsp', 16], ['tsp', 5.3], ['cup', 255]], // Vinegar, balsamic
  '02050': [['tsp', 4.2], ['tbsp', 13]], // Vanilla extract

  // Fats, oils and dressings
  '04053': [['tbsp', 13.5], ['tsp', 4.5], ['cup', 216]], // Oil, olive, salad or cooking
  '04582': [['tbsp', 14], ['tsp', 4.5], ['cup', 218]], // Oil, canola
  '04047': [['tbsp', 13.6], ['tsp', 4.5], ['cup', 218]], // Oil, coconut
  '04044': [['tbsp', 13.6], ['tsp', 4.5], ['cup', 218]], // Oil, soybean, salad or cooking
  '04058': [['tbsp', 13.6], ['tsp', 4.5], ['cup', 218]], // Oil, sesame, salad or cooking
  '04506': [['tbsp', 13.6], ['tsp', 4.5], ['cup', 218]], // Oil, sunflower, linoleic,
  '04025': [['tbsp', 13.8], ['packet', 10], ['cup', 220]], // Salad dressing, mayonnaise, regular
  '04610': [['tbsp', 14], ['tsp', 4.7], ['pat', 5], ['stick', 113], ['cup', 227]], // Margarine, regular, 80% fat, composite
  '04114': [['tbsp', 14.7, 2], ['cup', 235]], // Salad dressing, italian dressing, commercial, regular
  '04639': [['tbsp', 15, 2]], // Salad dressing, ranch dressing, regular

  // Poultry and meat
  '05062': [['serving (3 oz)', 85], ['breast', 272]], // Chicken, broiler or fryers, breast, skinless
  '05064': [['breast half', 86], ['cup, chopped', 140]], // Chicken, broilers or fryers, breast, meat only
  '05096': [['thigh', 149], ['serving (3 oz)', 85]], // Chicken, broilers or fryers, dark meat, thigh
  '05098': [['thigh', 116]], // Chicken, broilers or fryers, thigh, meat only
  '05103': [['wing', 85]], // Chicken, broilers or fryers, wing, meat and skin
  '05305': [['patty', 114]], // Ground turkey, raw
  '05306': [['patty', 82]], // Ground turkey, cooked
  '07029': [['slice', 28, 2]], // Ham, sliced, regular
  '07081': [['slice', 15, 2]], // Turkey breast, sliced, prepackaged
  '07022': [['frankfurter', 50]], // Frankfurter, beef, unheated
  '07057': [['serving (1 oz)', 28], ['slice', 2]], // Pepperoni, beef and pork, sliced
  '07064': [['link', 23], ['patty', 27]], // Pork sausage, link/patty, cooked, pan-fried
  '07089': [['link', 83], ['link, small', 67]], // Sausage, Italian, pork, cooked
  '10123': [['slice', 28]], // Pork, cured, bacon, unprepared
  '10862': [['slice', 11.5, 2]], // Pork, cured, bacon, pre-sliced
  '10038': [['chop', 157], ['serving (3 oz)', 85]], // Pork, fresh, loin, center loin
  '23572': [['serving (4 oz)', 113]], // Beef, ground, 80% lean meat / 20% fat, raw
  '23562': [['serving (4 oz)', 113]], // Beef, ground, 90% lean meat / 10% fat, raw
  '23563': [['serving (3 oz)', 85]], // Beef, ground, 90% lean meat / 10% fat, patty

  // Fish and shellfish
  '15236': [['serving (3 oz)', 85], ['fillet', 396]], // Fish, salmon, Atlantic, farmed
  '15237': [['serving (3 oz)', 85], ['fillet', 356]], // Fish, salmon, Atlantic, farmed
  '15121': [['serving (3 oz)', 85], ['can', 165], ['cup', 154]], // Fish, tuna, light, canned in water
  '15126': [['serving (3 oz)', 85], ['can', 172]], // Fish, tuna, white, canned in water
  '15015': [['serving (3 oz)', 85], ['fillet', 231]], // Fish, cod, Atlantic, raw
  '15016': [['serving (3 oz)', 85], ['fillet', 180]], // Fish, cod, Atlantic, cooked
  '15261': [['fillet', 116]], // Fish, tilapia, raw
  '15262': [['fillet', 87]], // Fish, tilapia, cooked, dry heat
  '15088': [['can', 92], ['sardine', 12], ['cup, drained', 149]], // Fish, sardine, Atlantic, canned in oil
  '15149': [['serving (3 oz)', 85], ['small', 5], ['medium', 6], ['large', 7]], // Crustaceans, shrimp, mixed species, raw
  '15151': [['serving (3 oz)', 85], ['large', 5.5]], // Crustaceans, shrimp, mixed species, cooked
  '15002': [['fillet', 4, 5], ['can', 45]], // Fish, anchovy, european, canned in oil

  // Soups and sauces
  '06194': [['cup', 249]], // Soup, chicken broth, ready-to-serve
  '06008': [['cup', 240], ['can (14.5 oz)', 435]], // Soup, beef broth or bouillon canned, ready-to-serve
  '06700': [['cup', 221], ['can', 390], ['carton', 926]], // Soup, vegetable broth, ready to serve
  '06931': [['cup', 264, 0.5]], // Sauce, pasta, spaghetti/marinara, ready-to-serve
  '06164': [['tbsp', 18, 2], ['cup', 259]], // Sauce, salsa, ready-to-serve
  '06150': [['tbsp', 17, 2], ['cup', 279]], // Sauce, barbecue
  '06971': [['tbsp', 17], ['tsp', 5.67]], // Sauce, worcestershire

  // Fruit
  '09003': [['medium', 182], ['small', 149], ['large', 223], ['cup, sliced', 109], ['cup, chopped', 125]], // Apples, raw, with skin
  '09040': [['medium', 118], ['small', 101], ['large', 136], ['extra large', 152], ['cup, sliced', 150], ['cup, mashed', 225]], // Bananas, raw
  '09037': [['avocado', 201, 0.5], ['cup, sliced', 146], ['cup, cubed', 150], ['cup, pureed', 230]], // Avocados, raw, all commercial varieties
  '09050': [['cup', 148], ['berry', 1.36]], // Blueberries, raw
  '09316': [['cup, whole', 144], ['cup, sliced', 166], ['cup, halves', 152], ['medium', 12], ['small', 7], ['large', 18]], // Strawberries, raw
  '09302': [['cup', 123], ['berry', 1.9]], // Raspberries, raw
  '09042': [['cup', 144]], // Blackberries, raw
  '09070': [['cup', 138], ['cup, pitted', 154], ['cherry', 8.2]], // Cherries, sweet, raw
  '09132': [['cup', 151], ['grape', 4.9]], // Grapes, red or green, raw
  '09200': [['medium', 131], ['small', 96], ['large', 184], ['cup, sections', 180]], // Oranges, raw, all commercial varieties
  '09218': [['medium', 88], ['small', 76], ['large', 120], ['cup, sections', 195]], // Tangerines, raw
  '09112': [['grapefruit', 246, 0.5], ['cup, sections', 230]], // Grapefruit, raw, pink and red, all areas
  '09148': [['fruit', 69], ['cup, sliced', 180]], // Kiwifruit, green, raw
  '09150': [['lemon', 58], ['large', 84], ['wedge', 7], ['cup, sections', 212]], // Lemons, raw, without peel
  '09152': [['tbsp', 15.25], ['cup', 244], ['lemon', 48], ['wedge', 5.9], ['fl oz', 30.5]], // Lemon juice, raw
  '09156': [['tsp', 2], ['tbsp', 6]], // Lemon peel, raw
  '09159': [['lime', 67]], // Limes, raw
  '09160': [['tbsp', 15.12], ['cup', 242], ['lime', 44], ['fl oz', 30.8]], // Lime juice, raw
  '09176': [['cup, pieces', 165], ['mango', 336]], // Mangos, raw
  '09181': [['cup, cubed', 160], ['cup, diced', 156], ['wedge', 69], ['melon', 552]], // Melons, cantaloupe, raw
  '09326': [['cup, diced', 152], ['wedge', 286], ['cup, balls', 154]], // Watermelon, raw
  '09236': [['medium', 150], ['small', 130], ['large', 175], ['cup, sliced', 154]], // Peaches, yellow, raw
  '09191': [['medium', 142], ['small', 129], ['large', 156], ['cup, sliced', 143]], // Nectarines, raw
  '09252': [['medium', 178], ['small', 148], ['large', 230], ['cup, sliced', 140], ['cup, cubed', 161]], // Pears, raw
  '09266': [['cup, chunks', 165], ['slice', 84], ['slice, thin', 56], ['pineapple', 905]], // Pineapple, raw, all varieties
  '09279': [['plum', 66], ['cup, sliced', 165]], // Plums, raw
  '09021': [['apricot', 35], ['cup, halves', 155], ['cup, sliced', 165]], // Apricots, raw
  '09298': [['cup', 145, 0.25], ['cup, packed', 165], ['box, small', 43], ['raisin', 0.52]], // Raisins, seedless
  '09421': [['date', 24]], // Dates, medjool
  '09291': [['prune', 9.5, 4], ['cup, pitted', 174]], // Plums, dried, uncooked
  '09032': [['cup, halves', 130, 0.25], ['half', 3.5]], // Apricots, dried, sulfured, uncooked
  '09206': [['cup', 248], ['fl oz', 31], ['orange', 86]], // Orange juice, raw
  '09016': [['cup', 248], ['fl oz', 31], ['drink box', 262]], // Apple juice, canned or bottled, unsweetened, without added ascorbic acid
  '09019': [['cup', 244, 0.5]], // Applesauce, canned, unsweetened, without added ascorbic acid
  '09193': [['large', 4.4, 5], ['small', 3.2], ['tbsp', 8.4]], // Olives, ripe, canned
  '09089': [['medium', 50], ['small', 40], ['large', 64]], // Figs, raw

  // Vegetables
  '11282': [['medium', 110], ['small', 70], ['large', 150], ['cup, chopped', 160], ['cup, sliced', 115], ['tbsp, chopped', 10], ['slice', 14]], // Onions, raw
  '11291': [['medium', 15], ['small', 5], ['large', 25], ['cup, chopped', 100], ['tbsp, chopped', 6]], // Onions, spring or scallions, raw
  '11246': [['leek', 89], ['cup', 89], ['slice', 6]], // Leeks, raw
  '11215': [['clove', 3], ['tsp', 2.8], ['cup', 136]], // Garlic, raw
  '11216': [['tsp', 2], ['slice', 2.2], ['cup, sliced', 96]], // Ginger root, raw
  '11124': [['medium', 61], ['small', 50], ['large', 72], ['cup, chopped', 128], ['cup, grated', 110], ['cup, sliced', 122]], // Carrots, raw
  '11125': [['cup, sliced', 156, 0.5], ['carrot', 46], ['tbsp', 9.7]], // Carrots, cooked, boiled, drained
  '11960': [['serving', 85], ['medium', 10], ['large', 15]], // Carrots, baby, raw
  '11143': [['stalk', 40], ['stalk, small', 17], ['stalk, large', 64], ['cup, chopped', 101], ['tbsp', 7.5]], // Celery, raw
  '11529': [['medium', 123], ['small', 91], ['large', 182], ['slice', 20], ['cup, chopped', 180], ['cherry tomato', 17], ['plum tomato', 62], ['wedge', 31], ['cup, cherry tomatoes', 149]], // Tomatoes, red, ripe, raw
  '11531': [['cup', 240, 0.5], ['tbsp', 15], ['medium', 111]], // Tomatoes, red, ripe, canned
  '11546': [['tbsp', 16], ['cup', 262], ['can (6 oz)', 170]], // Tomato products, canned, paste, without salt added
  '11549': [['cup', 245, 0.25]], // Tomato products, canned, sauce
  '11693': [['cup', 242, 0.5]], // Tomatoes, crushed, canned
  '11090': [['cup, chopped', 91], ['spear', 31], ['stalk', 151], ['bunch', 608]], // Broccoli, raw
  '11091': [['cup, chopped', 156, 0.5], ['spear', 37], ['stalk', 180]], // Broccoli, cooked, boiled, drained
  '11135': [['cup, chopped', 107], ['floret', 13], ['head', 588], ['head, small', 265], ['head, large', 840]], // Cauliflower, raw
  '11109': [['cup, shredded', 70], ['cup, chopped', 89], ['leaf', 15], ['head', 908], ['head, small', 714], ['head, large', 1248]], // Cabbage, raw
  '11098': [['cup', 88], ['sprout', 19]], // Brussels sprouts, raw
  '11011': [['spear', 16, 5], ['spear, small', 12], ['spear, large', 20], ['cup', 134]], // Asparagus, raw
  '11052': [['cup', 100], ['bean', 5.5]], // Beans, snap, green, raw
  '11053': [['cup', 125, 0.5]], // Beans, snap, green, cooked
  '11205': [['cup, sliced', 104, 0.5], ['cucumber', 301]], // Cucumber, with peel, raw
  '11209': [['cup, cubed', 82], ['eggplant', 548]], // Eggplant, raw
  '11233': [['cup', 16]], // Kale, raw
  '11251': [['cup, shredded', 47], ['leaf, outer', 28], ['leaf, inner', 6], ['head', 626]], // Lettuce, cos or romaine, raw
  '11252': [['cup, shredded', 72], ['cup, chopped', 57], ['leaf', 8], ['head', 539]], // Lettuce, iceberg, raw
  '11457': [['cup', 30], ['leaf', 10], ['bunch', 340], ['package (10 oz)', 284]], // Spinach, raw
  '11458': [['cup', 180, 0.5]], // Spinach, cooked, boiled, drained
  '11260': [['cup, sliced', 70], ['cup, whole', 96], ['medium', 18], ['small', 10], ['large', 23], ['slice', 6]], // Mushrooms, white, raw
  '11333': [['medium', 119], ['small', 74], ['large', 164], ['cup, chopped', 149], ['cup, sliced', 92], ['tbsp', 9.3], ['ring', 10]], // Peppers, sweet, green, raw
  '11821': [['medium', 119], ['small', 74], ['large', 164], ['cup, chopped', 149], ['cup, sliced', 92], ['tbsp', 9.3], ['ring', 10]], // Peppers, sweet, red, raw
  '11979': [['pepper', 14], ['cup, sliced', 90]], // Peppers, jalapeno, raw
  '11352': [['medium', 213], ['small', 170], ['large', 369], ['cup, diced', 150]], // Potatoes, flesh and skin, raw
  '11674': [['medium', 173], ['small', 138], ['large', 299]], // Potatoes, baked, flesh and skin, without salt
  '11367': [['medium', 167], ['small', 125], ['large', 300], ['cup', 156]], // Potatoes, boiled, cooked without skin, flesh
  '11507': [['medium', 130], ['cup, cubed', 133]], // Sweet potato, raw, unprepared
  '11508': [['medium', 114], ['small', 60], ['large', 180], ['cup', 200]], // Sweet potato, cooked, baked in skin, flesh
  '11477': [['medium', 196], ['small', 118], ['large', 323], ['cup, chopped', 124], ['cup, sliced', 113], ['slice', 9.9]], // Squash, summer, zucchini, includes skin
  '11167': [['ear', 102], ['ear, small', 73], ['ear, large', 143], ['cup', 145]], // Corn, sweet, yellow, raw
  '11179': [['cup', 165, 0.5]], // Corn, sweet, yellow, frozen
  '11313': [['cup', 160, 0.5]], // Peas, green, frozen, cooked
  '11312': [['cup', 134, 0.5], ['package (10 oz)', 284]], // Peas, green, frozen, unprepared
  '11080': [['beet', 82], ['cup', 136]], // Beets, raw
  '11297': [['tbsp', 3.8], ['cup, chopped', 60], ['sprig', 1]], // Parsley, fresh
  '11165': [['cup', 16, 0.25], ['sprig', 2.22]], // Coriander leaves, raw
  '11935': [['tbsp', 17], ['packet', 9], ['cup', 240]], // Catsup
  '11937': [['spear', 35], ['slice', 7], ['large', 135], ['cup, chopped', 143]], // Pickles, cucumber, dill or kosher dill
  '11429': [['medium', 4.5], ['small', 2], ['large', 9], ['cup, sliced', 116]], // Radishes, raw
  '11564': [['medium', 122], ['small', 61], ['large', 183], ['cup, cubed', 130]], // Turnips, raw

  // Nuts, seeds and legumes
  '12061': [['serving (1 oz)', 28.35], ['almond', 1.2], ['cup, whole', 143], ['cup, sliced', 92], ['cup, slivered', 108], ['cup, ground', 95]], // Nuts, almonds
  '12155': [['serving (1 oz)', 28.35], ['cup, chopped', 117], ['cup, halves', 100], ['cup, ground', 80]], // Nuts, walnuts, english
  '12142': [['serving (1 oz)', 28.35], ['cup, chopped', 109], ['cup, halves', 99]], // Nuts, pecans
  '12151': [['serving (1 oz)', 28.35], ['kernel', 0.7], ['cup', 123]], // Nuts, pistachio nuts, raw
  '12006': [['serving (1 oz)', 28.35], ['tbsp', 10.5], ['cup', 168]], // Seeds, chia seeds, dried (cup: FNDDS)
  '12220': [['tbsp, ground', 7], ['tbsp, whole', 10.3], ['tsp, ground', 2.5], ['tsp, whole', 3.4], ['cup, whole', 168]], // Seeds, flaxseed
  '12036': [['cup', 140, 0.25], ['tbsp', 8.75]], // Seeds, sunflower seed kernels, dried
  '12014': [['serving (1 oz)', 28.35], ['cup', 129], ['tbsp', 8.06]], // Seeds, pumpkin and squash seed kernels, dried
  '12023': [['tbsp', 9], ['cup', 144]], // Seeds, sesame seeds, whole, dried
  '12195': [['tbsp', 16, 2], ['cup', 250]], // Nuts, almond butter, plain, without salt added
  '12118': [['cup', 226, 0.25], ['tbsp', 15]], // Nuts, coconut milk, canned
  '16087': [['serving (1 oz)', 28.35], ['cup', 146]], // Peanuts, all types, raw
  '16098': [['tbsp', 16, 2], ['cup', 258]], // Peanut butter, smooth style, with salt
  '16015': [['cup', 172, 0.5]], // Beans, black, mature seeds, cooked
  '16057': [['cup', 164, 0.5]], // Chickpeas, mature seeds, cooked, boiled
  '16028': [['cup', 177, 0.5], ['tbsp', 11]], // Beans, kidney, all types, mature seeds
  '16069': [['cup', 192, 0.25], ['tbsp', 12]], // Lentils, raw
  '16070': [['cup', 198, 0.5], ['tbsp', 12.3]], // Lentils, mature seeds, cooked, boiled
  '16043': [['cup', 171, 0.5], ['tbsp', 10.6]], // Beans, pinto, mature seeds, cooked
  '16006': [['cup', 254, 0.5]], // Beans, baked, canned, plain or vegetarian
  '16158': [['tbsp', 15, 2], ['cup', 246]], // Hummus, commercial
  '16427': [['cup', 248, 0.5], ['block', 464]], // Tofu, raw, regular, prepared with calcium sulfate
  '16123': [['tbsp', 16], ['tsp', 5.3], ['packet', 8.9], ['cup', 255]], // Soy sauce made from soy and wheat
  '16120': [['cup', 243], ['fl oz', 30.6]], // Soymilk, original and vanilla, unfortified

  // Drinks
  '14091': [['cup', 262]], // Beverages, almond milk, unsweetened, shelf stable
  '14209': [['cup', 237], ['fl oz', 29.6]], // Beverages, coffee, brewed, prepared with tap water
  '14210': [['fl oz', 29.6]], // Beverages, coffee, brewed, espresso
  '14355': [['cup', 237], ['fl oz', 29.6]], // Beverages, tea, black, brewed
  '14003': [['can (12 fl oz)', 356], ['fl oz', 29.7]], // Alcoholic beverage, beer, regular, all
  '14096': [['glass (5 fl oz)', 147], ['fl oz', 29.4]], // Alcoholic beverage, wine, table, red
  '14106': [['glass (5 fl oz)', 147], ['fl oz', 29.4]], // Alcoholic beverage, wine, table, white
  '14148': [['can (12 fl oz)', 370], ['bottle (16 fl oz)', 492], ['fl oz', 30.7]], // Beverages, carbonated, cola, regular
  '14411': [['cup', 237], ['fl oz', 29.6], ['liter', 1000]], // Beverages, water, tap, drinking
  '14037': [['shot (1.5 fl oz)', 42], ['fl oz', 27.8]], // Alcoholic beverage, distilled, all 80 proof

  // Bread, cereals and grains
  '08120': [['cup', 81, 0.5]], // Cereals, oats, regular and quick, not fortified
  '08121': [['cup', 234], ['tbsp', 14.6]], // Cereals, oats, regular and quick, unenriched
  '18029': [['medium slice', 64], ['small slice', 32], ['large slice', 96], ['serving (1 oz)', 28.35]], // Bread, french or vienna (slices: FNDDS)
  '18069': [['slice', 29], ['slice, thin', 20], ['cup, crumbs', 45], ['cup, cubed', 35]], // Bread, white, commercially prepared
  '18070': [['slice', 22], ['slice, large', 27], ['slice, thin', 17]], // Bread, white, commercially prepared, toasted
  '18075': [['slice', 32]], // Bread, whole-wheat, commercially prepared
  '18064': [['slice', 29]], // Bread, wheat
  '18060': [['slice', 32], ['slice, thin', 25]], // Bread, rye
  '18001': [['medium', 105], ['mini', 26], ['small', 69], ['large', 131]], // Bagels, plain, enriched, with calcium propionate
  '18258': [['muffin', 57]], // English muffins, plain, enriched, with ca prop
  '18350': [['roll', 44]], // Rolls, hamburger or hotdog, plain
  '18363': [['tortilla', 24]], // Tortillas, ready-to-bake or -fry, corn
  '18364': [['tortilla', 48], ['tortilla, 6 inch', 30], ['tortilla, 10 inch', 72], ['tortilla, 12 inch', 117]], // Tortillas, ready-to-bake or -fry, flour, refrigerated
  '18413': [['large', 60]], // Bread, pita, white, unenriched
  '18079': [['cup', 108, 0.25]], // Bread crumbs, dry, grated, plain
  '18239': [['medium', 57], ['mini', 28], ['small', 42], ['large', 67]], // Croissants, butter
  '18274': [['medium', 113], ['mini', 17], ['small', 66], ['large', 139]], // Muffins, blueberry, commercially prepared
  '18228': [['cracker', 3, 5], ['cup, crushed', 70]], // Crackers, saltines
  '18159': [['cookie', 12.9], ['cookie, big', 40], ['cookie, bite size', 2.2]], // Cookies, chocolate chip, commercially prepared, regular
  '18293': [['pancake, 4 inch', 38, 2], ['pancake, 6 inch', 77]], // Pancakes, plain, prepared from recipe
  '20081': [['cup', 125, 0.25], ['tbsp', 7.81]], // Wheat flour, white, all-purpose, enriched
  '20080': [['cup', 120, 0.25], ['tbsp', 7.5]], // Wheat flour, whole-grain
  '20027': [['tbsp', 8], ['cup', 128]], // Cornstarch
  '20044': [['cup', 185, 0.25]], // Rice, white, long-grain, regular
  '20045': [['cup', 158]], // Rice, white, long-grain, regular
  '20036': [['cup', 185, 0.25]], // Rice, brown, long-grain, raw
  '20037': [['cup', 202]], // Rice, brown, long-grain, cooked
  '20120': [['serving (2 oz)', 57], ['cup, penne', 95], ['cup, elbows', 122], ['cup, spaghetti', 91], ['cup, rotini', 96], ['cup, shells', 64]], // Pasta, dry, enriched
  '20121': [['cup, spaghetti', 124], ['cup, penne', 107], ['cup, elbows', 120], ['cup, rotini', 107], ['cup, shells', 105]], // Pasta, cooked, enriched, without added salt
  '20125': [['cup, spaghetti', 117], ['cup, penne', 97], ['cup, elbows', 117]], // Pasta, whole-wheat, cooked
  '20110': [['cup', 160]], // Noodles, egg, enriched, cooked
  '20035': [['cup', 170, 0.25]], // Quinoa, uncooked
  '20137': [['cup', 185]], // Quinoa, cooked
  '20029': [['cup', 157]], // Couscous, cooked

  // Baking, sweets and snacks
  '18369': [['tsp', 4.6]], // Leavening agents, baking powder, double-acting, sodium aluminum sulfate
  '18372': [['tsp', 4.6]], // Leavening agents, baking soda
  '18375': [['tsp', 4], ['tbsp', 12], ['packet', 7.2]], // Leavening agents, yeast, baker's, active dry
  '19335': [['tsp', 4.2], ['tbsp', 12.6], ['cup', 200], ['packet', 2.8], ['cube', 2.3]], // Sugars, granulated
  '19334': [['tsp, packed', 4.6], ['cup, packed', 220], ['cup, unpacked', 145]], // Sugars, brown
  '19336': [['tbsp', 8], ['tsp', 2.5], ['cup', 120], ['cup, sifted', 100]], // Sugars, powdered
  '19296': [['tbsp', 21], ['tsp', 7], ['packet', 14], ['cup', 339]], // Honey
  '19353': [['tbsp', 20], ['cup', 315]], // Syrups, maple
  '19297': [['tbsp', 20], ['packet', 14]], // Jams and preserves
  '19095': [['cup', 132, 0.5]], // Ice creams, vanilla
  '19120': [['bar', 44], ['bar, miniature', 7], ['cup, chips', 168]], // Candies, milk chocolate
  '19904': [['serving (1 oz)', 28.35], ['bar', 101]], // Chocolate, dark, 70-85% cacao solids
  '19080': [['serving (1 oz)', 28.35], ['cup, chips', 168]], // Candies, semisweet chocolate
  '19165': [['tbsp', 5.4], ['cup', 86]], // Cocoa, dry powder, unsweetened
  '19411': [['serving (1 oz)', 28], ['chip', 1.27]], // Snacks, potato chips, plain, salted
  '19034': [['cup', 8, 3]], // Snacks, popcorn, air-popped
  '19047': [['serving (1 oz)', 28.35], ['twist', 6]], // Snacks, pretzels, hard, plain
  '21299': [['slice', 107], ['pizza', 853]], // Fast Food, Pizza Chain, 14" pizza, cheese topping
};
