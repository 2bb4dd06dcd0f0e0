import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { AmountEditor } from '@/components/food/AmountEditor';
import { FoodPicker } from '@/components/food/FoodPicker';
import { NutrientTiles } from '@/components/food/NutrientTiles';
import { Sheet } from '@/components/layout/Sheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { getDefaultAmount } from '@/domain/food/amounts';
import type { Food } from '@/domain/food/food';
import { useAmountState } from '@/hooks/foods/useAmountState';
import {
  useCorrectLine,
  useLineEditRequest,
  type LineEditRequest,
} from '@/hooks/planning/useLineEditor';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useCloseScreenWhen } from '@/hooks/ui/useCloseScreenWhen';
import { formatBrandedName } from '@/locales/formatAmount';
import { quoteLine } from '@/locales/formatLines';
import { findLineAmount, getLineQuery } from '@/workflows/lines/lineEditing';

interface AmountStepProps {
  request: LineEditRequest;
  food: Food;
  onChangeFood(): void;
}

function AmountStep({ request, food, onChangeFood }: AmountStepProps): ReactNode {
  const { t } = useTranslation();
  const [typedAmount] = useState(() => findLineAmount(request.line, food));
  const amountState = useAmountState(typedAmount ?? getDefaultAmount(food));
  const correctLine = useCorrectLine(request);
  const closeScreen = useCloseScreen();

  async function submitAmount(): Promise<void> {
    const amount = amountState.validateAmount();
    if (!amount) return;
    await correctLine({ food, amount });
    closeScreen();
  }

  return (
    <Sheet
      title={t('lines.edit.title')}
      subtitle={quoteLine(request.line)}
      footer={<Button label={t('lines.edit.done')} onPress={submitAmount} />}
    >
      <ListGroup>
        <ListRow
          title={formatBrandedName(food)}
          subtitle={t('lines.edit.changeFood')}
          onPress={onChangeFood}
        />
      </ListGroup>
      {!typedAmount && <Notice message={t('lines.edit.needsAmount')} />}
      <AmountEditor food={food} state={amountState} onSubmit={submitAmount} />
      <NutrientTiles entries={[{ kind: 'food', food, amount: amountState.lastValidAmount }]} />
    </Sheet>
  );
}

function LineEditor({ request }: { request: LineEditRequest }): ReactNode {
  const { t } = useTranslation();
  const { line } = request;
  const [food, setFood] = useState('food' in line ? line.food : null);

  if (food) return <AmountStep request={request} food={food} onChangeFood={() => setFood(null)} />;
  return (
    <Sheet
      isTall
      isScrollable={false}
      title={t('lines.edit.chooseFood')}
      subtitle={quoteLine(line)}
    >
      <FoodPicker
        initialQuery={getLineQuery(line)}
        onSelect={(selection) => setFood(selection.food)}
      />
    </Sheet>
  );
}

/** Corrects the food and the amount of one line of a recipe or a typed meal. */
export function LineEditSheet(): ReactNode {
  const { request } = useLineEditRequest();
  useCloseScreenWhen(request === null);
  return request && <LineEditor request={request} />;
}
