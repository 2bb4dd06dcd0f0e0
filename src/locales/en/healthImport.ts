export const healthImport = {
  title: 'Health-store import',
  switch: 'Import from {{store}}',
  summary: 'Active calories and exercise minutes, updated when you open Lipidary',
  paused: 'Paused without Premium. Earlier imports are kept.',
  importNow: 'Import now',
  importing: 'Importing…',
  period: 'The last {{dayCount}} days',
  phoneOnly: 'Apple Health and Health Connect',
  phoneOnlySummary: 'Turn this on in Lipidary on your phone. What it imports syncs here.',
  imported_one: 'Up to date, with activity on {{count}} day.',
  imported_other: 'Up to date, with activity on {{count}} days.',
  denied:
    'Import is off because access was not allowed. Allow Lipidary in {{store}}, then turn it on again.',
  unavailable: '{{store}} is not available on this device, or needs installing or updating.',
  failed: 'The import from {{store}} did not finish. Nothing was changed; please try again.',
  empty: {
    appleHealth:
      'Nothing was found in Apple Health. To check access, open Settings, Privacy & Security, Health, then Lipidary.',
    healthConnect:
      'Nothing was found in Health Connect. Check that your fitness app shares exercise and active calories with it.',
  },
  privacy: {
    title: 'Health data privacy',
    summary: 'What is read, and where it goes',
    topics: {
      access: {
        title: 'What Lipidary reads',
        text: 'Each day’s active calories and exercise minutes, when you open the app with the import turned on. It writes nothing to your health app.',
      },
      purpose: {
        title: 'What it is for',
        text: 'The totals appear in your Day Log, and in the reports, exports and backups that you make. They are not used for adverts or analytics, and friends do not see them.',
      },
      storage: {
        title: 'Where it is kept',
        text: 'On this device. If you sign in, it also syncs to your account on Lipidary’s server.',
      },
      removal: {
        title: 'How to stop or delete it',
        text: 'Turn the import off in Settings. Earlier imports stay until you delete them in Day Log. Deleting your account removes them from the server.',
      },
    },
  },
} as const;
