import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { AppText, Button, Sheet } from '@/components/ui';
import { usePreference } from '@/store';

/** Opens Friends after a reset has claimed an address that someone else may have registered. */
export function FriendReviewPrompt(): ReactNode {
  const navigation = useNavigation();
  const [shouldReviewFriends, setShouldReviewFriends] = usePreference('shouldReviewFriends');
  const closeSheet = () => setShouldReviewFriends(false);

  useEffect(() => {
    if (shouldReviewFriends) navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
  }, [shouldReviewFriends, navigation]);

  return (
    <Sheet
      isOpen={shouldReviewFriends}
      onClose={closeSheet}
      title="Check your friends"
      icon="shield-account-outline"
      footer={<Button label="Review friends" onPress={closeSheet} />}
    >
      <AppText color="textSecondary">
        This email address hadn’t been confirmed, so someone else may have set up the account.
        Remove any friends or requests that you don’t recognise.
      </AppText>
    </Sheet>
  );
}
