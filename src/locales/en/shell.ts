export const shell = {
  tabs: { DayLog: 'Log', Charts: 'Charts', Health: 'Health', More: 'More' },
  addFood: 'Add food',
  screenError: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is safe.',
    goHome: 'Back to today’s log',
  },
  startup: {
    failed: {
      title: 'Your log could not be opened',
      message: 'Nothing has been changed or deleted. Check that storage is not full, then retry.',
    },
    newerDatabase: {
      title: 'Update Lipidary to open your log',
      message: 'Your log was saved by a newer version of the app. It has been left untouched.',
    },
    otherTab: {
      title: 'Lipidary is open in another tab',
      message:
        'Your log can be open in one tab at a time. Close the other and this one will carry on.',
    },
  },
} as const;
