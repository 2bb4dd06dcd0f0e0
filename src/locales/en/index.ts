import { common } from './common';
import { food } from './food';
import { goals } from './goals';
import { nutrients } from './nutrients';
import { onboarding } from './onboarding';
import { quickEntry } from './quickEntry';
import { shell } from './shell';

export const en = {
  common,
  food,
  goals,
  nutrients,
  onboarding,
  quickEntry,
  shell,
} as const;
