import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button, Card, ListRow } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';
import { useServices } from '@/services/ServicesProvider';
import { useActions } from '@/store';
import { spacing } from '@/theme';

import { StepIndicator } from './StepIndicator';

export function LocationStep(): ReactNode {
  const { location } = useServices();
  const { refreshPosition } = useLocation();
  const { setPreference } = useActions();
  const [isPrompting, setIsPrompting] = useState(false);
  const finishOnboarding = () => setPreference('onboardingStep', 'done');

  // Any answer finishes onboarding, which does not wait for the first position.
  async function requestPermission(): Promise<void> {
    setIsPrompting(true);
    await Promise.allSettled([location.requestPermission()]);
    void refreshPosition();
    finishOnboarding();
  }

  return (
    <AuthScreen title="See what’s nearby" subtitle="Pinfolk works best with your location.">
      <StepIndicator stepNumber={2} />
      <Card style={styles.card} contentStyle={styles.cardContent}>
        <ListRow
          icon="heart-outline"
          title="Friends’ picks nearby"
          subtitle="With distances and directions"
        />
        <ListRow
          icon="map-marker-plus-outline"
          title="Save a place on the spot"
          subtitle="The pin lands where you stand"
        />
        <ListRow
          icon="shield-lock-outline"
          title="Never tracked"
          subtitle="Your position isn’t stored or shared"
        />
      </Card>
      {Platform.OS === 'ios' ? (
        // Apple's guidelines allow only one neutral button before the system's prompt.
        <Button label="Continue" isLoading={isPrompting} onPress={requestPermission} />
      ) : (
        <>
          <Button
            icon="crosshairs-gps"
            label="Allow location"
            isLoading={isPrompting}
            onPress={requestPermission}
          />
          <Button variant="text" label="Not now" onPress={finishOnboarding} />
        </>
      )}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  cardContent: { paddingVertical: spacing.sm },
});
