import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { Food } from '@/domain/food/food';
import { markAfterSave } from '@/hooks/useCloseScreen';
import { useDeleteRecord } from '@/hooks/useRecords';

/** Deletes `food` with an Undo toast, and closes the form and the food's detail beneath it. */
export function DeleteFoodButton({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord('foods');

  async function deleteFood(): Promise<void> {
    if (!(await deleteRecord(food.id, t('customFood.deleted', { name: food.name })))) return;
    const isAboveDetail = navigation.getState()?.routes.at(-2)?.name === 'FoodDetail';
    navigation.dispatch(markAfterSave(StackActions.pop(isAboveDetail ? 2 : 1)));
  }

  return <IconButton icon="delete-outline" label={t('customFood.delete')} onPress={deleteFood} />;
}
