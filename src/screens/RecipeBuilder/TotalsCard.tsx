import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HEADLINE_NUTRIENT_KEYS } from '@/components/food/headlineNutrients';
import { NutrientList } from '@/components/food/NutrientList';
import { NutrientTiles } from '@/components/food/NutrientTiles';
import { Notice } from '@/components/Notice';
import type { NutrientKey } from '@/domain/nutrients';
import { isUnresolvedLine, isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';
import { createPreviewEntry, listLinesLackingNutrient } from '@/domain/recipes/recipeFood';
import { quoteLines } from '@/locales/formatLines';
import { getNutrientName } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

interface TotalsCardProps {
  lines: FoodLine[];
  /** Undefined while the servings field is invalid. */
  servingCount: number | undefined;
}

/** Returns one sentence per cause of an incomplete headline figure. */
function describeGaps(lines: readonly FoodLine[]): string[] {
  const unresolvedLines = lines.filter(isUnresolvedLine);
  const sentences = HEADLINE_NUTRIENT_KEYS.flatMap((key) => {
    const causes = listLinesLackingNutrient(lines.filter(isWeighedLine), key);
    const values = { nutrient: getNutrientName(key), lines: quoteLines(causes) };
    return causes.length > 0 ? [i18n.t('recipes.totals.lacksNutrient', values)] : [];
  });
  if (unresolvedLines.length === 0) return sentences;
  return [
    i18n.t('recipes.totals.notCounted', { lines: quoteLines(unresolvedLines) }),
    ...sentences,
  ];
}

export const TotalsCard = memo(function TotalsCard({
  lines,
  servingCount,
}: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(servingCount ? 'recipes.totals.title' : 'recipes.totals.wholeRecipe');
  const entries = [createPreviewEntry(lines, servingCount)];
  const gaps = describeGaps(lines);

  function describeGap(key: NutrientKey): string | null {
    const causes = listLinesLackingNutrient(lines, key);
    return causes.length > 0
      ? t('recipes.totals.noFigureFor', { lines: quoteLines(causes) })
      : null;
  }

  return (
    <Card title={title}>
      <NutrientTiles isInCard entries={entries} />
      {gaps.length > 0 && <Notice message={gaps.join(' ')} />}
      {lines.some(isWeighedLine) && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'recipes.totals.hideAll' : 'recipes.totals.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && <NutrientList entries={entries} describeGap={describeGap} />}
    </Card>
  );
});
