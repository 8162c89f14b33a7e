import type { AxiosInstance } from 'axios';

import type { Appearance } from '@/types/preferences';

import type { DatabaseProvider } from './DatabaseProvider';
import type { FileService } from './FileService';
import type { HealthSink } from './HealthSink';
import type { LinkOpener } from './LinkOpener';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationService } from './NotificationService';
import type { PhotoPicker } from './PhotoPicker';
import type { ScaleLink } from './ScaleLink';
import type { TokenStore } from './TokenStore';

/** Everything that an entry point passes to `App`. */
export interface DeviceServices {
  httpClient: AxiosInstance;
  databaseProvider: DatabaseProvider;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  scaleLink: ScaleLink;
  photoPicker: PhotoPicker;
  linkOpener: LinkOpener;
  healthSink: HealthSink;
  notificationService: NotificationService;
  fileService: FileService;
  /** Deletes cached images, exported files and the copies of picked files. */
  clearCaches: () => Promise<void>;
  /** Applies `appearance` to native controls, such as pickers, menus and scroll indicators. */
  setNativeAppearance: (appearance: Appearance) => void;
  createUuid: () => string;
}
