import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../theme';
import { linking } from './linking';
import { placedScreen } from './placedScreen';
import { PUSHED, routeNamed, TABS } from './routes';
import { ScreenActivity } from './ScreenActivity';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

export const navigationRef = createNavigationContainerRef();

const Tabs = createBottomTabNavigator();
const Pushed = createNativeStackNavigator();

const screensOf = (navigator, routes) =>
  routes.map((route) => (
    <navigator.Screen
      key={route.name}
      name={route.name}
      component={placedScreen(route)}
      layout={({ children }) => <ScreenActivity>{children}</ScreenActivity>}
      options={{ title: route.title, gestureEnabled: !route.fullScreen }}
    />
  ));

const tabScreens = screensOf(Tabs, TABS);
const pushedScreens = screensOf(Pushed, PUSHED);

const Home = () => (
  <Tabs.Navigator
    backBehavior="history"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar {...props} />}
  >
    {tabScreens}
  </Tabs.Navigator>
);

const Screens = memo(function Screens({ still }) {
  return (
    <Pushed.Navigator screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
      <Pushed.Screen name="Home" component={Home} />
      {pushedScreens}
    </Pushed.Navigator>
  );
});

const documentTitle = {
  formatter: (options, route) =>
    options?.title && route?.name !== 'Events' ? `${options.title} · Windrose` : 'Windrose',
};

export const Navigation = () => {
  const theme = useTheme();
  const { wide } = useLayout();
  const reducedMotion = useReducedMotion();
  const [route, setRoute] = useState(null);
  const follow = () => setRoute(navigationRef.getCurrentRoute());
  const entry = routeNamed(route?.name);
  const navigationTheme = useMemo(() => {
    const base = theme.name === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.ground, primary: theme.green } };
  }, [theme]);

  return (
    <View style={styles.window}>
      {wide && entry && !entry.fullScreen && (
        <SideRail
          navigation={navigationRef}
          routeName={route.name}
          eventId={route.params?.eventId}
        />
      )}
      <View style={styles.screens}>
        <NavigationContainer
          ref={navigationRef}
          linking={linking}
          theme={navigationTheme}
          documentTitle={documentTitle}
          onReady={follow}
          onStateChange={follow}
        >
          <Screens still={wide || reducedMotion} />
        </NavigationContainer>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
