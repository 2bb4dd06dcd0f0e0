import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Friendship } from '@/domain/api/friends';
import { useFriendActions } from '@/hooks/account/useFriends';
import { useServerAction } from '@/hooks/account/useServerAction';

type RequestAction = 'accept' | 'decline' | 'withdraw';

function RequestRow({
  request,
  onAccepted,
}: {
  request: Friendship;
  onAccepted(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { respondToInvite, removeFriendship } = useFriendActions();
  const { id, friendUsername: username } = request;
  const isReceived = request.state === 'pending_in';
  const actions: RequestAction[] = isReceived ? ['decline', 'accept'] : ['withdraw'];

  const response = useServerAction(async (action: RequestAction) => {
    if (action === 'withdraw') return removeFriendship({ id });
    await respondToInvite({ id, accept: action === 'accept' });
    if (action === 'accept') onAccepted();
  });

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 border-t border-hairline pt-3">
      <View className="max-w-full grow">
        <Text variant="item">{username}</Text>
        <Text color="textMuted">
          {t(isReceived ? 'friends.requests.received' : 'friends.requests.sent')}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-1">
        {actions.map((action) => {
          const label = t(`friends.requests.${action}`);
          return (
            <Button
              key={action}
              variant={action === 'accept' ? 'tonal' : 'text'}
              label={label}
              accessibilityLabel={t('friends.requests.actionLabel', { action: label, username })}
              isDisabled={response.isRunning}
              onPress={() => response.run(action)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface RequestListProps {
  friendships: readonly Friendship[];
  onAccepted(): void;
}

export function RequestList({ friendships, onAccepted }: RequestListProps): ReactNode {
  const { t } = useTranslation();
  const requests = friendships.filter(({ state }) => state !== 'accepted');
  if (requests.length === 0) return null;
  return (
    <Card title={t('friends.requests.title')}>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} onAccepted={onAccepted} />
      ))}
    </Card>
  );
}
