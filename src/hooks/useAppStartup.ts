import { useEffect, useState } from 'react';

import { NewerSchemaError } from '@/services/database/NewerSchemaError';
import { openDeviceDatabase } from '@/services/database/openDeviceDatabase';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { createSessionManager } from '@/services/session/createSessionManager';
import { useSessionStore } from '@/store/sessionStore';
import { loadSettings } from '@/store/settingsStore';
import { useSyncStore } from '@/store/syncStore';

import type { AppServices } from './useServices';

type StartupState =
  | { status: 'loading' }
  | { status: 'updateRequired' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; appServices: AppServices };

/** Android remounts the app in the same JavaScript runtime when it recreates the activity. */
let previousShutdown: Promise<void> = Promise.resolve();

async function startAppServices(deviceServices: DeviceServices): Promise<AppServices> {
  // Opening a file that is still open would share the connection that is about to close.
  await previousShutdown;
  const { httpClient, tokenStore, databaseProvider } = deviceServices;
  const deviceDatabase = await openDeviceDatabase(databaseProvider);
  const sessionManager = createSessionManager({
    httpClient,
    tokenStore,
    databaseProvider,
    deviceDatabase,
    onSessionChange: (state) => useSessionStore.setState(state, true),
    onSyncStatusChange: (status) => useSyncStore.setState(status),
  });
  const appServices = { ...deviceServices, deviceDatabase, sessionManager };
  try {
    await loadSettings(deviceDatabase);
    await sessionManager.restoreSession();
  } catch (error) {
    await stopAppServices(appServices);
    throw error;
  }
  return appServices;
}

async function stopAppServices({ sessionManager, deviceDatabase }: AppServices): Promise<void> {
  await sessionManager.dispose();
  await deviceDatabase.close();
}

/** Loads the settings and the stored session. Waits for no network request. */
export function useAppStartup(deviceServices: DeviceServices): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startAppServices(deviceServices);
    startup.then(
      (appServices) => setState({ status: 'ready', appServices }),
      (error: unknown) => {
        if (error instanceof NewerSchemaError) return setState({ status: 'updateRequired' });
        console.error('App startup failed', error);
        setState({ status: 'failed', retry: () => setRetryCount(retryCount + 1) });
      },
    );
    return () => {
      previousShutdown = startup
        .then(stopAppServices, () => undefined)
        .catch((error: unknown) => console.error('App shutdown failed', error));
    };
  }, [deviceServices, retryCount]);

  return state;
}
