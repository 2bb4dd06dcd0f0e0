export const backup = {
  title: 'Back up',
  summary: 'Save everything in one file',
  contents:
    'One file with everything that you have logged or made, to restore here or on another device.',
  privacy:
    'The file holds no password or purchase. It is not encrypted, so keep it somewhere private, away from this device.',
  actions: { share: 'Save backup', download: 'Download backup' },
  backUpFirst: 'Back up first',
  progress: 'Making your backup',
  finished: 'Backup made',
  fileName: 'lipidary-backup-{{day}}.jsonl',
  errors: {
    foreign: 'This is not a Lipidary backup. To bring in a CSV file, use Import.',
    newer: 'This backup was made by a newer version of Lipidary. Update the app to restore it.',
    truncated: 'This backup is cut off: its end is missing. Copy or download it again.',
    damaged: 'This backup is damaged at line {{line, number}}. Try another copy of it.',
  },
  restore: {
    title: 'Restore',
    summary: 'Bring back a backup',
    checked: {
      title: 'You see it first',
      text: 'The whole file is checked, and you see what it holds before anything changes.',
    },
    merged: {
      title: 'Nothing newer is lost',
      text: 'Missing and deleted records come back. Newer records and edits are kept.',
    },
    reversible: {
      title: 'You can go back',
      text: 'A safety copy is made first and stays on this screen.',
    },
    choose: 'Choose backup file',
    checking: 'Checking the backup',
    previewTitle: 'Backup of {{day}}',
    emptyBackup: 'This backup holds no records.',
    syncsFirst: 'You are signed in, so this needs a connection and reaches your other devices.',
    confirm: 'Restore these records',
    progress: 'Restoring',
    finished: 'Restore finished',
    restored_zero: 'Nothing needed restoring.',
    restored_one: '{{count}} record was restored.',
    restored_other: '{{count, number}} records were restored.',
    kept_one: '{{count}} was already here, the same or newer.',
    kept_other: '{{count, number}} were already here, the same or newer.',
  },
} as const;
