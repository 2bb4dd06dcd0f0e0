import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { QueryView } from '@/components/QueryView';
import type { Day } from '@/domain/days';
import type { DailyAverage } from '@/domain/diary/totals';
import {
  COMPARED_NUTRIENTS,
  DIET_PERIOD_DAYS,
  DIET_PERIOD_WEEKS,
  MIN_LOGGED_DAYS,
  type ComparedNutrient,
} from '@/domain/health/panelComparison';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { usePanelContexts, type PanelContexts } from '@/hooks/health/usePanelContexts';
import { formatWeight, formatWeightChange } from '@/locales/formatHealth';
import { formatNutrientTotal, getNutrientName } from '@/locales/formatNutrient';
import { formatAverageChange, formatAverageCoverage } from '@/locales/formatPanel';
import { getNutrientColor } from '@/theme/seriesColors';

import { ChangeRow } from './ChangeRow';

function DaysLoggedRow({ earlier, later }: PanelContexts): ReactNode {
  const { t } = useTranslation();
  const hasTooFewDays = Math.min(earlier.loggedDayCount, later.loggedDayCount) < MIN_LOGGED_DAYS;

  function formatDayShare(dayCount: number): string {
    return t('health.comparison.dayShare', { dayCount, totalCount: DIET_PERIOD_DAYS });
  }

  return (
    <ChangeRow
      label={t('health.comparison.daysLogged')}
      before={formatDayShare(earlier.loggedDayCount)}
      after={formatDayShare(later.loggedDayCount)}
      note={
        hasTooFewDays
          ? t('health.comparison.tooFewDaysNotice', { minDayCount: MIN_LOGGED_DAYS })
          : null
      }
    />
  );
}

function NutrientRow({
  nutrientKey,
  earlier,
  later,
}: PanelContexts & { nutrientKey: ComparedNutrient }): ReactNode {
  const { t } = useTranslation();
  const before = earlier.averages[nutrientKey];
  const after = later.averages[nutrientKey];

  function formatAverage(average: DailyAverage | null): string {
    return average ? formatNutrientTotal(nutrientKey, average) : t('health.comparison.tooFewDays');
  }

  return (
    <ChangeRow
      label={t('health.comparison.dailyAverage', { nutrient: getNutrientName(nutrientKey) })}
      color={getNutrientColor(nutrientKey)}
      before={formatAverage(before)}
      after={formatAverage(after)}
      change={before && after && formatAverageChange(nutrientKey, before, after)}
      note={formatAverageCoverage([before, after].filter((average) => average !== null))}
    />
  );
}

function WeightRow({ earlier, later }: PanelContexts): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const beforeKg = earlier.weightKg;
  const afterKg = later.weightKg;

  function formatWeighIn(kg: number | null): string {
    return kg === null ? t('health.comparison.noWeighIn') : formatWeight(kg, unitSystem);
  }

  return (
    <ChangeRow
      label={t('measures.weight')}
      color="weight"
      before={formatWeighIn(beforeKg)}
      after={formatWeighIn(afterKg)}
      change={beforeKg && afterKg ? formatWeightChange(beforeKg, afterKg, unitSystem) : null}
    />
  );
}

interface DietChangesProps {
  earlierDate: Day;
  laterDate: Day;
}

export function DietChanges({ earlierDate, laterDate }: DietChangesProps): ReactNode {
  const { t } = useTranslation();
  const query = usePanelContexts(earlierDate, laterDate);
  return (
    <ListGroup title={t('health.comparison.diet', { weekCount: DIET_PERIOD_WEEKS })}>
      <QueryView query={query}>
        {(contexts) => (
          <>
            <DaysLoggedRow {...contexts} />
            {COMPARED_NUTRIENTS.map((key) => (
              <NutrientRow key={key} nutrientKey={key} {...contexts} />
            ))}
            <WeightRow {...contexts} />
          </>
        )}
      </QueryView>
    </ListGroup>
  );
}
