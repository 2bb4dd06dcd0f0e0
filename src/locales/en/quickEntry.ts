export const quickEntry = {
  title: 'Quick Entry',
  label: 'Label (optional)',
  labelPlaceholder: 'Such as lunch out',
} as const;
