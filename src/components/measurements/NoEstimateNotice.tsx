import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { getDemographics } from '@/domain/bodyComposition/getDemographics';
import {
  getNoEstimateReason,
  type NoEstimateReason,
} from '@/domain/bodyComposition/noEstimateReason';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

const MESSAGES: Record<NoEstimateReason, string> = {
  notFromScale: 'Body composition needs a barefoot weigh-in on your scale.',
  underMinimumAge:
    'The body composition formulas don’t hold under 18. BMI is compared with children of the same age.',
  overMaximumAge: 'The body composition formulas don’t hold over the age of 100.',
  bmiOutOfRange:
    'The body composition formulas don’t hold at this BMI. Check the height in this profile.',
  noImpedance:
    'The scale sent only your weight. If it measures body composition, step on without socks and stay until it finishes.',
  impedanceOutOfRange:
    'The scale had poor contact with your feet. Try again with bare, dry feet on all four pads.',
  implausibleResult:
    'This reading gave an unlikely result. Check the height in this profile, and try again with bare, dry feet.',
};

interface NoEstimateNoticeProps {
  measurement: Measurement;
  profile: Profile;
}

/** Says why `measurement` has no body composition. Renders nothing if it has one. */
export const NoEstimateNotice = ({
  measurement,
  profile,
}: NoEstimateNoticeProps): ReactElement | null => {
  const reason = getNoEstimateReason(measurement, getDemographics(profile, measurement).ageYears);
  if (reason === null) return null;
  return <Notice icon={Info} title="Weight and BMI only" message={MESSAGES[reason]} />;
};
