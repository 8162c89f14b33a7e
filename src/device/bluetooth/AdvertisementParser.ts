import type { Device } from 'react-native-ble-plx';

import { decodeScaleFrame } from '@/domain/scale/decodeScaleFrame';
import { decodeMacAddress, findModelByName, getModelFamily } from '@/domain/scale/scaleIdentity';
import type { DiscoveredScale, ScaleFrame } from '@/types/scale';

// `Device.id` is the MAC address on Android, and a UUID specific to the phone on iOS.
const MAC_ADDRESS_PATTERN = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;
const UNKNOWN_RSSI_DBM = -100;

export interface ScaleAdvertisement {
  scale: DiscoveredScale;
  frame: ScaleFrame;
  /** True once the device sent a known name or the company id. Other brands use the same UUIDs. */
  isBrandConfirmed: boolean;
}

interface DeviceIdentity {
  macAddress: string | null;
  name: string | null;
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** iOS reports 127 if the signal strength is unavailable. */
function getRssiDbm({ rssi }: Device): number {
  return rssi !== null && rssi < 0 ? rssi : UNKNOWN_RSSI_DBM;
}

/** Parses scan results. Caches each device's name and MAC address, which some packets omit. */
export class AdvertisementParser {
  private readonly identitiesByDeviceId = new Map<string, DeviceIdentity>();

  /** Returns null if `device` sent no scale frame or its MAC address is not known yet. */
  parseScanResult(device: Device): ScaleAdvertisement | null {
    const { macAddress, name } = this.updateIdentity(device);
    const id = macAddress ?? (MAC_ADDRESS_PATTERN.test(device.id) ? device.id : null);
    if (id === null) return null;

    for (const [serviceUuid, base64] of Object.entries(device.serviceData ?? {})) {
      const frame = decodeScaleFrame(serviceUuid, decodeBase64(base64));
      if (frame === null) continue;

      const namedModel = name === null ? null : findModelByName(name);
      const model = namedModel ?? getModelFamily(serviceUuid);
      return {
        scale: { id, name: name ?? model, model, rssiDbm: getRssiDbm(device) },
        frame,
        isBrandConfirmed: macAddress !== null || namedModel !== null,
      };
    }
    return null;
  }

  private updateIdentity({ id, manufacturerData, localName, name }: Device): DeviceIdentity {
    const cached = this.identitiesByDeviceId.get(id);
    const macAddress = manufacturerData ? decodeMacAddress(decodeBase64(manufacturerData)) : null;
    const identity = {
      macAddress: macAddress ?? cached?.macAddress ?? null,
      name: localName || name || cached?.name || null,
    };
    this.identitiesByDeviceId.set(id, identity);
    return identity;
  }
}
