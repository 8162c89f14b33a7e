import type { NetworkFault } from '../FakeNetwork';
import type { NetworkedClient } from '../NetworkedClient';
import type { ExpectedState } from './ExpectedState';

/** The random inputs of one step; each action uses those that it needs. */
export interface StepInputs {
  clientIndex: number;
  profileIndex: number;
  rowIndex: number;
  hasImpedance: boolean;
  faults: NetworkFault[];
}

export interface StepContext extends StepInputs {
  client: NetworkedClient;
  expected: ExpectedState;
  account: { email: string; signInCount: number };
  stepIndex: number;
  /** Distinct for each step, so that lists have the same order in every run of a schedule. */
  timestamp: string;
}

export type Action = (context: StepContext) => Promise<void>;

export function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}
