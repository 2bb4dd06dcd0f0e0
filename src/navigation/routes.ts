import { AboutScreen } from '@/screens/About/AboutScreen';
import { AccountScreen } from '@/screens/Account/AccountScreen';
import { AddressSheet } from '@/screens/Account/AddressSheet';
import { ChangePasswordSheet } from '@/screens/Account/ChangePasswordSheet';
import { DeleteAccountSheet } from '@/screens/Account/DeleteAccountSheet';
import { AddFoodSheet } from '@/screens/AddFood/AddFoodSheet';
import { BackupScreen } from '@/screens/Backup/BackupScreen';
import { CalendarScreen } from '@/screens/Calendar/CalendarScreen';
import { ChartNutrientSheet } from '@/screens/Charts/ChartNutrientSheet';
import { ChartsScreen } from '@/screens/Charts/ChartsScreen';
import { CopyEntriesSheet } from '@/screens/CopyEntries/CopyEntriesSheet';
import { CustomFoodScreen } from '@/screens/CustomFood/CustomFoodScreen';
import { DayLogScreen } from '@/screens/DayLog/DayLogScreen';
import { DayNoteSheet } from '@/screens/DayNote/DayNoteSheet';
import { DayNutrientsSheet } from '@/screens/DayNutrients/DayNutrientsSheet';
import { DeleteDataScreen } from '@/screens/DeleteData/DeleteDataScreen';
import { EntryEditSheet } from '@/screens/EntryEdit/EntryEditSheet';
import { CustomExerciseSheet } from '@/screens/Exercise/CustomExerciseSheet';
import { ExerciseEntrySheet } from '@/screens/Exercise/ExerciseEntrySheet';
import { ExercisePickerSheet } from '@/screens/Exercise/ExercisePickerSheet';
import { LogExerciseSheet } from '@/screens/Exercise/LogExerciseSheet';
import { ExportScreen } from '@/screens/Export/ExportScreen';
import { FoodDetailSheet } from '@/screens/FoodDetail/FoodDetailSheet';
import { FriendsScreen } from '@/screens/Friends/FriendsScreen';
import { GoalsSheet } from '@/screens/Goals/GoalsSheet';
import { HealthScreen } from '@/screens/Health/HealthScreen';
import { HealthPrivacyScreen } from '@/screens/HealthPrivacy/HealthPrivacyScreen';
import { HealthTargetsScreen } from '@/screens/HealthTargets/HealthTargetsScreen';
import { LineEditSheet } from '@/screens/LineEdit/LineEditSheet';
import { ImportScreen } from '@/screens/Import/ImportScreen';
import { LipidPanelFormScreen } from '@/screens/LipidPanel/LipidPanelFormScreen';
import { LipidPanelSheet } from '@/screens/LipidPanel/LipidPanelSheet';
import { AddToPlanSheet } from '@/screens/MealPlanner/AddToPlanSheet';
import { CopyPlanSheet } from '@/screens/MealPlanner/CopyPlanSheet';
import { MealPlannerScreen } from '@/screens/MealPlanner/MealPlannerScreen';
import { PlanItemSheet } from '@/screens/MealPlanner/PlanItemSheet';
import { MedicineFormScreen } from '@/screens/Medicine/MedicineFormScreen';
import { MoreScreen } from '@/screens/More/MoreScreen';
import { NutrientGoalSheet } from '@/screens/NutrientGoals/NutrientGoalSheet';
import { NutrientGoalsScreen } from '@/screens/NutrientGoals/NutrientGoalsScreen';
import { PanelComparisonScreen } from '@/screens/PanelComparison/PanelComparisonScreen';
import { ProfileSheet } from '@/screens/Profile/ProfileSheet';
import { QuickEntrySheet } from '@/screens/QuickEntry/QuickEntrySheet';
import { RecipeBuilderScreen } from '@/screens/RecipeBuilder/RecipeBuilderScreen';
import { RecipesScreen } from '@/screens/Recipes/RecipesScreen';
import { RestoreScreen } from '@/screens/Restore/RestoreScreen';
import { ScanScreen } from '@/screens/Scan/ScanScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { ShoppingListScreen } from '@/screens/ShoppingList/ShoppingListScreen';
import { ShoppingRangeSheet } from '@/screens/ShoppingList/ShoppingRangeSheet';
import { RegisterScreen, SignInScreen } from '@/screens/SignIn/SignInScreen';
import { ReportScreen } from '@/screens/Report/ReportScreen';
import { UpgradeSheet } from '@/screens/Upgrade/UpgradeSheet';
import { VitalReadingSheet } from '@/screens/Vital/VitalReadingSheet';
import { VitalScreen } from '@/screens/Vital/VitalScreen';
import { VitalsScreen } from '@/screens/Vital/VitalsScreen';
import { VitalTargetSheet } from '@/screens/Vital/VitalTargetSheet';
import { WeighInSheet } from '@/screens/WeighIn/WeighInSheet';
import { WeighInsScreen } from '@/screens/WeighIn/WeighInsScreen';

