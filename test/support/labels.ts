import { labelSchema } from '@/domain/label/label';
import { createEmptyLabelText } from '@/domain/label/labelText';

export function createLabelText(format, fields) {
  return { ...createEmptyLabelText(format), name: 'Test food', ...fields };
}

export function parseLabel(format, fields) {
  return labelSchema.parse(createLabelText(format, fields));
}
