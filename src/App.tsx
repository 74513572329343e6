import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { Toast } from './components/common/Toast';
import type { Device } from './device/Device';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices } from './services/createServices';
import { colors } from './theme';

export function App({ device }: { device: Device }) {
  const [services] = useState(() => createServices(device));
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    const starting = services.start();
    void starting.then(() => setHasStarted(true));
    return () => void starting.then(stop => stop());
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary>{hasStarted && <RootNavigator />}</ErrorBoundary>
            <Toast />
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page },
});
