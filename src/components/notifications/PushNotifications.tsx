import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { parsePushData } from '@/domain/pushData';
import { usePushTokenRegistration } from '@/hooks/notifications/usePushTokenRegistration';
import { useServices } from '@/services/ServicesProvider';

/** Registers the device for push, and opens the subject of a tapped notification. */
export function PushNotifications(): null {
  const navigation = useNavigation();
  const { notifications } = useServices();
  usePushTokenRegistration();

  const openSubject = useEffectEvent((data: unknown) => {
    const push = parsePushData(data);
    if (!push) return;
    if (push.type === 'friend_request') {
      navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
    } else {
      navigation.navigate('PlaceDetail', { placeId: push.placeId });
    }
  });

  useEffect(() => notifications?.subscribeToTaps((data) => openSubject(data)), [notifications]);

  return null;
}
