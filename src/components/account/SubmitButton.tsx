import type { ReactNode } from 'react';

import type { Submission } from '@/hooks/account/useServerForm';

import { Button } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps {
  label: string;
  form: Submission;
  isDestructive?: boolean;
}

/** The main button of a `useServerForm` form, beneath any error that belongs to no field. */
export function SubmitButton({ label, form, isDestructive }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.errorMessage ? <Notice isError message={form.errorMessage} /> : null}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={label}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
