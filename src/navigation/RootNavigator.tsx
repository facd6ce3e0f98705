import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CelebrationHost } from '../components/feedback/CelebrationHost';
import { OfflineAnnouncer } from '../components/feedback/OfflineAnnouncer';
import { Skeleton } from '../components/feedback/Skeleton';
import { ToastHost } from '../components/feedback/ToastHost';
import { ModalQueue } from '../components/layout/ModalQueue';
import { Screen } from '../components/layout/Screen';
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

/** Shows a skeleton while a lazily imported screen loads. */
function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const fallback = (
    <Screen leading="none">
      <Skeleton />
    </Screen>
  );
  return <Suspense fallback={fallback}>{children}</Suspense>;
}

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
              screenLayout={renderScreenLayout}
              screenOptions={{
                headerShown: false,
                // iOS 26 otherwise goes back on a swipe from anywhere, which competes with the swipe cards.
                fullScreenGestureEnabled: false,
                animation: isMotionReduced ? 'none' : 'default',
              }}
            >
              {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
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
