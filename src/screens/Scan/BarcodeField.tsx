import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { parseTypedBarcode } from '@/domain/food/barcodes';

export function BarcodeField({ onSubmit }: { onSubmit(barcodes: string[]): void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitText(): void {
    const barcodes = parseTypedBarcode(text);
    if (barcodes.length === 0) {
      setRejectedText(text);
      return;
    }
    Keyboard.dismiss();
    onSubmit(barcodes);
  }

  return (
    <TextField
      label={t('scan.digits')}
      placeholder={t('scan.digitsPlaceholder')}
      error={text === rejectedText ? t('customFood.issues.invalidBarcode') : undefined}
      inputMode="numeric"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitText}
      trailing={<Button variant="text" label={t('scan.lookUp')} onPress={submitText} />}
    />
  );
}
