import type { ReactNode } from 'react';

import type { DateFieldProps } from './DateField';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';

export function DateField({ value, range, onChange, ...frame }: DateFieldProps): ReactNode {
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        className={`${getFieldBoxClasses(frame.error)} w-full font-medium text-title text-text`}
        value={value}
        min={range.start}
        max={range.end}
        onChange={(event) => onChange(event.target.value)}
      />
    </FieldFrame>
  );
}
