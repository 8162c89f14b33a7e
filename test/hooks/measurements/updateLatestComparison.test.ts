import { QueryClient } from '@tanstack/react-query';

import { updateLatestComparison } from '@/hooks/measurements/useMeasurementComparison';

import { buildMeasurement, buildProfile } from '../../support/builders';

const profile = buildProfile();
const earlierMeasurement = buildMeasurement(profile, { takenAt: '2026-05-03T07:00:00.000Z' });
const laterMeasurement = buildMeasurement(profile, { takenAt: '2026-05-04T07:00:00.000Z' });
const queryKey = ['latestComparison', profile.id];
const queryClient = new QueryClient();

afterEach(() => queryClient.clear());

it('compares a later measurement with the cached one', () => {
  queryClient.setQueryData(queryKey, { measurement: earlierMeasurement });

  updateLatestComparison(queryClient, laterMeasurement);

  expect(queryClient.getQueryData(queryKey)).toEqual({
    measurement: { ...laterMeasurement, syncState: 'pending', syncError: null },
    previousMeasurement: earlierMeasurement,
  });
});

it('ignores a measurement that precedes the cached one', () => {
  queryClient.setQueryData(queryKey, { measurement: laterMeasurement });

  updateLatestComparison(queryClient, earlierMeasurement);

  expect(queryClient.getQueryData(queryKey)).toEqual({ measurement: laterMeasurement });
});

it('caches nothing for a profile whose comparison was never read', () => {
  updateLatestComparison(queryClient, laterMeasurement);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
