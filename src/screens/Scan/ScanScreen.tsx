import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogStatus } from '@/components/food/CatalogStatus';
import { Screen } from '@/components/layout/Screen';
import type { Meal } from '@/domain/diary/meals';
import { useServices } from '@/hooks/app/useServices';
import { useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useMealState } from '@/hooks/diary/useMealState';
import { useBarcodeLookup } from '@/hooks/foods/useBarcodeLookup';
import { formatRelativeDay } from '@/locales/formatDay';

import { BarcodeCamera } from './BarcodeCamera';
import { BarcodeField } from './BarcodeField';
import { LookupResult } from './LookupResult';

export function ScanScreen({ route }: StaticScreenProps<{ meal?: Meal } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const dayName = formatRelativeDay(useSelectedDay(), useToday());
  const [meal] = useMealState(route.params?.meal);
  const [barcodes, setBarcodes] = useState<string[]>([]);
  const lookup = useBarcodeLookup(barcodes);
  const [barcode] = barcodes;
  const foodId = lookup.data?.id;

  useEffect(() => {
    if (!foodId || !isFocused) return;
    haptics.playConfirmation();
    navigation.dispatch(StackActions.replace('FoodDetail', { foodId, meal, origin: 'scan' }));
  }, [foodId, isFocused, haptics, meal, navigation]);

  function createFood(): void {
    navigation.dispatch(StackActions.replace('CustomFood', { barcode, meal }));
  }

  return (
    <Screen
      title={t('scan.title')}
      subtitle={dayName}
      footer={
        <>
          {barcode && <LookupResult barcode={barcode} lookup={lookup} onCreateFood={createFood} />}
          <BarcodeField onSubmit={setBarcodes} />
        </>
      }
    >
      <CatalogStatus />
      {isFocused && <BarcodeCamera onScan={setBarcodes} />}
    </Screen>
  );
}
