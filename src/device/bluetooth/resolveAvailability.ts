import { State } from 'react-native-ble-plx';

import type { ScaleAvailability } from '@/services/device/ScaleLink';

export interface BluetoothStatus {
  access: 'unchecked' | 'required' | 'denied' | 'granted';
  adapterState: State;
  /** Known only from a failed scan. */
  isLocationServicesOff: boolean;
}

const AVAILABILITY_BY_ADAPTER_STATE: Record<State, ScaleAvailability> = {
  [State.Unknown]: 'initializing',
  [State.Resetting]: 'initializing',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'bluetoothOff',
  [State.PoweredOn]: 'ready',
};

export function resolveAvailability(status: BluetoothStatus): ScaleAvailability {
  if (status.access === 'unchecked') return 'initializing';
  if (status.access === 'required') return 'permissionRequired';
  if (status.access === 'denied') return 'permissionDenied';

  const availability = AVAILABILITY_BY_ADAPTER_STATE[status.adapterState];
  return availability === 'ready' && status.isLocationServicesOff
    ? 'locationServicesOff'
    : availability;
}
