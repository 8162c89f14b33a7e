import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { RadioRow } from '@/components/form/RadioRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { METRICS } from '@/constants/metrics';
import { getSampleId } from '@/domain/health/getSampleId';
import type { HealthAccessStatus } from '@/services/device/HealthSink';

import type { SectionProps } from './SectionProps';

const MAX_LISTED_SAMPLE_COUNT = 20;

const STATUS_OPTIONS: { value: HealthAccessStatus; label: string }[] = [
  { value: 'permissionRequired', label: 'Not requested' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'installRequired', label: 'Not installed' },
  { value: 'unavailable', label: 'Unsupported' },
];

export const HealthStoreControls = ({ controls }: SectionProps): ReactElement => {
  const { store } = controls.healthSink;
  const { status, isBodyFatDenied, isFailing, samples } = useStore(store);

  return (
    <>
      <ListGroup title="Health store access" role="radiogroup">
        {STATUS_OPTIONS.map(({ value, label }) => (
          <RadioRow
            key={value}
            title={label}
            isSelected={value === status}
            onSelect={() => store.setState({ status: value })}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title="Deny body fat only"
          isOn={isBodyFatDenied}
          onChange={(isOn) => store.setState({ isBodyFatDenied: isOn })}
        />
        <SwitchRow
          title="Fail health store writes"
          isOn={isFailing}
          onChange={(isOn) => store.setState({ isFailing: isOn })}
        />
      </ListGroup>
      <ListGroup title={`Health store samples (${samples.length})`}>
        {samples.length === 0 ? (
          <ListRow title="None" subtitle="Connect Linked Apps, then step on" />
        ) : null}
        {samples.slice(-MAX_LISTED_SAMPLE_COUNT).map((sample) => (
          <ListRow
            key={getSampleId(sample)}
            title={METRICS[sample.metricKey].label}
            subtitle={new Date(sample.takenAt).toLocaleString()}
            value={`${sample.value} ${METRICS[sample.metricKey].unit}`}
          />
        ))}
      </ListGroup>
    </>
  );
};
