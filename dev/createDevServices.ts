import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createFileService } from '@/device/files/createFileService';
import { createLinkOpener } from '@/device/links/createLinkOpener';
import { createPhotoPicker } from '@/device/photos/createPhotoPicker';
import { setNativeAppearance } from '@/device/setNativeAppearance';
import { clearCaches } from '@/device/storage/clearCaches';
import { createSecureTokenStore } from '@/device/storage/createSecureTokenStore';
import { createSqliteDatabaseProvider } from '@/device/storage/createSqliteDatabaseProvider';
import { createHttpClient } from '@/services/api/createHttpClient';
import type { DeviceServices } from '@/services/device/DeviceServices';

import { createBrowserFileService } from './browser/createBrowserFileService';
import { createBrowserTokenStore } from './browser/createBrowserTokenStore';
import { signInToDemoAccount } from './demo/signInToDemoAccount';
import type { DevControls } from './DevControls';
import { FakeCameraPermission } from './fakes/FakeCameraPermission';
import { FakeHealthSink } from './fakes/FakeHealthSink';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeNotificationService } from './fakes/FakeNotificationService';
import { FakeScaleLink } from './fakes/FakeScaleLink';
import { GATEWAY_URL } from './gatewayUrl';

export function createDevServices(): { services: DeviceServices; controls: DevControls } {
  const isBrowser = Platform.OS === 'web';
  const httpClient = createHttpClient(`${GATEWAY_URL}/api`);
  const controls: DevControls = {
    scaleLink: new FakeScaleLink(),
    network: new FakeNetwork(httpClient),
    cameraPermission: new FakeCameraPermission(),
    healthSink: new FakeHealthSink(),
    notificationService: new FakeNotificationService(),
    async signInToDemoAccount() {
      if (!globalThis.devAppServices) throw new Error('The app has not started yet');
      await signInToDemoAccount(GATEWAY_URL, globalThis.devAppServices);
    },
  };
  const services: DeviceServices = {
    httpClient,
    databaseProvider: createSqliteDatabaseProvider(),
    tokenStore: isBrowser ? createBrowserTokenStore() : createSecureTokenStore(),
    networkMonitor: controls.network,
    scaleLink: controls.scaleLink,
    photoPicker: controls.cameraPermission.restrictPicker(createPhotoPicker()),
    linkOpener: createLinkOpener(),
    healthSink: controls.healthSink,
    notificationService: controls.notificationService,
    fileService: isBrowser ? createBrowserFileService() : createFileService(),
    clearCaches: isBrowser ? async () => {} : clearCaches,
    setNativeAppearance: isBrowser ? () => {} : setNativeAppearance,
    createUuid: randomUUID,
  };
  return { services, controls };
}
