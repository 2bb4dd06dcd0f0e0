import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Button } from '@/components/Button';
import { MealControl } from '@/components/fields/MealControl';
import { AmountEditor } from '@/components/food/AmountEditor';
import { FoodLoader } from '@/components/food/FoodLoader';
import { NutrientList } from '@/components/food/NutrientList';
import { NutrientTiles } from '@/components/food/NutrientTiles';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Meal } from '@/domain/diary/meals';
import { parseAmountParams, type AmountParams } from '@/domain/food/amountParams';
import { listAmountUnits, type Amount } from '@/domain/food/amounts';
import { isRestrictedBarcode } from '@/domain/food/barcodes';
import type { Food } from '@/domain/food/food';
import { getUsualAmount } from '@/domain/food/history';
import { useSelectedDay } from '@/hooks/diary/useDays';
import { useAddLogEntries } from '@/hooks/diary/useLogEntries';
import { useMealState } from '@/hooks/diary/useMealState';
import { useAmountState } from '@/hooks/foods/useAmountState';
import { useFoodHistory } from '@/hooks/foods/useFoodHistory';
import { useRecordFoodView } from '@/hooks/foods/useRecentFoods';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';

import { DayPreview } from './DayPreview';
import { FoodDetailActions } from './FoodDetailActions';
import { FoodSwaps } from './FoodSwaps';
import { MissingFiguresNotice } from './MissingFiguresNotice';

/** The title may cut off a longer name, whose ending often says whether the food is cooked. */
const MAX_TITLE_LENGTH = 55;

type FoodDetailParams = AmountParams & { foodId: string; meal?: Meal; origin?: 'scan' };

interface FoodDetailProps {
  food: Food;
  initialAmount: Amount;
  params: FoodDetailParams;
}

function FoodDetail({ food, initialAmount, params }: FoodDetailProps): ReactNode {
  const { t } = useTranslation();
  const date = useSelectedDay();
  const [meal, setMeal] = useMealState(params.meal);
  const amountState = useAmountState(initialAmount);
  const addLogEntries = useAddLogEntries();
  const returnToDayLog = useReturnToDayLog();
  useRecordFoodView(food);

  async function logFood(): Promise<void> {
    const amount = amountState.validateAmount();
    if (!amount) return;
    if (await addLogEntries([{ kind: 'food', date, meal, food, amount }])) returnToDayLog();
  }

  const entry = { kind: 'food', food, amount: amountState.lastValidAmount } as const;
  const isScanned = params.origin === 'scan';
  const isUncertainMatch =
    isScanned && food.source !== 'custom' && isRestrictedBarcode(food.barcode ?? '');

  return (
    <Sheet
      isTall
      title={food.name}
      subtitle={food.brand ?? undefined}
      actions={<FoodDetailActions food={food} />}
      footer={<Button label={t('food.addToLog')} onPress={logFood} />}
    >
      {food.name.length > MAX_TITLE_LENGTH && <Text color="textSecondary">{food.name}</Text>}
      {isUncertainMatch && <Notice message={t('foodDetail.restrictedBarcode')} />}
      <NutrientTiles entries={[entry]} />
      <MissingFiguresNotice food={food} meal={meal} />
      <AmountEditor food={food} state={amountState} autoFocus={isScanned} onSubmit={logFood} />
      <MealControl value={meal} onChange={setMeal} />
      <DayPreview entry={entry} />
      <AfterFirstPaint>
        <FoodSwaps original={entry} meal={meal} />
        <NutrientList entries={[entry]} />
      </AfterFirstPaint>
    </Sheet>
  );
}

export function FoodDetailSheet({ route }: StaticScreenProps<FoodDetailParams>): ReactNode {
  const { t } = useTranslation();
  const history = useFoodHistory();
  return (
    <FoodLoader
      foodId={route.params.foodId}
      renderUnavailable={(reason) => <Sheet title={t('foodDetail.title')}>{reason}</Sheet>}
    >
      {(food) =>
        !history.isPending && (
          <FoodDetail
            // An edit that changes the food's units makes the chosen amount meaningless.
            key={JSON.stringify([food.id, listAmountUnits(food)])}
            food={food}
            initialAmount={
              parseAmountParams(food, route.params) ?? getUsualAmount(food, history.data ?? [])
            }
            params={route.params}
          />
        )
      }
    </FoodLoader>
  );
}
