import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ChatListScreen } from '../screens/ChatListScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ModelLibraryScreen } from '../screens/ModelLibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { MainTabParams } from './routes';
import { createTabOptions, useTabBarOptions } from './useTabBarOptions';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Home', 'home-variant-outline', 'home-variant')}
      />
      <Tabs.Screen
        name="Chats"
        component={ChatListScreen}
        options={createTabOptions('Chats', 'chat-outline', 'chat')}
      />
      <Tabs.Screen
        name="Gallery"
        component={GalleryScreen}
        options={createTabOptions('Gallery', 'image-multiple-outline', 'image-multiple')}
      />
      <Tabs.Screen
        name="Models"
        component={ModelLibraryScreen}
        options={createTabOptions('Models', 'cube-outline', 'cube')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'cog-outline', 'cog')}
      />
    </Tabs.Navigator>
  );
}
