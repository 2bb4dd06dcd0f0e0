import type { FoodCategory } from '@/domain/food/categories';

/**
 * Each subcategory's category, and the words in a food's name that suggest it (a regular expression
 * without plurals). The first match wins, so dishes precede the ingredients they are named after:
 * chicken soup is a soup.
 */
export const SUBCATEGORIES = {
  'Infant formula': ['babyFood', '(infant|child|toddler) formula'],
  'Baby food': ['babyFood', 'baby ?food'],
  'Meat alternatives and tofu': [
    'legumes',
    "tofu|tempeh|seitan|meatless|vegetarian (?!baked|bean|refried)\\w+|meat substitute|(veggie|vegan|vegetarian|plant.based|black bean) (burger|sausage|patt(y|ie)|nugget)|chik'?n|morningstar|worthington|loma linda|gardenburger",
  ],
  'Baking mixes and dough': [
    'bakingAndSpices',
    '(cake|cookie|brownie|muffin|bread|pancake|waffle|baking|biscuit|crust) mix|pie (crust|shell)|pizza dough|puff pastry|phyllo',
  ],
  'Ice cream and frozen desserts': [
    'sweets',
    'ice cream|gelato|sorbet|sherbet|frozen (yogurt|dessert|dairy|custard|noveltie)|ice pop',
  ],
  'Cereal and protein bars': [
    'snacks',
    '(granola|protein|energy|cereal|nutrition|snack|nut|fruit|chewy|formulated|breakfast|meal) bar',
  ],
  Soups: ['soups', 'soup|chowder|bisque|ramen|gumbo'],
  'Stock and broth': ['soups', '(?<!(in|with) (\\w+ )?)broth|stock|bouillon'],
  'Chips and crisps': [
    'snacks',
    '(?<!(chocolate|baking|butterscotch|dill|butter|pickle) )chips|potato crisp|pork (rind|skin)|cheese (puff|curl)',
  ],
  Crackers: ['snacks', 'cracker|saltine|crispbread|matzo|rice cake'],
  Popcorn: ['snacks', 'popcorn(?! (chicken|shrimp))|kettle corn'],
  Pretzels: ['snacks', 'pretzel'],
  Yogurt: ['dairyAndEggs', 'yog(h|o)?urt(?! (covered|coated|flavored))|kefir|skyr'],
  'Cookies and biscuits': ['bakery', 'cookie|wafer|shortbread|biscotti|macaroon|brownie'],
  'Hot cereals': [
    'cereals',
    'oatmeal|porridge|grits|farina|cream of (wheat|rice)|hot cereal|(rolled|cut|quick|fashioned) oats|oats, (instant|regular)|^oats|^oat bran',
  ],
  'Cold cereals': ['cereals', 'cereal|granola|muesli|(corn|bran|frosted) flake|raisin bran'],
  'Dressings and mayonnaise': ['saucesAndCondiments', 'dressing|vinaigrette|mayonnaise|mayo|aioli'],
  'Herbs and spices': [
    'bakingAndSpices',
    'seasoning|^spice|rub|(garlic|onion|chili|curry) (powder|salt)|paprika|oregano|cumin|bay leave|^(basil|chive|cilantro|parsley)(?=s?,)|turmeric$|peppercorn|ground (cinnamon|ginger|nutmeg|clove|black pepper)',
  ],
  'Dips and salsa': ['saucesAndCondiments', 'dip|salsa|hummus|houmous|guacamole'],
  'Table sauces': [
    'saucesAndCondiments',
    'ketchup|catsup|mustard(?! green| spinach)|(bbq|barbecue|hot|soy|steak|tartar|cocktail|worcestershire) sauce|vinegar|horseradish|chutney',
  ],
  'Cooking sauces and gravy': [
    'saucesAndCondiments',
    '(?<!\\b(in|with) .*)(?<!(apple|cranberry) )(sauce|gravy)|marinade|pesto|curry paste|harissa|chimichurri',
  ],
  Pizza: ['meals', 'pizza|calzone'],
  'Pancakes and waffles': [
    'bakery',
    'pancake(?! syrup)|waffle(?! (syrup|frie|cut))|french toast|crepe',
  ],
  'Mexican dishes': [
    'meals',
    'burrito(?!.*tortillas)|taco(?!.*(shell|tortilla))|enchilada|quesadilla|tamale|taquito|nachos|chimichanga',
  ],
  'Sandwiches and burgers': [
    'meals',
    'sandwich(?! (bread|roll|bun|thin|spread|slice))|cheeseburger|panini|slider(?! (bun|roll))',
  ],
  'Pasta dishes': [
    'meals',
    'lasagn[ae]|ravioli|tortellini|(mac|macaroni|shells) (and|&|n) cheese|spaghettios|pasta (mix|with)|alfredo',
  ],
  'Stews and chili': ['soups', 'stew(?! meat)|chili,? (with|con|no)'],
  'Ready meals': [
    'meals',
    'dinner(?! roll)|entree|pot pie|quiche|stir.fry|egg roll|spring roll|dumpling|potsticker|casserole',
  ],
  'Side dishes': ['meals', 'stuffing|fried rice|pilaf|risotto|rice (and \\w+ )?mix'],
  'Cakes and pies': [
    'bakery',
    '(?<!(crab|fish) )cake|cupcake|cheesecake|coffeecake|pie|(?<!pop.)tart(?! cherr)|cobbler',
  ],
  'Pastries and muffins': [
    'bakery',
    'pastry|pastrie|pop.tart|(?<!english )muffin(?!s?, english)|croissant|doughnut|donut|danish|scone|strudel|(cinnamon|sweet) roll|honey bun',
  ],
  'Tortillas and flatbreads': ['bakery', 'tortilla|wrap|pita|naan|flatbread|taco shell|tostada'],
  'Rolls and bagels': ['bakery', 'roll|bun|bagel|english muffin|muffins?, english|biscuit'],
  'Pickles and olives': [
    'saucesAndCondiments',
    'pickle|pickled|olive(?! oil)|relish|sauerkraut|kimchi|caper|gherkin',
  ],
  Bread: ['bakery', 'bread|baguette|ciabatta|breadstick|toast|crouton|cornbread'],
  'Puddings and desserts': ['sweets', 'pudding|custard|gelatin|mousse|flan|dessert(?! topping)'],
  'Frosting and decorations': ['bakingAndSpices', 'frosting|icing|sprinkle|decoration'],
  Candy: [
    'sweets',
    'candy|candie|gumm(y|i|ie)|jelly bean|lollipop|licorice|marshmallow|gum|mints|taffy|toffee|caramels|fruit snack',
  ],
  'Plant milks': [
    'dairyAndEggs',
    '(almond|soy|soya|oat|rice|coconut|cashew|flax|hemp) ?(milk|beverage|drink)|silk',
  ],
  'Coffee creamers': ['dairyAndEggs', 'creamer|cream substitute'],
  'Sports and energy drinks': ['drinks', '(energy|sports?) drink|electrolyte|thirst quencher'],
  'Protein and meal drinks': [
    'drinks',
    'protein (shake|powder|drink)|shake|meal replacement|nutritional (drink|beverage)',
  ],
  'Soft drinks': ['drinks', '(?<!baking )soda|cola|root beer|ginger (ale|beer)|carbonated|tonic'],
  Tea: ['drinks', 'tea|kombucha|chai'],
  Coffee: ['drinks', 'coffee|espresso|latte|cappuccino|cold brew'],
  'Juice and fruit drinks': [
    'drinks',
    '(?<!\\b(in|with) .*)juice(?! pack)|nectar|lemonade|limeade|smoothie|punch|cider|fruit drink',
  ],
  'Drink mixes': [
    'drinks',
    '(drink|cocoa|beverage|cocktail|margarita|mary) mix|mixer|water enhancer|hot (cocoa|chocolate)',
  ],
  'Nut and seed butters': [
    'nutsAndSeeds',
    '(peanut|almond|cashew|nut|seed|sesame|sunflower) butter(?! cup)|tahini',
  ],
  Chocolate: ['sweets', 'chocolate(?!.* milk$)|truffle(?! oil)|fudge'],
  'Jam and sweet spreads': [
    'sweets',
    'jam|jelly|jellie|preserves|conserve|marmalade|fruit (spread|butter)',
  ],
  Salads: ['meals', 'salad(?! (shrimp|blend|mix))|coleslaw|slaw'],
  'Sausages and hot dogs': [
    'meat',
    'sausage|frank|frankfurter|hot dog|wiener|bratwurst|brat|kielbasa|chorizo',
  ],
  Jerky: ['meat', 'jerky|(meat|beef) stick|biltong'],
  'Bacon and ham': ['meat', 'bacon|ham|prosciutto|pancetta|gammon'],
  'Deli meats': ['meat', 'salami|salame|pepperoni|bologna|pastrami|luncheon|pate|mortadella'],
  Shellfish: [
    'seafood',
    'crustacean|mollusk|shrimp|prawn|crab|crabmeat|lobster|clam|oyster(?! mushroom)|mussel|scallop|squid|calamari|octopus',
  ],
  Fish: [
    'seafood',
    'fish(?! oil)|salmon|tuna|cod|tilapia|sardine|anchov(y|ie)|mackerel|herring|trout|haddock|pollock|catfish|flounder|swai',
  ],
  Offal: ['meat', 'variety meat|liver|tripe|sweetbread'],
  Chicken: ['poultry', 'chicken'],
  Turkey: ['poultry', 'turkey'],
  'Duck and other poultry': ['poultry', 'duck|goose|quail|pheasant'],
  Pork: ['meat', 'pork'],
  'Lamb, veal and game': ['meat', 'lamb|veal|venison|bison|game meat'],
  Beef: ['meat', 'beef|steak|meatball|brisket'],
  Cheese: [
    'dairyAndEggs',
    'cheese|cheddar|mozzarella|parmesan|provolone|gouda|brie|feta|ricotta|monterey jack',
  ],
  Oils: ['fatsAndOils', '(?<!\\b(in|with) .*)oil|cooking spray'],
  'Margarine and spreads': ['fatsAndOils', 'margarine|buttery spread'],
  'Lard and shortening': ['fatsAndOils', 'lard|shortening|tallow|^fat(?!.free)|animal fat'],
  'Flour and meal': ['bakingAndSpices', 'flour|corn ?meal|corn ?starch|masa|semolina'],
  'Pasta and noodles': [
    'grainsAndPasta',
    'pasta|noodle|spaghetti|macaroni|penne|linguine|fettuccine|rotini|rigatoni|fusilli|orzo|gnocchi',
  ],
  Rice: ['grainsAndPasta', 'rice'],
  'Other grains': [
    'grainsAndPasta',
    'quinoa|couscous|barley|bulgur|millet|wheat (germ|bran)|farro|buckwheat',
  ],
  'Baking ingredients': [
    'bakingAndSpices',
    'extract|yeast|baking (powder|soda)|leavening|breading|cocoa powder|batter|food color|pectin',
  ],
  Nuts: [
    'nutsAndSeeds',
    'nut|almond|cashew|chestnut|coconut|peanut|pecan|walnut|pistachio|hazelnut|macadamia|trail mix',
  ],
  Seeds: ['nutsAndSeeds', 'seed|flaxseed|sunflower kernel|pepita'],
  Potatoes: ['vegetables', 'potato|fries|hash brown|yam'],
  'Beans and lentils': [
    'legumes',
    '(?<!(green|string|wax|vanilla) )bean(?!s, snap)|lentil|chick ?pea|garbanzo|split pea',
  ],
  Butter: ['fatsAndOils', 'butter(?! lettuce)|ghee'],
  Cream: ['dairyAndEggs', 'cream(?! style)|half (and|&) half|(whipped|dessert) topping'],
  Milk: ['dairyAndEggs', 'milk|buttermilk|egg ?nog'],
  Eggs: ['dairyAndEggs', 'egg|omelet|omelette'],
  Tomatoes: ['vegetables', 'tomato'],
  'Leafy greens': [
    'vegetables',
    'lettuce|spinach|kale|cabbage|greens|romaine|arugula|chard|collard|watercress|endive|spring mix|salad (blend|mix)',
  ],
  'Root vegetables and onions': [
    'vegetables',
    'carrot|beet|onion|turnip|parsnip|radish|rutabaga|leek|shallot|garlic',
  ],
  Mushrooms: ['vegetables', 'mushroom'],
  'Peas, green beans and corn': [
    'vegetables',
    'pea|corn|edamame|(green|string|wax) bean|beans, snap',
  ],
  'Other vegetables': [
    'vegetables',
    'vegetable|broccoli|cauliflower|asparagus|squash|peppers|(green|red|bell) pepper|chile|chilie|jalapeno|artichoke|sprout|okra|celery|cucumber',
  ],
  Water: ['drinks', '(?<!in )water(?! (chestnut|pack))|seltzer'],
  'Alcoholic drinks': ['drinks', '(?<!non.)alcoholic|beer|wine|lager|vodka|whiske?y|liqueur'],
  'Other drinks': ['drinks', 'drink|beverage'],
  'Dried fruit': ['fruit', 'dried|dehydrated|raisin|prune|date'],
  'Canned fruit': [
    'fruit',
    'apple ?sauce|fruit cocktail|(?<=, )canned|in .*(syrup|juice|gel)|(syrup|juice|water) pack|cranberry sauce',
  ],
  'Sugar, honey and syrup': [
    'sweets',
    'sugar(?!.(free|added))|honey|syrup|molasses|sweetener|agave',
  ],
  'Fresh and frozen fruit': [
    'fruit',
    'fruit|apple|banana|\\w*berr(y|ie)|cherr(y|ie)|peach|pear|pineapple|mango|grape|orange|\\w*melon|cantaloupe|avocado',
  ],
  'Other snacks': ['snacks', 'snack'],
  'Salt and pepper': [
    'bakingAndSpices',
    '(?<!no |with )salt(?!.free)|(black|white|lemon|cayenne) pepper',
  ],
  Supplements: ['other', 'supplement'],
  'Other meats': ['meat', null],
  'Meat and fish dishes': ['meals', null],
  'Vegetable dishes': ['meals', null],
  'Asian dishes and sushi': ['meals', 'sushi'],
  'Breakfast dishes': ['meals', null],
  'Alaska Native and American Indian foods': ['meals', null],
  'Other foods': ['other', null],
} satisfies Record<string, [category: FoodCategory, keywords: string | null]>;

export type SubcategoryName = keyof typeof SUBCATEGORIES;

/** The subcategories that a source's own category can mean; the first is the default. */
export type SubcategoryCandidates = readonly [SubcategoryName, ...SubcategoryName[]];
