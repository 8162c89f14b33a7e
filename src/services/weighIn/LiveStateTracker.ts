import { hasLoad } from '@/domain/scale/frameRules';
import { RestartableTimer } from '@/services/RestartableTimer';
import type { ScaleFrame } from '@/types/scale';

import { IDLE_LIVE_STATE } from './WeighInState';
import type { LiveState } from './WeighInState';

const UNSTABLE_WEIGHT_TIMEOUT_MS = 10_000;
// Covers the time until the screen has read the saved measurement.
const STABLE_WEIGHT_TIMEOUT_MS = 1500;
const IMPEDANCE_TIMEOUT_MS = 15_000;

/** Derives the `LiveState` from frames, in memory. */
export class LiveStateTracker {
  private hasUnstableWeight = false;
  private readonly weightTimer = new RestartableTimer(() => this.clearWeight());
  private readonly impedanceTimer = new RestartableTimer(() => this.setMeasuring(false));

  constructor(private readonly onChange: (changes: Partial<LiveState>) => void) {}

  /** `isNewResult` is true for the first stable frame of a weigh-in or of its second attempt. */
  handleFrame(frame: ScaleFrame, isNewResult: boolean): void {
    if (isNewResult || (!frame.stable && hasLoad(frame))) this.setWeight(frame);
    else if (this.hasUnstableWeight) this.clearWeight();

    if (!frame.isImpedancePending) this.setMeasuring(false);
    else if (isNewResult) this.setMeasuring(true);
  }

  reset(): void {
    this.weightTimer.cancel();
    this.impedanceTimer.cancel();
    this.onChange(IDLE_LIVE_STATE);
  }

  private setWeight({ weightKg, stable }: ScaleFrame): void {
    this.hasUnstableWeight = !stable;
    this.weightTimer.start(stable ? STABLE_WEIGHT_TIMEOUT_MS : UNSTABLE_WEIGHT_TIMEOUT_MS);
    this.onChange({ liveWeightKg: weightKg, isWeightStable: stable });
  }

  private clearWeight(): void {
    this.hasUnstableWeight = false;
    this.onChange({ liveWeightKg: null, isWeightStable: false });
  }

  private setMeasuring(isMeasuringComposition: boolean): void {
    if (isMeasuringComposition) this.impedanceTimer.start(IMPEDANCE_TIMEOUT_MS);
    this.onChange({ isMeasuringComposition });
  }
}