// `linking` is the route's path on the web. Its parameter types come from the component's props.

export const TABS = {
  DayLog: { screen: DayLogScreen, linking: '' },
  Charts: { screen: ChartsScreen, linking: 'charts' },
  Health: { screen: HealthScreen, linking: 'health' },
  More: { screen: MoreScreen, linking: 'more' },
};

export const SCREENS = {
  CustomFood: { screen: CustomFoodScreen, linking: 'custom-food' },
  Scan: { screen: ScanScreen, linking: 'scan' },
  Calendar: { screen: CalendarScreen, linking: 'calendar' },
  NutrientGoals: { screen: NutrientGoalsScreen, linking: 'nutrient-goals' },
  Recipes: { screen: RecipesScreen, linking: 'recipes' },
  RecipeBuilder: { screen: RecipeBuilderScreen, linking: 'recipe-builder' },
  MealPlanner: { screen: MealPlannerScreen, linking: 'planner' },
  ShoppingList: { screen: ShoppingListScreen, linking: 'shopping-list' },
  Report: { screen: ReportScreen, linking: 'report' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Export: { screen: ExportScreen, linking: 'export' },
  Import: { screen: ImportScreen, linking: 'import' },
  Backup: { screen: BackupScreen, linking: 'backup' },
  Restore: { screen: RestoreScreen, linking: 'restore' },
  DeleteData: { screen: DeleteDataScreen, linking: 'delete-data' },
  About: { screen: AboutScreen, linking: 'about' },
  LipidPanelForm: { screen: LipidPanelFormScreen, linking: 'lipid-panel' },
  MedicineForm: { screen: MedicineFormScreen, linking: 'medicine' },
  PanelComparison: { screen: PanelComparisonScreen, linking: 'between-panels' },
  WeighIns: { screen: WeighInsScreen, linking: 'weigh-ins' },
  Friends: { screen: FriendsScreen, linking: 'friends' },
  Account: { screen: AccountScreen, linking: 'account' },
  Register: { screen: RegisterScreen, linking: 'register' },
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  HealthPrivacy: { screen: HealthPrivacyScreen, linking: 'health-privacy' },
  HealthTargets: { screen: HealthTargetsScreen, linking: 'health-targets' },
  Vitals: { screen: VitalsScreen, linking: 'vitals' },
  Vital: { screen: VitalScreen, linking: 'vitals/:vital' },
};

export const SHEETS = {
  AddFood: { screen: AddFoodSheet, linking: 'add-food' },
  FoodDetail: { screen: FoodDetailSheet, linking: 'food/:foodId' },
  LineEdit: { screen: LineEditSheet, linking: 'edit-line' },
  ChartNutrient: { screen: ChartNutrientSheet, linking: 'charts/nutrient' },
  CopyEntries: { screen: CopyEntriesSheet, linking: 'copy' },
  DayNote: { screen: DayNoteSheet, linking: 'note' },
  DayNutrients: { screen: DayNutrientsSheet, linking: 'nutrients' },
  EntryEdit: { screen: EntryEditSheet, linking: 'entry/:id' },
  Goals: { screen: GoalsSheet, linking: 'settings/goals' },
  NutrientGoal: { screen: NutrientGoalSheet, linking: 'nutrient-goals/:nutrientKey' },
  Profile: { screen: ProfileSheet, linking: 'settings/profile' },
  QuickEntry: { screen: QuickEntrySheet, linking: 'quick-entry' },
  AddToPlan: { screen: AddToPlanSheet, linking: 'planner/add' },
  CopyPlan: { screen: CopyPlanSheet, linking: 'planner/copy' },
  PlanItem: { screen: PlanItemSheet, linking: 'planner/item/:id' },
  ShoppingRange: { screen: ShoppingRangeSheet, linking: 'shopping-list/days' },
  Upgrade: { screen: UpgradeSheet, linking: 'premium' },
  LipidPanel: { screen: LipidPanelSheet, linking: 'lipid-panels/:id' },
  WeighIn: { screen: WeighInSheet, linking: 'weigh-in' },
  CustomExercise: { screen: CustomExerciseSheet, linking: 'custom-exercise' },
  ExerciseEntry: { screen: ExerciseEntrySheet, linking: 'exercise-entry/:id' },
  ExercisePicker: { screen: ExercisePickerSheet, linking: 'add-exercise' },
  LogExercise: { screen: LogExerciseSheet, linking: 'exercise/:exerciseId' },
  Address: { screen: AddressSheet, linking: 'account/address/:channel' },
  ChangePassword: { screen: ChangePasswordSheet, linking: 'account/password' },
  DeleteAccount: { screen: DeleteAccountSheet, linking: 'account/delete' },
  VitalReading: { screen: VitalReadingSheet, linking: 'vitals/:vital/reading' },
  VitalTarget: { screen: VitalTargetSheet, linking: 'vitals/:vital/target' },
};
