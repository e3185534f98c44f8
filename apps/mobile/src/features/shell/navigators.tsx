import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { enableScreens } from 'react-native-screens';
import { TabBar, TABS } from './tab-bar';

// Off by default in a browser, where the other tabs would then stay in the keyboard's focus order.
if (Platform.OS === 'web') enableScreens();

/** Screens draw their own header, so that the lock can hide it with the rest. */
export function StackNavigator() {
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }} />;
}

export function TabNavigator() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`(${name})`} />
      ))}
    </Tabs>
  );
}
