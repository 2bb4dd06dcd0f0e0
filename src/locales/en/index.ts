import { about } from './about';
import { apiErrors } from './apiErrors';
import { chart } from './chart';
import { common } from './common';
import { dateRange } from './dateRange';
import { diary } from './diary';
import { food } from './food';
import { goals } from './goals';
import { measures } from './measures';
import { nutrients } from './nutrients';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { quickEntry } from './quickEntry';
import { settings } from './settings';
import { shell } from './shell';

export const en = {
  about,
  apiErrors,
  chart,
  common,
  dateRange,
  diary,
  food,
  goals,
  measures,
  nutrients,
  onboarding,
  premium,
  quickEntry,
  settings,
  shell,
} as const;
