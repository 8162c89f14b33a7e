import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { useServices } from '@/hooks/useServices';
import type { ScaleAvailability } from '@/services/device/ScaleLink';
import type { IconComponent } from '@/types/icon';

type BlockedAvailability = Exclude<ScaleAvailability, 'ready' | 'initializing'>;

const PERMISSION_EXPLANATION = Platform.select({
  ios: 'Kinscale needs Bluetooth to find your scale and receive its readings. It never uses your location.',
  default:
    'Android asks for Nearby devices, or Location on older phones, before an app can look for a scale. Kinscale never uses your location.',
});

const IOS_BLUETOOTH_OFF_MESSAGE =
  'Turn on Bluetooth in Control Centre, and Kinscale will look for your scale straight away.';

const CARD_CONTENT: Record<
  BlockedAvailability,
  { icon: IconComponent; title: string; message: string }
> = {
  permissionRequired: {
    icon: Bluetooth,
    title: 'Let Kinscale find your scale',
    message: PERMISSION_EXPLANATION,
  },
  permissionDenied: {
    icon: BluetoothOff,
    title: 'Bluetooth/location needed',
    message: PERMISSION_EXPLANATION,
  },
  bluetoothOff: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth, and Kinscale will look for your scale straight away.',
  },
  locationServicesOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'This version of Android finds Bluetooth devices only while Location is on. Kinscale never uses your location.',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'This phone can’t connect',
    message: 'It has no Bluetooth Low Energy. You can still type in your weight.',
  },
};

export function isBlockedAvailability(
  availability: ScaleAvailability,
): availability is BlockedAvailability {
  return availability in CARD_CONTENT;
}

interface ScaleAvailabilityCardProps {
  availability: BlockedAvailability;
  settingsButtonVariant?: 'primary' | 'secondary';
}

/** Explains why the phone cannot receive from a scale, and offers the remedy. */
export const ScaleAvailabilityCard = ({
  availability,
  settingsButtonVariant = 'primary',
}: ScaleAvailabilityCardProps): ReactElement => {
  const { scaleLink } = useServices();
  const content = CARD_CONTENT[availability];

  if (availability === 'unsupported') return <StateCard {...content} tone="high" />;
  if (availability === 'bluetoothOff' && Platform.OS === 'ios') {
    // iOS opens only the app's own settings page, whose Bluetooth switch is the permission.
    return <StateCard {...content} message={IOS_BLUETOOTH_OFF_MESSAGE} tone="high" />;
  }
  if (availability === 'permissionRequired') {
    return (
      <StateCard {...content}>
        <Button label="Continue" onPress={() => void scaleLink.requestPermission()} />
      </StateCard>
    );
  }
  return (
    <StateCard {...content} tone="high">
      <Button
        label="Open Settings"
        variant={settingsButtonVariant}
        onPress={() => void scaleLink.openSettings()}
      />
    </StateCard>
  );
};
