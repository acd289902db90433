import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProviderPlace } from '@/api/types';

export type TabParamList = {
  Places: undefined;
  Map: undefined;
  Nearby: undefined;
  Friends: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlaceDetail: { placeId: string };
  AddPlace: { providerPlace?: ProviderPlace } | undefined;
  EditPlace: { placeId: string };
  Directions: { placeId: string };
  Inbox: undefined;
  FriendProfile: { userId: string };
  SharePlaces: { friendId: string };
  EditProfile: undefined;
  ConfirmEmail: undefined;
  NotificationSettings: undefined;
  Feedback: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation reads this declaration to type `useNavigation` and `Link`.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
