export const onboarding = {
  title: 'Welcome to Lipidary',
  introduction: 'Log what you eat and see how it adds up. It works offline, with no account.',
  start: 'Start logging',
  skip: 'Skip',
  changeLater: 'You can change all of this later in Settings.',
} as const;
