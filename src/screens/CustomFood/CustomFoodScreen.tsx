import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodLoader } from '@/components/food/FoodLoader';
import { Screen } from '@/components/layout/Screen';
import type { Meal } from '@/domain/diary/meals';
import { formatBarcode, isBarcode } from '@/domain/food/barcodes';
import { createEmptyLabelText, getLabelText } from '@/domain/label/labelText';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useDismissEarlierToast } from '@/hooks/ui/useToast';

import { CustomFoodForm } from './CustomFoodForm';

type CustomFoodParams = {
  /** A custom food to edit, or any other food to copy. */
  foodId?: string;
  /** The initial name of a new food. */
  name?: string;
  /** The initial barcode of a new food, in its 14-digit form. */
  barcode?: string;
  /** If given, saving opens the food's detail, ready to be logged to this meal. */
  meal?: Meal;
};

export function CustomFoodScreen({
  route,
}: StaticScreenProps<CustomFoodParams | undefined>): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const { foodId, name = '', barcode = '', meal } = route.params ?? {};
  useDismissEarlierToast(foodId);

  if (foodId === undefined) {
    const initialText = {
      ...createEmptyLabelText(unitSystem === 'us' ? 'us' : 'eu'),
      name,
      barcode: isBarcode(barcode) ? formatBarcode(barcode) : '',
    };
    return <CustomFoodForm initialText={initialText} scannedBarcode={barcode} meal={meal} />;
  }

  return (
    <FoodLoader
      foodId={foodId}
      renderUnavailable={(reason) => <Screen title={t('customFood.edit')}>{reason}</Screen>}
    >
      {(food) => <CustomFoodForm initialText={getLabelText(food)} original={food} meal={meal} />}
    </FoodLoader>
  );
}
