import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { AppText, Avatar, Banner, Button, type ButtonProps } from '@/components/ui';
import { getFirstName } from '@/domain/userNames';
import { useChangeFriendship } from '@/hooks/friends/useChangeFriendship';
import { useSharingCounts } from '@/hooks/friends/useSharingCounts';
import type { InvitePreview } from '@/hooks/invites/useInvitePreview';
import { useInviteRedemption } from '@/hooks/invites/useInviteRedemption';
import { spacing } from '@/theme';

type InviteStatus = InvitePreview['status'];

/** The status that a refused redemption reveals, when it changed after the preview. */
function getRefusalStatus(error: unknown): InviteStatus | null {
  if (hasErrorCode(error, 'invite_used')) return 'used';
  return hasErrorCode(error, 'invite_expired') ? 'expired' : null;
}

function describeInvite(status: InviteStatus, name: string): { title: string; message: string } {
  return {
    valid: {
      title: `${name} invited you`,
      message: `Accept to become friends. ${name} will see only the places you choose to share, and your phone number if you’ve added one.`,
    },
    already_friends: {
      title: `You and ${name} are friends`,
      message: 'Your places stay private until you share them with each other.',
    },
    used: {
      title: 'This invite has already been used',
      message: `An invite works for one person. You can send ${name} a friend request instead.`,
    },
    expired: {
      title: 'This invite has expired',
      message: `An invite lasts 14 days. You can send ${name} a friend request instead.`,
    },
    own: {
      title: 'This is your own invite',
      message: 'Send it to a friend. You’ll become friends when they accept it.',
    },
  }[status];
}

interface InviteOutcomeProps {
  preview: InvitePreview;
  onClose: () => void;
}

/** Who sent an invite, its state, and the action that the state allows. */
export function InviteOutcome({ preview, onClose }: InviteOutcomeProps): ReactNode {
  const navigation = useNavigation();
  const changeFriendship = useChangeFriendship();
  const { ownPlaceCount } = useSharingCounts();
  const { redeemInvite, isRedeeming, error } = useInviteRedemption(preview.code, openFriends);
  const { inviter } = preview;
  const status = getRefusalStatus(error) ?? preview.status;
  const { title, message } = describeInvite(status, getFirstName(inviter));

  function openFriends(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
  }

  function openSharePlaces(): void {
    onClose();
    navigation.navigate('SharePlaces', { friendId: inviter.id });
  }

  function sendRequest(): void {
    changeFriendship({ type: 'request', user: inviter });
    openFriends();
  }

  function getAction(): ButtonProps | null {
    if (status === 'valid') {
      return { label: 'Accept invite', isLoading: isRedeeming, onPress: redeemInvite };
    }
    if (status === 'used' || status === 'expired') {
      return { label: 'Send friend request', icon: 'account-plus', onPress: sendRequest };
    }
    if (status === 'already_friends' && ownPlaceCount > 0) {
      return { label: 'Share places', icon: 'share-variant', onPress: openSharePlaces };
    }
    return null;
  }

  const action = getAction();
  return (
    <>
      <View style={styles.summary}>
        <Avatar user={inviter} size={80} style={styles.avatar} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {inviter.displayName} · @{inviter.username}
        </AppText>
        <AppText role="heading" aria-level={3} variant="headline" color="textHeading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {error && status === 'valid' && <Banner variant="error" message={getErrorMessage(error)} />}
      <Button {...(action ?? { label: 'Done', onPress: onClose })} />
      {action && <Button variant="text" size="small" label="Not now" onPress={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  avatar: { alignSelf: 'center' },
});
