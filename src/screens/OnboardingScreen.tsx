import type { ReactNode } from 'react';

import { LocationStep } from '@/components/onboarding/LocationStep';
import { ProfileStep } from '@/components/onboarding/ProfileStep';
import { useMe } from '@/store';

export function OnboardingScreen(): ReactNode {
  return useMe().displayName === null ? <ProfileStep /> : <LocationStep />;
}
