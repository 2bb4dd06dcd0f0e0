import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  errorMessage?: string;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryView<Data>({
  query,
  errorMessage,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState icon="alert-circle-outline" title={errorMessage ?? t('common.loadFailed')}>
        <Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}
