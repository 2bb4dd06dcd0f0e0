import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { calculateExerciseKcal, DEFAULT_MINUTES, type Exercise } from '@/domain/exercise/exercise';
import { formatNumber } from '@/domain/text/formatNumber';
import { formatMinutes } from '@/locales/formatHealth';
import { formatNutrient } from '@/locales/formatNutrient';

interface ExerciseRowProps {
  exercise: Exercise;
  isCustom: boolean;
  weightKg: number | undefined;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  isCustom,
  weightKg,
}: ExerciseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function describeEffort(): string {
    const met = formatNumber(exercise.met, 2);
    if (weightKg === undefined) return t('exercise.met', { met });
    const kcal = calculateExerciseKcal(exercise.met, weightKg, DEFAULT_MINUTES);
    return t('exercise.sampleBurn', {
      kcal: formatNutrient('kcal', kcal),
      minutes: formatMinutes(DEFAULT_MINUTES),
      met,
    });
  }

  return (
    <View className="mx-5 flex-row items-center border-t border-hairline">
      <Touchable
        className="min-h-16 flex-1 justify-center py-2"
        onPress={() => navigation.navigate('LogExercise', { exerciseId: exercise.id })}
      >
        <Text variant="item">{exercise.name}</Text>
        <Text color="textMuted">{describeEffort()}</Text>
      </Touchable>
      {isCustom && (
        <IconButton
          icon="pencil-outline"
          label={t('exercise.custom.editNamed', { name: exercise.name })}
          onPress={() => navigation.navigate('CustomExercise', { id: exercise.id })}
        />
      )}
    </View>
  );
});
