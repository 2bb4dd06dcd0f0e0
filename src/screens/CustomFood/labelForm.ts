import type { Control } from 'react-hook-form';

import { labelSchema, type Label, type LabelText } from '@/domain/label/label';
import { findLabelIssues } from '@/domain/label/labelIssues';
import { formatLabelIssue } from '@/locales/formatLabel';

export type LabelControl = Control<LabelText, unknown, Label>;

/** A transform, unlike a refinement, runs only once every field has parsed. */
export const labelFormSchema = labelSchema.transform((label, context) => {
  for (const issue of findLabelIssues(label)) {
    context.addIssue({ code: 'custom', path: [issue.field], message: formatLabelIssue(issue) });
  }
  return label;
});
