import { createStore } from 'zustand/vanilla';

import { getSampleId } from '@/domain/health/getSampleId';
import type {
  HealthAccess,
  HealthAccessStatus,
  HealthSink,
  HealthStoreName,
} from '@/services/device/HealthSink';
import { HEALTH_METRIC_KEYS, type HealthSample } from '@/types/healthStore';
import type { Unsubscribe } from '@/types/subscription';

interface FakeHealthState {
  status: HealthAccessStatus;
  isBodyFatDenied: boolean;
  /** Every write and deletion rejects. */
  isFailing: boolean;
  samples: HealthSample[];
}

/** An in-memory health store whose permission prompt is always accepted. */
export class FakeHealthSink implements HealthSink {
  storeName: HealthStoreName = 'Health Connect';
  readonly store = createStore<FakeHealthState>(() => ({
    status: 'permissionRequired',
    isBodyFatDenied: false,
    isFailing: false,
    samples: [],
  }));

  async getAccess(): Promise<HealthAccess> {
    const { status, isBodyFatDenied } = this.store.getState();
    if (status !== 'granted') return { status, grantedMetricKeys: [] };
    return { status, grantedMetricKeys: isBodyFatDenied ? ['weightKg'] : [...HEALTH_METRIC_KEYS] };
  }

  requestAccess(): Promise<HealthAccess> {
    if (this.store.getState().status === 'permissionRequired') {
      this.store.setState({ status: 'granted' });
    }
    return this.getAccess();
  }

  /** Acts as a user who installs the health store or grants every permission. */
  async openSettings(): Promise<void> {
    this.store.setState(({ status }) => ({
      status: status === 'installRequired' ? 'permissionRequired' : 'granted',
      isBodyFatDenied: false,
    }));
  }

  subscribeToAccess(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.status !== previous.status || state.isBodyFatDenied !== previous.isBodyFatDenied) {
        listener();
      }
    });
  }

  async writeSample(sample: HealthSample): Promise<void> {
    await this.assertWritable(sample);
    const stored = this.findSample(sample);
    if (stored && stored.version >= sample.version) return;
    this.store.setState(({ samples }) => ({
      samples: [...samples.filter((other) => other !== stored), sample],
    }));
  }

  async deleteSample(sample: HealthSample): Promise<void> {
    await this.assertWritable(sample);
    const stored = this.findSample(sample);
    this.store.setState(({ samples }) => ({
      samples: samples.filter((other) => other !== stored),
    }));
  }

  private findSample(sample: HealthSample): HealthSample | undefined {
    return this.store
      .getState()
      .samples.find((other) => getSampleId(other) === getSampleId(sample));
  }

  private async assertWritable({ metricKey }: HealthSample): Promise<void> {
    const { grantedMetricKeys } = await this.getAccess();
    if (!grantedMetricKeys.includes(metricKey)) throw new Error(`${metricKey} is not granted`);
    if (this.store.getState().isFailing) throw new Error('FakeHealthSink has isFailing set');
  }
}
