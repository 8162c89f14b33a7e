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
}

declare global {
  var devControls: DevControls | undefined;
  /** Defined once the app has started. */
  var devAppServices: AppServices | undefined;
}
