import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLayout } from '@/hooks/ui/useLayout';

const TAB_ICONS = {
  DayLog: { active: 'notebook', inactive: 'notebook-outline' },
  Charts: { active: 'chart-box', inactive: 'chart-box-outline' },
  Health: { active: 'water', inactive: 'water-outline' },
  More: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
} satisfies Record<string, { active: IconName; inactive: IconName }>;

type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPreload(name: TabName): void;
  onSelect(name: TabName): void;
}

const TabButton = memo(function TabButton({
  name,
  isActive,
  onPreload,
  onSelect,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const color = isActive ? 'text' : 'textMuted';
  return (
    <Touchable
      role="link"
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      // The tab loads while the finger is still down.
      onPressIn={() => isActive || onPreload(name)}
      onPress={() => onSelect(name)}
      className={`min-h-16 items-center justify-center gap-1 rounded-row ${hasRail ? 'w-20' : 'flex-1'} ${hasRail && isActive ? 'bg-raised' : 'bg-card'}`}
    >
      <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} color={color} />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="web:text-[length:min(0.75rem,17px)]"
      >
        {t(`shell.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

/** The tabs around the add button: a bottom bar, or a rail on a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const preloadTab = useLatestCallback((name: TabName) => navigation.preload(name));
  const selectTab = useLatestCallback((name: TabName) => navigation.navigate(name));

  const tabs = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      name={name as TabName}
      isActive={index === state.index}
      onPreload={preloadTab}
      onSelect={selectTab}
    />
  ));
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View
      role="navigation"
      className={`items-center justify-center border-hairline bg-card ${hasRail ? 'gap-2 border-r pr-2' : 'flex-row border-t px-1 pt-1'}`}
      style={
        hasRail ? { paddingLeft: insets.left + 8 } : { paddingBottom: Math.max(insets.bottom, 8) }
      }
    >
      {tabs.slice(0, middleIndex)}
      <Touchable
        aria-label={t('shell.addFood')}
        onPress={() => navigation.navigate('AddFood')}
        className={`h-14 w-14 items-center justify-center bg-action ${hasRail ? 'my-1 rounded-row' : 'mx-2 rounded-full'}`}
      >
        <Icon name="plus" color="onAction" size={28} />
      </Touchable>
      {tabs.slice(middleIndex)}
    </View>
  );
}
