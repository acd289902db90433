import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRelationships } from '@/hooks/friends/useRelationships';
import { PlaceFiltersProvider } from '@/hooks/places/usePlaceFilters';
import { FocusScope } from '@/navigation/FocusScope';
import { RAIL_HEADER_HEIGHT, RailBackground } from '@/navigation/RailBackground';
import { TAB_ICON_SIZE, TabIcon, TabLabel } from '@/navigation/TabItem';
import type { TabParamList } from '@/navigation/types';
import { FriendsScreen } from '@/screens/FriendsScreen';
import { MapScreen } from '@/screens/MapScreen';
import { NearbyScreen } from '@/screens/NearbyScreen';
import { PlacesScreen } from '@/screens/PlacesScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { fonts, spacing, useIsWideLayout } from '@/theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

function useIncomingRequestCount(): number {
  return [...useRelationships().values()].filter(({ status }) => status === 'incoming').length;
}

/** A bottom tab bar on phones, and a side rail in the wide layout. */
export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const requestCount = useIncomingRequestCount();

  return (
    <PlaceFiltersProvider>
      <Tab.Navigator
        screenLayout={({ children }) => <FocusScope>{children}</FocusScope>}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarPosition: isWideLayout ? 'left' : 'bottom',
          tabBarVariant: isWideLayout ? 'material' : 'uikit',
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: isWideLayout ? styles.rail : { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarBackground: isWideLayout ? () => <RailBackground /> : undefined,
          tabBarActiveBackgroundColor: 'transparent',
          // Applies to the badge, whose height is fixed.
          tabBarAllowFontScaling: false,
          tabBarAccessibilityLabel: route.name,
          tabBarLabel: ({ focused }) => <TabLabel tabName={route.name} isFocused={focused} />,
          tabBarIconStyle: TAB_ICON_SIZE,
          tabBarIcon: ({ focused }) => <TabIcon tabName={route.name} isFocused={focused} />,
        })}
      >
        <Tab.Screen name="Places" component={PlacesScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Nearby" component={NearbyScreen} />
        <Tab.Screen
          name="Friends"
          component={FriendsScreen}
          options={
            requestCount > 0
              ? {
                  tabBarBadge: requestCount,
                  tabBarBadgeStyle: styles.badge,
                  tabBarAccessibilityLabel: `Friends, ${requestCount} waiting`,
                }
              : {}
          }
        />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </PlaceFiltersProvider>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: RAIL_HEADER_HEIGHT },
  badge: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11, end: spacing.xs },
});
