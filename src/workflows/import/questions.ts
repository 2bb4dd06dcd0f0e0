import { LIPID_UNITS } from '@/domain/health/lipidResult';
import { WEIGHT_UNITS } from '@/domain/health/weightEntry';
import { formatDay } from '@/locales/formatDay';
import { getHealthUnitName } from '@/locales/formatHealth';
import { i18n } from '@/locales/i18n';

import { DATE_ORDERS, parseDateText } from './dateText';
import { parseAmbiguousNumber } from './numberText';

/** What a file may leave open, and the possible answers. */
export const QUESTION_CHOICES = {
  dateOrder: DATE_ORDERS,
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

interface AnswerChoice {
  value: Answer;
  label: string;
}

/** Records that the file needs an answer to `id`, and returns the answer or a placeholder. */
export type AskQuestion = <Id extends QuestionId>(id: Id, example: string) => Answer<Id>;

export function formatQuestion({ id, example }: Question): string {
  return i18n.t(`dataImport.questions.${id}`, { example });
}

/** Two orders can agree on `example`, as on 03-03-04, so each label also names its order. */
function listDateChoices(example: string): AnswerChoice[] {
  const readings = parseDateText(example);
  return DATE_ORDERS.flatMap((value) => {
    const day = readings[value];
    if (!day) return [];
    return { value, label: i18n.t(`dataImport.dateOrders.${value}`, { date: formatDay(day) }) };
  });
}

export function listAnswerChoices({ id, example }: Question): AnswerChoice[] {
  switch (id) {
    case 'dateOrder':
      return listDateChoices(example);
    case 'decimalMark':
      return QUESTION_CHOICES[id].map((value) => ({
        value,
        label: String(parseAmbiguousNumber(example, value)),
      }));
    default:
      return QUESTION_CHOICES[id].map((value) => ({ value, label: getHealthUnitName(value) }));
  }
}
