import { createRecipeChanges } from '@/db/recipes';
import { addDays } from '@/domain/days';

import { createFood, createFoodEntry, EGG } from './foods';
import {
  createChanges,
  createExerciseEntry,
  createMedicine,
  createPanel,
  createVitalReading,
  createWeighIn,
} from './healthRecords';
import { createShoppingRangeRecord } from './plans';
import { createRecipe } from './recipes';

/** A path for each route in `routes.ts`. Ids refer to `createRouteRecords`. */
export const ROUTE_PATHS = {
  DayLog: '',
  Charts: 'charts',
  Health: 'health',
  More: 'more',

  About: 'about',
  Account: 'account',
  Backup: 'backup',
  Calendar: 'calendar',
  CustomFood: 'custom-food',
  DeleteData: 'delete-data',
  Export: 'export',
  Friends: 'friends',
  HealthPrivacy: 'health-privacy',
  HealthTargets: 'health-targets',
  Import: 'import',
  LipidPanelForm: 'lipid-panel?id=lipidResults-0',
  MealPlanner: 'planner',
  MedicineForm: 'medicine?id=medicines-0',
  NutrientGoals: 'nutrient-goals',
  PanelComparison: 'between-panels',
  RecipeBuilder: 'recipe-builder?id=recipe',
  Recipes: 'recipes',
  Register: 'register',
  Report: 'report',
  Restore: 'restore',
  Scan: 'scan',
  Settings: 'settings',
  ShoppingList: 'shopping-list',
  SignIn: 'sign-in',
  Vital: 'vitals/bloodPressure',
  Vitals: 'vitals',
  WeighIns: 'weigh-ins',

  AddFood: 'add-food',
  Address: 'account/address/email',
  AddToPlan: 'planner/add',
  ChangePassword: 'account/password',
  ChartNutrient: 'charts/nutrient',
  CopyEntries: 'copy',
  CopyPlan: 'planner/copy',
  CustomExercise: 'custom-exercise',
  DayNote: 'note',
  DayNutrients: 'nutrients',
  DeleteAccount: 'account/delete',
  EntryEdit: 'entry/logEntries-0',
  ExerciseEntry: 'exercise-entry/exerciseEntries-0',
  ExercisePicker: 'add-exercise',
  FoodDetail: `food/${EGG.id}`,
  Goals: 'settings/goals',
  LipidPanel: 'lipid-panels/lipidResults-0',
  LogExercise: 'exercise/compendium:17200',
  NutrientGoal: 'nutrient-goals/fiberG',
  PlanItem: 'planner/item/planItems-0',
  Profile: 'settings/profile',
  QuickEntry: 'quick-entry',
  ShoppingRange: 'shopping-list/days',
  Upgrade: 'premium',
  VitalReading: 'vitals/bloodPressure/reading',
  VitalTarget: 'vitals/bloodPressure/target',
  WeighIn: 'weigh-in',
};

/** Routes whose subject is held in memory, so that no path opens them. */
export const UNLINKED_ROUTE_NAMES = ['LineEdit'];

/** Routes that are meant for a user without an account. */
export const GUEST_ROUTE_NAMES = ['Register', 'SignIn', 'Upgrade'];

export const PREMIUM_ROUTE_NAMES = Object.keys(ROUTE_PATHS).filter(
  (name) => !GUEST_ROUTE_NAMES.includes(name),
);

const LONG_NAME_FOOD = createFood({
  name: 'Wholegrain sourdough sandwich with chargrilled chicken, avocado and reduced-fat mayonnaise',
  brand: 'Northumberland Delicatessen and Bakery',
  nutrients: { kcal: 1234, cholesterolMg: 148, fatG: 12.5 },
});

/** Returns the changes that give every route something to show, with long names. */
export function createRouteRecords(date) {
  const entry = createFoodEntry({ date, food: LONG_NAME_FOOD });
  const lipids = { totalMgDl: 200, ldlMgDl: 130, hdlMgDl: 45, trigMgDl: 125 };
  return [
    ...createChanges({
      logEntries: [entry],
      planItems: [entry],
      lipidResults: [-300, -200].map((offset) =>
        createPanel({ ...lipids, date: addDays(date, offset) }),
      ),
      medicines: [createMedicine({ name: 'Ezetimibe and simvastatin, film-coated tablets' })],
      exerciseEntries: [createExerciseEntry({ date })],
      weightEntries: [createWeighIn({ date })],
      vitalReadings: [createVitalReading('bloodPressure', 128, 'mmHg', { date, diastolic: 82 })],
    }),
    ...createRecipeChanges(
      'recipe',
      createRecipe({ name: 'Sunday omelette with spinach, mushrooms and slow-roasted tomatoes' }),
    ),
    createShoppingRangeRecord(date),
  ];
}
