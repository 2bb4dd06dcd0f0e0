import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { usernameField } from '@/components/account/credentialFields';
import { UsernameInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Card } from '@/components/Card';
import { useFriendActions } from '@/hooks/account/useFriends';
import { useServerForm } from '@/hooks/account/useServerForm';
import { showToast } from '@/hooks/ui/useToast';

const schema = z.object({ username: usernameField });

interface InviteCardProps {
  ownUsername: string;
  onInvited(): void;
}

export function InviteCard({ ownUsername, onInvited }: InviteCardProps): ReactNode {
  const { t } = useTranslation();
  const { inviteFriend } = useFriendActions();
  const form = useServerForm({
    schema,
    defaultValues: { username: '' },
    async onSubmit({ username }): Promise<void> {
      const { state } = await inviteFriend({ username });
      const key = state === 'accepted' ? 'friends.requests.accepted' : 'friends.invite.sent';
      showToast({ message: t(key, { username }) });
      form.resetField('username');
      Keyboard.dismiss();
      onInvited();
    },
    fieldErrors: {
      notFound: { name: 'username', message: t('friends.invite.notFound') },
      cannotInviteSelf: { name: 'username' },
    },
  });
  return (
    <Card title={t('friends.invite.title')}>
      <UsernameInput
        control={form.control}
        name="username"
        label={t('friends.invite.label')}
        hint={t('friends.invite.hint', { username: ownUsername })}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('friends.invite.submit')} form={form} />
    </Card>
  );
}
