import { common } from './common';
import { food } from './food';
import { goals } from './goals';
import { measures } from './measures';
import { nutrients } from './nutrients';
import { onboarding } from './onboarding';
import { quickEntry } from './quickEntry';
import { shell } from './shell';

export const en = {
  common,
  food,
  goals,
  measures,
  nutrients,
  onboarding,
  quickEntry,
  shell,
} as const;
