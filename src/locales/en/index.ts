import { about } from './about';
import { addFood } from './addFood';
import { apiErrors } from './apiErrors';
import { chart } from './chart';
import { common } from './common';
import { customFood } from './customFood';
import { dateRange } from './dateRange';
import { diary } from './diary';
import { exercise } from './exercise';
import { food } from './food';
import { foodDetail } from './foodDetail';
import { goals } from './goals';
import { health } from './health';
import { intake } from './intake';
import { measures } from './measures';
import { nutrientGoals } from './nutrientGoals';
import { nutrients } from './nutrients';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { quickEntry } from './quickEntry';
import { scan } from './scan';
import { settings } from './settings';
import { shell } from './shell';
import { trends } from './trends';

export const en = {
  about,
  addFood,
  apiErrors,
  chart,
  common,
  customFood,
  dateRange,
  diary,
  exercise,
  food,
  foodDetail,
  goals,
  health,
  intake,
  measures,
  nutrientGoals,
  nutrients,
  onboarding,
  premium,
  quickEntry,
  scan,
  settings,
  shell,
  trends,
} as const;
