import { AboutScreen } from '@/screens/About/AboutScreen';
import { GoalsSheet } from '@/screens/Goals/GoalsSheet';
import { ProfileSheet } from '@/screens/Profile/ProfileSheet';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { DayLogScreen } from '@/screens/DayLog/DayLogScreen';
import { MoreScreen } from '@/screens/More/MoreScreen';
import { QuickEntrySheet } from '@/screens/QuickEntry/QuickEntrySheet';
import { UpgradeSheet } from '@/screens/Upgrade/UpgradeSheet';

// `linking` is the route's path on the web. Its parameter types come from the component's props.

export const TABS = {
  DayLog: { screen: DayLogScreen, linking: '' },
  More: { screen: MoreScreen, linking: 'more' },
};

export const SCREENS = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  About: { screen: AboutScreen, linking: 'about' },
};

export const SHEETS = {
  Goals: { screen: GoalsSheet, linking: 'settings/goals' },
  Profile: { screen: ProfileSheet, linking: 'settings/profile' },
  QuickEntry: { screen: QuickEntrySheet, linking: 'quick-entry' },
  Upgrade: { screen: UpgradeSheet, linking: 'premium' },
};
