import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider, DoubleTapGuard, OverlayHost, ToastProvider } from '~/components/ui';
import { DatabaseContext } from '~/hooks/useDatabase';
import { ServicesContext } from '~/hooks/useServices';
import { removeOrphanedFiles } from '~/lib/storage/recordFiles';
import type { Services } from '~/services';

import { removeOrphanedPlanRecords } from './actions/deletePlan';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary, LoadFailedScreen } from './shell/FailureScreens';
import { DevicePreferences, StoredPreferences } from './shell/Preferences';
import { StorageNotices } from './shell/StorageNotices';
import { useOpenDatabase } from './shell/useOpenDatabase';

import '../global.css';

function AppContent({ services }: { services: Services }) {
  const { state, retry } = useOpenDatabase(services.keyValueStorage);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) services.system.hideSplashScreen();
  }, [isLoading, services]);

  useEffect(() => {
    if (state.status !== 'open') return;
    removeOrphanedPlanRecords(state.database);
    void removeOrphanedFiles(state.database, services.photoFiles);
  }, [state, services]);

  if (state.status === 'loading') return null;
  if (state.status === 'failed') {
    return (
      <DevicePreferences>
        <LoadFailedScreen onRetry={retry} />
      </DevicePreferences>
    );
  }
  return (
    <DatabaseContext value={state.database}>
      <StoredPreferences>
        <ErrorBoundary>
          <ConfirmProvider>
            <ToastProvider>
              <OverlayHost>
                <StorageNotices>
                  <RootNavigator />
                </StorageNotices>
              </OverlayHost>
            </ToastProvider>
          </ConfirmProvider>
        </ErrorBoundary>
      </StoredPreferences>
    </DatabaseContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DoubleTapGuard>
              <AppContent services={services} />
            </DoubleTapGuard>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
