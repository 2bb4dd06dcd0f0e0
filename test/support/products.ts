/** From USDA FoodData Central's Branded Foods, per 100 g. */
export const HAM = {
  id: 'gtin:00011110201065',
  source: 'bundled',
  name: 'Dry Cured Acorn Fed Pork Ham',
  brand: 'Kroger',
  category: 'meat',
  barcode: '00011110201065',
  basis: '100g',
  nutrients: {
    cholesterolMg: 71,
    fatG: 25,
    satFatG: 10.71,
    kcal: 357,
    proteinG: 32.14,
    carbG: 0,
    sodiumMg: 1964,
  },
  portions: [{ name: 'slice', size: 14, defaultQuantity: 2 }],
};

/** A valid UPC-A that neither the test catalogues nor the dev backend know. */
export const UNKNOWN_UPC = '036000291452';
