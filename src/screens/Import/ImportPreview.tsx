import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Card } from '@/components/Card';
import { RecordSummaryCard } from '@/components/data/RecordSummaryCard';
import { ChipGroup } from '@/components/fields/ChipGroup';
import { Notice } from '@/components/Notice';
import { Heading, Text } from '@/components/Text';
import type { ImportPlan } from '@/workflows/import/planImport';
import {
  formatQuestion,
  listAnswerChoices,
  type Answer,
  type Answers,
} from '@/workflows/import/questions';
import { formatSkipReason, type SkippedRow } from '@/workflows/import/skippedRows';

interface ImportPreviewProps {
  plan: ImportPlan;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

function QuestionCards({ plan, answers, onAnswer }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  return plan.questions.map((question) => (
    <Card key={question.id} title={formatQuestion(question)}>
      <Text color="textMuted" className="-mt-2">
        {t('dataImport.questionReason', { fileName: plan.fileName })}
      </Text>
      <ChipGroup<Answer | undefined>
        label={formatQuestion(question)}
        choices={listAnswerChoices(question)}
        value={answers[question.id]}
        onChange={(answer) => onAnswer({ ...answers, [question.id]: answer })}
      />
    </Card>
  ));
}

function PlanSummary({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { kind, unknownCholesterolCount, ignoredColumns } = plan;
  return (
    <>
      <RecordSummaryCard
        title={t(`dataImport.kinds.${kind}.name`)}
        fileName={plan.fileName}
        summary={plan.summary}
        emptyMessage={t('dataImport.nothingNew')}
      />
      {unknownCholesterolCount > 0 && (
        <Notice message={t('dataImport.unknownCholesterol', { count: unknownCholesterolCount })} />
      )}
      {kind === 'myFitnessPal' && <Notice message={t('dataImport.myFitnessPalZeros')} />}
      {ignoredColumns.length > 0 && (
        <Text variant="caption" color="textMuted" className="px-1">
          {t('dataImport.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        </Text>
      )}
    </>
  );
}

/** The heading above the first omitted cell and above the first skipped row. */
function GroupHeading({ plan, row }: { plan: ImportPlan; row: SkippedRow }): ReactNode {
  const { t } = useTranslation();
  const group = [plan.omittedCells, plan.skippedRows].find(([firstRow]) => firstRow === row);
  if (!group) return null;
  const key = group === plan.omittedCells ? 'omittedTitle' : 'skippedTitle';
  return (
    <Heading className="px-1 pb-3 pt-4">{t(`dataImport.${key}`, { count: group.length })}</Heading>
  );
}

function SkippedRowItem({ row }: { row: SkippedRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row flex-wrap gap-x-3 border-t border-hairline px-1 py-3">
      <Text variant="strong" className="min-w-16">
        {t('dataImport.row', { row: row.rowNumber })}
      </Text>
      <Text color="textSecondary" className="min-w-48 flex-1">
        {formatSkipReason(row)}
      </Text>
    </View>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { plan } = props;
  return (
    <FlatList
      // A list without controls must itself take focus to be scrolled by keyboard.
      tabIndex={0}
      data={[...plan.omittedCells, ...plan.skippedRows]}
      renderItem={({ item }) => (
        <>
          <GroupHeading plan={plan} row={item} />
          <SkippedRowItem row={item} />
        </>
      )}
      contentContainerClassName="pb-6"
      ListHeaderComponent={
        <View className="gap-4">
          <QuestionCards {...props} />
          {!plan.hasOpenQuestions && <PlanSummary plan={plan} />}
        </View>
      }
    />
  );
}
