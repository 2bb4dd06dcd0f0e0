import { LIPID_UNITS } from '@/domain/health/lipidResult';
import { WEIGHT_UNITS } from '@/domain/health/weightEntry';
import { formatDay } from '@/locales/formatDay';
import { getHealthUnitName } from '@/locales/formatHealth';
import { i18n } from '@/locales/i18n';

import { parseDateText } from './dateText';
import { parseAmbiguousNumber } from './numberText';

/** What a file may leave open, and the possible answers. */
export const QUESTION_CHOICES = {
  dateOrder: ['dayFirst', 'monthFirst'],
  decimalMark: ['point', 'comma'],
  lipidUnit: LIPID_UNITS,
  weightUnit: WEIGHT_UNITS,
} as const;

export type QuestionId = keyof typeof QUESTION_CHOICES;
export type Answer<Id extends QuestionId = QuestionId> = (typeof QUESTION_CHOICES)[Id][number];
export type Answers = { [Id in QuestionId]?: Answer<Id> };

export interface Question {
  id: QuestionId;
  /** The first cell that depends on the answer. */
  example: string;
}

/** Records that the file needs an answer to `id`, and returns the answer or a placeholder. */
export type AskQuestion = <Id extends QuestionId>(id: Id, example: string) => Answer<Id>;

export function formatQuestion({ id, example }: Question): string {
  return i18n.t(`dataImport.questions.${id}`, { example });
}

function formatAnswer(answer: Answer, example: string): string {
  switch (answer) {
    case 'dayFirst':
    case 'monthFirst':
      return formatDay(parseDateText(example)[answer] ?? example);
    case 'point':
    case 'comma':
      return String(parseAmbiguousNumber(example, answer));
    default:
      return getHealthUnitName(answer);
  }
}

export function listAnswerChoices({ id, example }: Question): { value: Answer; label: string }[] {
  return QUESTION_CHOICES[id].map((value) => ({ value, label: formatAnswer(value, example) }));
}
