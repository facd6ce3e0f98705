import './src/i18n';
import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesProvider } from './src/services/ServicesContext';
import type { AppServices } from './src/services/types';
import { StoreProvider } from './src/store/StoreProvider';

interface AppProps {
  services: AppServices;
  initialNavigationState?: InitialState;
}

export default function App({
  services,
  initialNavigationState,
}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoreProvider>
            <StatusBar barStyle="light-content" />
            <RootNavigator initialState={initialNavigationState} />
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
