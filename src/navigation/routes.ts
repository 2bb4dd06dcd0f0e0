import { DayLogScreen } from '@/screens/DayLog/DayLogScreen';
import { MoreScreen } from '@/screens/More/MoreScreen';
import { QuickEntrySheet } from '@/screens/QuickEntry/QuickEntrySheet';
import { UpgradeSheet } from '@/screens/Upgrade/UpgradeSheet';

// `linking` is the route's path on the web. Its parameter types come from the component's props.

export const TABS = {
  DayLog: { screen: DayLogScreen, linking: '' },
  More: { screen: MoreScreen, linking: 'more' },
};

export const SCREENS = {};

export const SHEETS = {
  QuickEntry: { screen: QuickEntrySheet, linking: 'quick-entry' },
  Upgrade: { screen: UpgradeSheet, linking: 'premium' },
};
