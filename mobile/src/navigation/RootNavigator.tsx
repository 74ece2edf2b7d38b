import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useAccessibility } from '../hooks/useAccessibility';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { NavigationScreen } from '../screens/NavigationScreen';
import { RouteDetailsScreen } from '../screens/RouteDetailsScreen';
import { RouteOptionsScreen } from '../screens/RouteOptionsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { selectActiveRoute } from '../store/guidance/selectors';
import { useAppStore } from '../store/hooks';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SESSION_STATE = { routes: [{ name: 'Tabs' }, { name: 'Navigation' }] };

export function RootNavigator() {
  const store = useAppStore();
  // A session outlives the UI when Android recreates the activity.
  const [initialState] = useState(() =>
    selectActiveRoute(store.getState()) ? SESSION_STATE : undefined,
  );
  const { lifecycle } = useServices();
  const { colors, isDark } = useTheme();
  const { isReduceMotionEnabled } = useAccessibility();
  const navigationTheme = useMemo(() => {
    const { primary, background, card, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, primary, background, card, text, border },
    };
  }, [colors, isDark]);
  // A fade keeps the map in place between the screens that show it.
  const fadeAnimation = isReduceMotionEnabled ? 'none' : 'fade';

  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      onReady={() => lifecycle.hideLaunchScreen()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: fadeAnimation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* A link with another query opens a new screen, because the text field keeps its own state. */}
        <Stack.Screen name="Search" component={SearchScreen} getId={({ params }) => params.query} />
        <Stack.Screen
          name="RouteOptions"
          component={RouteOptionsScreen}
          options={{ title: 'Route Options' }}
        />
        <Stack.Screen
          name="RouteDetails"
          component={RouteDetailsScreen}
          options={{
            title: 'Route Details',
            animation: isReduceMotionEnabled ? 'none' : 'default',
          }}
        />
        <Stack.Screen
          name="Navigation"
          component={NavigationScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
