import { SAMPLE_PRODUCTS } from '../../dev/backend/sampleProducts';

/** A catalogue product with 71 mg of cholesterol per 100 g, served as 2 slices of 14 g. */
export const HAM = {
  ...SAMPLE_PRODUCTS.find(({ barcode }) => barcode === '00011110201065'),
  source: 'bundled',
};

/** A valid UPC-A that neither the test catalogues nor the dev backend know. */
export const UNKNOWN_UPC = '036000291452';
