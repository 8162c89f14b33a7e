import { randomUUID } from 'expo-crypto';

import { createHttpClient } from '@/services/api/createHttpClient';
import type { DeviceServices } from '@/services/device/DeviceServices';

import { BleScaleLink } from './bluetooth/BleScaleLink';
import { createFileService } from './files/createFileService';
import { createHealthSink } from './health/createHealthSink';
import { createLinkOpener } from './links/createLinkOpener';
import { createNetworkMonitor } from './network/createNetworkMonitor';
import { createNotificationService } from './notifications/createNotificationService';
import { createPhotoPicker } from './photos/createPhotoPicker';
import { setNativeAppearance } from './setNativeAppearance';
import { clearCaches } from './storage/clearCaches';
import { createSecureTokenStore } from './storage/createSecureTokenStore';
import { createSqliteDatabaseProvider } from './storage/createSqliteDatabaseProvider';

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    httpClient: createHttpClient(apiUrl),
    databaseProvider: createSqliteDatabaseProvider(),
    tokenStore: createSecureTokenStore(),
    networkMonitor: createNetworkMonitor(apiUrl),
    scaleLink: new BleScaleLink(),
    photoPicker: createPhotoPicker(),
    linkOpener: createLinkOpener(),
    healthSink: createHealthSink(),
    notificationService: createNotificationService(),
    fileService: createFileService(),
    clearCaches,
    setNativeAppearance,
    createUuid: randomUUID,
  };
}
