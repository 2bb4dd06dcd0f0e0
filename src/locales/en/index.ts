import { apiErrors } from './apiErrors';
import { common } from './common';
import { food } from './food';
import { goals } from './goals';
import { measures } from './measures';
import { nutrients } from './nutrients';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { quickEntry } from './quickEntry';
import { shell } from './shell';

export const en = {
  apiErrors,
  common,
  food,
  goals,
  measures,
  nutrients,
  onboarding,
  premium,
  quickEntry,
  shell,
} as const;
