import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignedInOverlays } from '@/navigation/SignedInOverlays';
import { TabNavigator } from '@/navigation/TabNavigator';
import type { RootStackParamList } from '@/navigation/types';
import { AboutScreen } from '@/screens/AboutScreen';
import { AddPlaceScreen } from '@/screens/AddPlaceScreen';
import { ConfirmEmailScreen } from '@/screens/ConfirmEmailScreen';
import { DirectionsScreen } from '@/screens/DirectionsScreen';
import { EditPlaceScreen } from '@/screens/EditPlaceScreen';
import { EditProfileScreen } from '@/screens/EditProfileScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen';
import { FriendProfileScreen } from '@/screens/FriendProfileScreen';
import { InboxScreen } from '@/screens/InboxScreen';
import { NotificationSettingsScreen } from '@/screens/NotificationSettingsScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PlaceDetailScreen } from '@/screens/PlaceDetailScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SharePlacesScreen } from '@/screens/SharePlacesScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { SignUpScreen } from '@/screens/SignUpScreen';
import { usePreference, useSession } from '@/store';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back, which competes with panning a map. */
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function useAccountStage(): 'signedOut' | 'onboarding' | 'ready' {
  const session = useSession();
  const [onboardingStep] = usePreference('onboardingStep');
  if (session.status !== 'signedIn') return 'signedOut';
  return session.me.displayName === null || onboardingStep === 'location' ? 'onboarding' : 'ready';
}

export function RootNavigator(): ReactElement {
  const stage = useAccountStage();
  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // A link that was opened while signed out is followed after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {stage === 'signedOut' && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
            <Stack.Screen
              name="SignUp"
              component={SignUpScreen}
              options={{ title: 'Create an account' }}
            />
            <Stack.Screen
              name="ForgotPassword"
              component={ForgotPasswordScreen}
              options={{ title: 'Forgot password' }}
            />
            <Stack.Screen
              name="ResetPassword"
              component={ResetPasswordScreen}
              options={{ title: 'Reset password' }}
            />
          </Stack.Group>
        )}
        {stage === 'onboarding' && (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ title: 'Welcome' }}
          />
        )}
        {stage === 'ready' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="PlaceDetail"
              component={PlaceDetailScreen}
              options={{ title: 'Place' }}
            />
            <Stack.Screen
              name="AddPlace"
              component={AddPlaceScreen}
              options={{ ...MAP_SCREEN_OPTIONS, title: 'Add place' }}
            />
            <Stack.Screen
              name="EditPlace"
              component={EditPlaceScreen}
              options={{ ...MAP_SCREEN_OPTIONS, title: 'Edit place' }}
            />
            <Stack.Screen
              name="Directions"
              component={DirectionsScreen}
              options={MAP_SCREEN_OPTIONS}
            />
            <Stack.Screen name="Inbox" component={InboxScreen} />
            <Stack.Screen
              name="FriendProfile"
              component={FriendProfileScreen}
              options={{ title: 'Friend' }}
            />
            <Stack.Screen
              name="SharePlaces"
              component={SharePlacesScreen}
              options={{ title: 'Share places' }}
            />
            <Stack.Screen
              name="EditProfile"
              component={EditProfileScreen}
              options={{ title: 'Edit profile' }}
            />
            <Stack.Screen
              name="ConfirmEmail"
              component={ConfirmEmailScreen}
              options={{ title: 'Confirm email' }}
            />
            <Stack.Screen
              name="NotificationSettings"
              component={NotificationSettingsScreen}
              options={{ title: 'Notifications' }}
            />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {stage === 'ready' && <SignedInOverlays />}
    </>
  );
}
