export interface Scale {
  /** The MAC address, which is the same on every phone. */
  id: string;
  name: string;
  model: string;
  /** ISO 8601 timestamp in UTC. */
  pairedAt: string;
}

export interface DiscoveredScale extends Omit<Scale, 'pairedAt'> {
  rssiDbm: number;
}

export interface ScaleFrame {
  weightKg: number;
  stable: boolean;
  impedanceOhm: number | null;
  /** The scale's clock bytes and raw weight; equal in every repeat of one weigh-in. */
  frameKey?: string;
  isLoadRemoved?: boolean;
  isObjectMode?: boolean;
  isImpedancePending?: boolean;
}
