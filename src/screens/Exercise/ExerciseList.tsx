import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Text';
import type { ExerciseLibrary } from '@/db/exercises';
import { searchExercises } from '@/domain/exercise/bundledExercises';
import type { Exercise } from '@/domain/exercise/exercise';
import { rankByQuery } from '@/domain/search/rankByQuery';

import { ExerciseRow } from './ExerciseRow';

interface ExerciseSection {
  key: 'recent' | 'custom' | 'bundled';
  data: Exercise[];
}

/** A recent exercise is listed once, under Recent. */
function listSections(
  { recent, custom, bundled }: ExerciseLibrary,
  searchText: string,
): ExerciseSection[] {
  const customMatches = rankByQuery(custom, searchText, ({ name }) => name);
  const bundledMatches = searchExercises(bundled, searchText);
  const matchIds = new Set([...customMatches, ...bundledMatches].map(({ id }) => id));
  const recentIds = new Set(recent.map(({ id }) => id));

  const sections: ExerciseSection[] = [
    { key: 'recent', data: recent.filter(({ id }) => matchIds.has(id)) },
    { key: 'custom', data: customMatches.filter(({ id }) => !recentIds.has(id)) },
    { key: 'bundled', data: bundledMatches.filter(({ id }) => !recentIds.has(id)) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

interface ExerciseListProps {
  library: ExerciseLibrary;
  searchText: string;
  weightKg: number | undefined;
}

export const ExerciseList = memo(function ExerciseList({
  library,
  searchText,
  weightKg,
}: ExerciseListProps): ReactNode {
  const { t } = useTranslation();
  const customIds = new Set(library.custom.map(({ id }) => id));
  return (
    <SectionList<Exercise, ExerciseSection>
      // A new search starts from the top.
      key={searchText}
      sections={listSections(library, searchText)}
      renderSectionHeader={({ section }) => (
        <Heading variant="overline" color="textMuted" className="px-5 pb-2 pt-4">
          {t(`exercise.sections.${section.key}`)}
        </Heading>
      )}
      renderItem={({ item }) => (
        <ExerciseRow exercise={item} isCustom={customIds.has(item.id)} weightKg={weightKg} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('exercise.noMatch')}
          message={t('exercise.noMatchMessage')}
        />
      }
      stickySectionHeadersEnabled={false}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
    />
  );
});
