import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

import type { SectionProps } from './SectionProps';
import { ToggleRow } from './ToggleRow';

export const PhoneSection = ({ controls }: SectionProps): ReactElement => {
  const { network, scaleLink, cameraPermission } = controls;

  return (
    <ListGroup title="Phone">
      <ToggleRow title="Go offline" onChange={(isOn) => network.setOffline(isOn)} />
      <ToggleRow title="Bluetooth off" onChange={(isOn) => scaleLink.setBluetoothOn(!isOn)} />
      <ToggleRow
        title="Deny Bluetooth permission"
        onChange={(isOn) => scaleLink.setPermissionDenied(isOn)}
      />
      <ToggleRow
        title="Location services off"
        onChange={(isOn) => scaleLink.setLocationServicesOn(!isOn)}
      />
      <ToggleRow
        title="Deny camera permission"
        onChange={(isOn) => cameraPermission.setDenied(isOn)}
      />
      <ListRow
        title="Reset Bluetooth permission"
        onPress={() => scaleLink.setPermissionRequired(true)}
      />
    </ListGroup>
  );
};
