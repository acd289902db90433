import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '@/api/types';
import { Button, ButtonRow, Card } from '@/components/ui';
import type { Relationship } from '@/domain/relationships';
import { useChangeFriendship } from '@/hooks/friends/useChangeFriendship';
import { spacing } from '@/theme';

import { UserSummary } from './UserSummary';

interface RequestCardProps {
  user: PublicUser;
  /** A pending request in either direction, or undefined when there is none. */
  request: Relationship | undefined;
}

function RequestActions({ user, request }: RequestCardProps) {
  const changeFriendship = useChangeFriendship();

  function changeRequest(type: 'accept' | 'decline' | 'cancel'): void {
    if (request?.friendshipId) changeFriendship({ type, user, friendshipId: request.friendshipId });
  }

  if (!request) {
    return (
      <Button
        size="small"
        icon="account-plus"
        label="Add"
        aria-label={`Add ${user.displayName}`}
        onPress={() => changeFriendship({ type: 'request', user })}
      />
    );
  }
  if (request.status === 'sent') {
    return (
      <Button
        variant="secondary"
        size="small"
        label="Cancel"
        aria-label={`Cancel request to ${user.displayName}`}
        isDisabled={request.friendshipId === null}
        onPress={() => changeRequest('cancel')}
      />
    );
  }
  return (
    <View style={styles.answers}>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label="Decline"
          aria-label={`Decline ${user.displayName}`}
          onPress={() => changeRequest('decline')}
        />
        <Button
          size="small"
          label="Accept"
          aria-label={`Accept ${user.displayName}`}
          onPress={() => changeRequest('accept')}
        />
      </ButtonRow>
    </View>
  );
}

/** A user who is not a friend, with the buttons to send, cancel or answer a request. */
export function RequestCard({ user, request }: RequestCardProps): ReactNode {
  return (
    <Card contentStyle={styles.content}>
      <UserSummary user={user} detail={request?.status === 'sent' ? 'Request sent' : undefined} />
      <RequestActions user={user} request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
  },
  answers: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
