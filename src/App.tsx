import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ThemeProvider } from './components/ThemeProvider/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { AppShell } from './navigation/AppShell';
import type { Services } from './services/Services';
import { createStore } from './store/createStore';

interface AppProps {
  services: Services;
}

/** The entry point supplies `services` and the safe-area context. */
export function App({ services }: AppProps) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ThemeProvider>
            <AppShell />
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
