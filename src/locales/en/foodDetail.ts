export const foodDetail = {
  title: 'Food',
  missing: 'This food is no longer available',
  addFavorite: 'Add to Favourites',
  removeFavorite: 'Remove from Favourites',
  restrictedBarcode: 'Shops reuse this kind of barcode. Check that this is your food.',
  missingFigures: {
    cholesterolMg: 'No cholesterol figure',
    satFatG: 'No saturated fat figure',
    both: 'No cholesterol or saturated fat figure',
  },
  preview: { title: '{{day}}, with this', total: '{{total}} of {{goal}}' },
} as const;
