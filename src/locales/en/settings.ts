export const settings = {
  title: 'Settings',
  summary: 'Goals, units, account and your data',
  appSection: 'App',
  youSection: 'You',
  deviceSection: 'This device',
  appearance: { label: 'Appearance', dark: 'Dark', light: 'Light', system: 'System' },
  profile: {
    title: 'About you',
    purpose:
      'All optional. Sex and age choose your vitamin and mineral reference intakes; all three head your doctor’s report.',
    empty: 'Name, sex and age not set',
    name: 'Name',
    sex: 'Sex',
    female: 'Female',
    male: 'Male',
    age: 'Age',
    ageUnit: 'years',
    ageHint: 'It goes up by itself each year.',
    ageValue: '{{count}} years',
  },
} as const;
