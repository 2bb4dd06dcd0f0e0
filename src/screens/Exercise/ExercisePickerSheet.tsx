import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/fields/SearchField';
import { Sheet } from '@/components/layout/Sheet';
import { QueryView } from '@/components/QueryView';
import { useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useExerciseLibrary } from '@/hooks/health/useExercises';
import { useWeightOnDay } from '@/hooks/health/useWeightOnDay';
import { formatRelativeDay } from '@/locales/formatDay';

import { ExerciseList } from './ExerciseList';

export function ExercisePickerSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useSelectedDay();
  const today = useToday();
  const weightKg = useWeightOnDay(day).data?.kg;
  const query = useExerciseLibrary();
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={t('exercise.add')}
      subtitle={formatRelativeDay(day, today)}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('exercise.custom.create')}
          onPress={() => navigation.navigate('CustomExercise', { name: searchText })}
        />
      }
    >
      <View className="px-5 pb-2">
        <SearchField label={t('exercise.search')} value={text} onChangeText={setText} />
      </View>
      <QueryView query={query}>
        {(library) => (
          <ExerciseList library={library} searchText={searchText} weightKg={weightKg} />
        )}
      </QueryView>
    </Sheet>
  );
}
