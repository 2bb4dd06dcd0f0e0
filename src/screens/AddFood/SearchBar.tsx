import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FoodSearchField } from '@/components/food/FoodSearchField';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Meal } from '@/domain/diary/meals';
import { useLayout } from '@/hooks/ui/useLayout';

interface SearchBarProps {
  meal: Meal;
  text: string;
  onChangeText(text: string): void;
}

function ShortcutButton(props: { icon: IconName; label: string; onPress(): void }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      className="min-h-12 min-w-12 items-center justify-center rounded-field"
    >
      <Icon name={props.icon} color="text" />
      {!isCompact && (
        <Text variant="label" color="textSecondary">
          {props.label}
        </Text>
      )}
    </Touchable>
  );
}

/** The search field. The Scan and Quick Entry buttons give up their space to typed text. */
export function SearchBar({ meal, text, onChangeText }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScan(): void {
    Keyboard.dismiss();
    navigation.navigate('Scan', { meal });
  }

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <FoodSearchField value={text} onChangeText={onChangeText} />
      </View>
      {text === '' && (
        <>
          <ShortcutButton icon="barcode-scan" label={t('scan.title')} onPress={openScan} />
          <ShortcutButton
            icon="lightning-bolt-outline"
            label={t('quickEntry.title')}
            onPress={() => navigation.navigate('QuickEntry', { meal })}
          />
        </>
      )}
    </View>
  );
}
