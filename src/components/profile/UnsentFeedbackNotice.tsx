import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/ui';
import { usePreference } from '@/store';

/** At the start of a session, offers the feedback that an expired session could not send. */
export function UnsentFeedbackNotice(): null {
  const navigation = useNavigation();
  const [unsentFeedback] = usePreference('unsentFeedback');

  const offerFeedback = useEffectEvent(() => {
    if (!unsentFeedback) return;
    showToast({
      variant: 'error',
      message: 'Your feedback wasn’t sent',
      action: { label: 'Open', onPress: () => navigation.navigate('Feedback') },
    });
  });
  useEffect(() => offerFeedback(), []);

  return null;
}
