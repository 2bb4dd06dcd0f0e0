import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { MAX_OWN_ITEM_LENGTH } from '@/domain/planning/shoppingItem';
import { useAddOwnShoppingItem } from '@/hooks/planning/useShoppingList';

export function OwnItemField(): ReactNode {
  const { t } = useTranslation();
  const addOwnItem = useAddOwnShoppingItem();
  const [text, setText] = useState('');
  const name = text.trim();

  async function submitItem(): Promise<void> {
    if (name === '') return;
    // Cleared before the write, so that the next item can be typed at once.
    setText('');
    if (!(await addOwnItem(name, t('shopping.own.added', { name })))) setText(name);
  }

  return (
    <TextField
      label={t('shopping.own.label')}
      value={text}
      maxLength={MAX_OWN_ITEM_LENGTH}
      enterKeyHint="enter"
      submitBehavior="submit"
      // react-native-web does not implement `submitBehavior`.
      blurOnSubmit={false}
      onChangeText={setText}
      onSubmitEditing={submitItem}
      trailing={
        <IconButton
          icon="plus"
          label={t('shopping.own.add')}
          isDisabled={name === ''}
          onPress={submitItem}
        />
      }
    />
  );
}
