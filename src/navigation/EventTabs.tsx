import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { colors, typography } from '../constants/theme';
import { PastEventsScreen, UpcomingEventsScreen } from '../screens/events/EventsScreen';

const Tabs = createBottomTabNavigator<{ Upcoming: undefined; Past: undefined }>();
const TAB_BAR_HEIGHT = 58;

export function EventTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Upcoming"
        component={UpcomingEventsScreen}
        options={{
          title: t('events.upcoming'),
          tabBarIcon: ({ color }) => <Icon name="calendar-days" size={23} color={color} />,
        }}
      />
      <Tabs.Screen
        name="Past"
        component={PastEventsScreen}
        options={{
          title: t('events.past'),
          tabBarIcon: ({ color }) => <Icon name="history" size={23} color={color} />,
        }}
      />
    </Tabs.Navigator>
  );
}
