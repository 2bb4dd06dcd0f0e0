import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/fields/FormFields';
import { TextField } from '@/components/fields/TextField';
import { CatalogStatus } from '@/components/food/CatalogStatus';
import { FormActions } from '@/components/FormActions';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { MAX_FOOD_NAME_LENGTH } from '@/domain/food/food';
import { SERVING_COUNT_RANGE, type Recipe, type RecipeData } from '@/domain/recipes/recipe';
import { createNumberField, createTextField } from '@/domain/text/fieldSchemas';
import { useRequirePremium } from '@/hooks/account/usePremium';
import { useWriteRecipe } from '@/hooks/planning/useRecipes';
import { useCloseDeletedFood, useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useLayout } from '@/hooks/ui/useLayout';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

import { IngredientsCard } from './IngredientsCard';
import { ServingSummary } from './ServingSummary';
import { TotalsCard } from './TotalsCard';
import { useIngredients } from './useIngredients';

const servingsField = createNumberField(SERVING_COUNT_RANGE);
const formSchema = z.object({
  name: createTextField(MAX_FOOD_NAME_LENGTH),
  servings: servingsField,
});

export function RecipeForm({ recipe }: { recipe: Recipe | null }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const writeRecipe = useWriteRecipe();
  const requirePremium = useRequirePremium();
  const closeScreen = useCloseScreen();
  const closeDeletedFood = useCloseDeletedFood();
  const ingredients = useIngredients(recipe?.lines);
  const { control, formState, handleSubmit, watch } = useSchemaForm(formSchema, {
    name: recipe?.name ?? '',
    servings: String(recipe?.servings ?? 1),
  });
  const { lines, text } = ingredients;
  const servingCount = servingsField.safeParse(watch('servings')).data;
  const hasUnreadText = text.trim() !== '';

  function writeAndClose(data: RecipeData | null, toastMessage: string): void {
    const close = data ? closeScreen : closeDeletedFood;
    requirePremium(async () => {
      if (await writeRecipe({ id: recipe?.id, data }, toastMessage)) close();
    });
  }

  const saveRecipe = handleSubmit(({ name, servings }) => {
    if (!ingredients.validateLines()) return;
    writeAndClose({ name, servings, lines }, t('recipes.saved', { name }));
  });
  const deleteRecipe =
    recipe && (() => writeAndClose(null, t('recipes.deleted', { name: recipe.name })));

  const footer = hasUnreadText ? (
    <Button
      label={t('recipes.ingredients.add')}
      isBusy={ingredients.isReading}
      onPress={ingredients.addTypedLines}
    />
  ) : (
    <>
      {servingCount !== undefined && <ServingSummary lines={lines} servingCount={servingCount} />}
      <FormActions onSave={saveRecipe} onDelete={deleteRecipe} />
    </>
  );

  const fields = (
    <>
      <View className={isCompact ? 'gap-4' : 'flex-row gap-3'}>
        <FormTextField
          control={control}
          name="name"
          className={isCompact ? '' : 'flex-1'}
          label={t('recipes.name')}
          placeholder={t('recipes.namePlaceholder')}
        />
        <FormTextField
          control={control}
          name="servings"
          numeric="decimal"
          className={isCompact ? '' : 'w-24'}
          label={t('recipes.servings')}
        />
      </View>
      {lines.length > 0 && <IngredientsCard lines={lines} actions={ingredients} />}
      <CatalogStatus />
      <TextField
        multiline
        autoCapitalize="none"
        label={t(
          lines.length > 0 ? 'recipes.ingredients.fieldForMore' : 'recipes.ingredients.field',
        )}
        placeholder={lines.length > 0 ? undefined : t('recipes.ingredients.placeholder')}
        hint={t('recipes.ingredients.hint')}
        error={ingredients.error}
        value={text}
        readOnly={ingredients.isReading}
        onChangeText={ingredients.setText}
      />
    </>
  );

  return (
    <Screen
      isWide
      title={t('recipes.builder')}
      hasUnsavedChanges={formState.isDirty || ingredients.isChanged || hasUnreadText}
      footer={footer}
    >
      <Columns
        primary={fields}
        secondary={<TotalsCard lines={lines} servingCount={servingCount} />}
      />
    </Screen>
  );
}
