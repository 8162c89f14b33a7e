import type { ReactElement } from 'react';

import { MeasurementLoader } from '@/components/measurements/MeasurementLoader';
import { WeightEntryForm } from '@/components/measurements/WeightEntryForm';
import type { StackScreenProps } from '@/types/navigation';

export const WeightEntryScreen = ({ route }: StackScreenProps<'WeightEntry'>): ReactElement => {
  const measurementId = route.params?.measurementId;
  if (measurementId === undefined) return <WeightEntryForm />;

  return (
    <MeasurementLoader measurementId={measurementId}>
      {({ measurement }) => <WeightEntryForm measurement={measurement} />}
    </MeasurementLoader>
  );
};
