import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meal } from '@/domain/diary/meals';
import type { Food } from '@/domain/food/food';
import type { RecordData } from '@/domain/records/tables';
import { useServices } from '@/hooks/app/useServices';
import { useDeleteRecord, useSaveRecord } from '@/hooks/database/useRecords';
import { markAfterSave, useCloseDeletedFood, useCloseScreen } from '@/hooks/ui/useCloseScreen';

interface CustomFoodEditor {
  saveFood(data: RecordData<'foods'>): Promise<void>;
  /** Also closes the food's detail, if that is beneath the form. null for a new food. */
  deleteFood: (() => Promise<void>) | null;
}

/** Edits `food`, or creates one if that is null. With `meal`, saving opens the food's detail. */
export function useCustomFoodEditor(food: Food | null, meal: Meal | undefined): CustomFoodEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const closeScreen = useCloseScreen();
  const closeDeletedFood = useCloseDeletedFood();
  const saveRecord = useSaveRecord('foods');
  const deleteRecord = useDeleteRecord('foods');
  const [foodId] = useState(() => food?.id ?? database.createId());

  async function saveFood(data: RecordData<'foods'>): Promise<void> {
    const message = t('customFood.saved', { name: data.name });
    if (!(await saveRecord({ id: foodId, data }, message))) return;
    if (meal) {
      navigation.dispatch(markAfterSave(StackActions.popTo('FoodDetail', { foodId, meal })));
    } else {
      closeScreen();
    }
  }

  async function deleteFood({ id, name }: Food): Promise<void> {
    if (await deleteRecord(id, t('customFood.deleted', { name }))) closeDeletedFood();
  }

  return { saveFood, deleteFood: food && (() => deleteFood(food)) };
}
