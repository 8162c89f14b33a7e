import type { AppServices } from '@/hooks/useServices';

import type { FakeHealthSink } from './fakes/FakeHealthSink';
import type { FakeNetwork } from './fakes/FakeNetwork';
import type { FakeNotificationService } from './fakes/FakeNotificationService';
import type { FakeCameraPermission } from './fakes/FakeCameraPermission';
import type { FakeScaleLink } from './fakes/FakeScaleLink';

/** What the control panel and the browser tests operate. */
export interface DevControls {
  scaleLink: FakeScaleLink;
  network: FakeNetwork;
  cameraPermission: FakeCameraPermission;
  healthSink: FakeHealthSink;
  notificationService: FakeNotificationService;
  /** Replaces the current session with one of a new account that has the demo family. */
  signInToDemoAccount(): Promise<void>;
}

declare global {
  var devControls: DevControls | undefined;
  /** Defined once the app has started. */
  var devAppServices: AppServices | undefined;
}
