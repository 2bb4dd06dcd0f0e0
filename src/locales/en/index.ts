import { about } from './about';
import { account } from './account';
import { addFood } from './addFood';
import { apiErrors } from './apiErrors';
import { backup } from './backup';
import { chart } from './chart';
import { common } from './common';
import { csv } from './csv';
import { customFood } from './customFood';
import { dataImport } from './dataImport';
import { dateRange } from './dateRange';
import { diary } from './diary';
import { exercise } from './exercise';
import { food } from './food';
import { foodDetail } from './foodDetail';
import { friends } from './friends';
import { goals } from './goals';
import { health } from './health';
import { healthImport } from './healthImport';
import { intake } from './intake';
import { lines } from './lines';
import { measures } from './measures';
import { nutrientGoals } from './nutrientGoals';
import { nutrients } from './nutrients';
import { onboarding } from './onboarding';
import { planner } from './planner';
import { premium } from './premium';
import { quickEntry } from './quickEntry';
import { recipes } from './recipes';
import { report } from './report';
import { scan } from './scan';
import { settings } from './settings';
import { shell } from './shell';
import { shopping } from './shopping';
import { swaps } from './swaps';
import { sync } from './sync';
import { trends } from './trends';
import { vitals } from './vitals';
import { yourData } from './yourData';

export const en = {
  about,
  account,
  addFood,
  apiErrors,
  backup,
  chart,
  common,
  csv,
  customFood,
  dataImport,
  dateRange,
  diary,
  exercise,
  food,
  foodDetail,
  friends,
  goals,
  health,
  healthImport,
  intake,
  lines,
  measures,
  nutrientGoals,
  nutrients,
  onboarding,
  planner,
  premium,
  quickEntry,
  recipes,
  report,
  scan,
  settings,
  shell,
  shopping,
  swaps,
  sync,
  trends,
  vitals,
  yourData,
} as const;
