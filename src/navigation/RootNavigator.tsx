import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CelebrationHost } from '../components/feedback/CelebrationHost';
import { OfflineAnnouncer } from '../components/feedback/OfflineAnnouncer';
import { ToastHost } from '../components/feedback/ToastHost';
import { ModalQueue } from '../components/layout/ModalQueue';
import { LaunchScreen } from '../screens/account/LaunchScreen';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme/tokens';
import { selectScreens } from './selectScreens';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.tabBar,
    primary: colors.primary,
  },
};

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement {
  const isRestored = useAppSelector(state => state.session.isRestored);
  const screens = useAppSelector(state => selectScreens(state.session.profile));
  const isMotionReduced = useReducedMotion();
  if (!isRestored) {
    return <LaunchScreen />;
  }

  return (
    <View style={styles.root}>
      <CelebrationHost>
        <ModalQueue>
          <NavigationContainer
            theme={navigationTheme}
            initialState={initialState}
            documentTitle={{ enabled: false }}
          >
            <Stack.Navigator
              screenOptions={{
                headerShown: false,
                // iOS 26 otherwise goes back on a swipe from anywhere, which competes with the swipe cards.
                fullScreenGestureEnabled: false,
                animation: isMotionReduced ? 'none' : 'default',
              }}
            >
              {Object.entries(screens).map(([name, getComponent]) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  getComponent={getComponent}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ModalQueue>
      </CelebrationHost>
      <OfflineAnnouncer />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
