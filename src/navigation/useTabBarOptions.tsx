import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, Icon, useColors, type IconName } from '../design';

const TAB_BAR_HEIGHT = 58;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      elevation: 0,
    },
  };
}

export function createTabOptions(
  label: string,
  icon: IconName,
  selectedIcon: IconName
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={24}
        color={focused ? 'accent' : 'textMuted'}
      />
    ),
  };
}
