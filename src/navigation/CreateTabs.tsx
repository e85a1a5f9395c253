import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../design';
import { CreateImageScreen } from '../screens/CreateImageScreen';
import { CreateMusicScreen } from '../screens/CreateMusicScreen';
import { CreateVideoScreen } from '../screens/CreateVideoScreen';
import { UpscaleScreen } from '../screens/UpscaleScreen';
import { useIsPremium } from '../state';
import type { CreateTabParams } from './createRoutes';
import type { RootScreenProps } from './routes';
import { createTabOptions, useTabBarOptions } from './useTabBarOptions';

const Tabs = createBottomTabNavigator<CreateTabParams>();

function createLockedTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: `${label}, Premium`,
    tabBarIcon: () => (
      <View>
        <Icon name={icon} size={24} color="textMuted" />
        <View style={styles.lock}>
          <Icon name="lock" size={12} color="premium" />
        </View>
      </View>
    ),
  };
}

export function CreateTabs({ navigation }: RootScreenProps<'Create'>): ReactElement {
  const isPremium = useIsPremium();
  const createPremiumTabOptions = isPremium ? createTabOptions : createLockedTabOptions;
  const premiumListeners = {
    tabPress(event: { preventDefault(): void }) {
      if (isPremium) return;
      event.preventDefault();
      navigation.navigate('Premium');
    },
  };
  return (
    <Tabs.Navigator backBehavior="none" screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Image"
        component={CreateImageScreen}
        options={createTabOptions('Image', 'image-outline', 'image')}
      />
      <Tabs.Screen
        name="Video"
        component={CreateVideoScreen}
        listeners={premiumListeners}
        options={createPremiumTabOptions('Video', 'movie-open-outline', 'movie-open')}
      />
      <Tabs.Screen
        name="Music"
        component={CreateMusicScreen}
        listeners={premiumListeners}
        options={createPremiumTabOptions('Music', 'music-note-outline', 'music-note')}
      />
      <Tabs.Screen
        name="Upscale"
        component={UpscaleScreen}
        options={createTabOptions('Upscale', 'magnify-plus-outline', 'magnify-plus')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: -2, end: -11 },
});
