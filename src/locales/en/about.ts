export const about = {
  title: 'About',
  summary: 'Data sources and privacy',
  version: 'Version {{version}}',
  foodCount: 'Foods on this device',
  barcodeCount: 'Barcodes',
  figures: {
    title: 'Reading the figures',
    text: 'A dash means that the source gives no figure, which is not the same as zero. A total that lacks some foods says “at least”. US labels may show under 2 mg of cholesterol or under 0.5 g of a fat as 0.',
  },
  privacy: {
    title: 'Privacy',
    text: 'Your log stays on this device unless you sign in or export it. A barcode that is not on the device is looked up on Lipidary’s own server. There are no adverts and no analytics.',
  },
  foodDataTitle: 'Food data',
  foodSourceCount_one: '{{count}} food. {{credit}}',
  foodSourceCount_other: '{{count, number}} foods. {{credit}}',
  foodSources: {
    sr28: {
      title: 'USDA National Nutrient Database, Release 28',
      credit: 'US Department of Agriculture, Agricultural Research Service. Public domain (CC0).',
    },
    fndds: {
      title: 'USDA Food and Nutrient Database for Dietary Studies 2021–2023',
      credit: 'FoodData Central. Public domain (CC0).',
    },
    branded: {
      title: 'USDA Branded Foods',
      credit: 'Manufacturers’ labels, from FoodData Central. Public domain (CC0).',
    },
    menuStat: {
      title: 'MenuStat 2018',
      credit:
        'Restaurant menus, from Harvard Dataverse (doi:10.7910/DVN/K4NYTR). Public domain (CC0).',
    },
    restaurantChains: {
      title: 'Restaurant nutrition data 2023',
      credit: 'Compiled by Ryan Ashcraft. MIT licence.',
    },
    openFoodFacts: {
      title: 'Open Food Facts',
      credit:
        'By its contributors, at openfoodfacts.org. Open Database Licence (ODbL), under which this catalogue is also offered.',
    },
  },
  referencesTitle: 'Reference figures',
  references: {
    lipids: {
      title: 'Blood lipids',
      credit:
        'Bands: National Cholesterol Education Program, Adult Treatment Panel III (NIH Publication 02-5215). Calculated LDL: the Sampson-NIH equation (2020), as documented by the CDC for NHANES.',
    },
    vitals: {
      title: 'HbA1c units',
      credit: 'Converted by the NGSP–IFCC master equation, ngsp.org.',
    },
    exercises: {
      title: '2024 Adult Compendium of Physical Activities',
      credit:
        'Herrmann SD, Willis EA, Ainsworth BE, et al. J Sport Health Sci 2024;13(1):6–12. doi:10.1016/j.jshs.2023.10.010, pacompendium.com. MET values are unchanged and are for ages 19 to 59; the short names are Lipidary’s.',
    },
    referenceIntakes: {
      title: 'Dietary Reference Intakes',
      credit:
        'National Academies of Sciences, Engineering, and Medicine, 2019 (doi:10.17226/25353). They do not cover pregnancy or breastfeeding here.',
    },
    dietGuides: {
      title: 'Diet guides',
      credit:
        'Dietary Guidelines for Americans; the TLC diet of the National Cholesterol Education Program; the American Heart Association.',
    },
    spelling: {
      title: 'Spelling in search',
      credit: 'Words from SCOWL. Copyright 2000–2018 by Kevin Atkinson.',
    },
  },
} as const;
