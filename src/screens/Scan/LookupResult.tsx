import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatBarcode } from '@/domain/food/barcodes';
import type { Food } from '@/domain/food/food';
import { describeApiError } from '@/hooks/account/describeApiError';

interface LookupResultProps {
  barcode: string;
  lookup: UseQueryResult<Food | null>;
  onCreateFood(): void;
}

/** A lookup that is in progress, has found nothing or has failed. */
export function LookupResult({ barcode, lookup, onCreateFood }: LookupResultProps): ReactNode {
  const { t } = useTranslation();
  if (lookup.data) return null;

  const outcome = lookup.isError ? describeApiError(lookup.error) : t('scan.notFound');
  return (
    <Card className="mb-2">
      <View role="status" aria-live="polite" className="gap-0.5">
        <Text variant="title">{lookup.isFetching ? t('scan.lookingUp') : outcome}</Text>
        <Text color="textMuted">{t('scan.barcode', { digits: formatBarcode(barcode) })}</Text>
      </View>
      {!lookup.isFetching && (
        <View className="flex-row flex-wrap gap-2">
          <Button className="grow" label={t('customFood.create')} onPress={onCreateFood} />
          {lookup.isError && (
            <Button
              variant="secondary"
              label={t('common.retry')}
              onPress={() => lookup.refetch()}
            />
          )}
        </View>
      )}
    </Card>
  );
}
