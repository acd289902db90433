import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { parseJson } from '@/domain/json';
import type { RootStackParamList } from '@/navigation/types';

const PLACE_PATH = 'places/:placeId';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Places: 'places',
          Map: 'map',
          Nearby: 'nearby',
          Friends: 'friends',
          Profile: 'profile',
        },
      },
      AddPlace: {
        path: 'places/new',
        parse: { providerPlace: parseJson },
        stringify: { providerPlace: (providerPlace) => JSON.stringify(providerPlace) },
      },
      PlaceDetail: PLACE_PATH,
      EditPlace: `${PLACE_PATH}/edit`,
      Directions: `${PLACE_PATH}/directions`,
      Inbox: 'inbox',
      FriendProfile: 'friends/:userId',
      SharePlaces: 'friends/:friendId/share',
      EditProfile: 'profile/edit',
      ConfirmEmail: 'profile/email',
      NotificationSettings: 'profile/notifications',
      Feedback: 'profile/feedback',
      About: 'profile/about',
    },
  },
};
