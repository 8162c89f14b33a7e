import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';

import { PublicationList } from '@/components/about/PublicationList';
import { SourceCard } from '@/components/about/SourceCard';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MEDICAL_NOTICE } from '@/constants/medicalNotice';
import { METRIC_EXPLANATIONS } from '@/constants/metricExplanations';
import { METRIC_ICONS } from '@/constants/metricIcons';
import { METRIC_KEYS, METRICS } from '@/constants/metrics';
import { PROGRESS_METHODS } from '@/constants/progressMethods';

export const SourcesScreen = (): ReactElement => (
  <Screen header={<ScreenHeader title="Sources" />}>
    <AppText color="textSecondary">
      Your scale measures weight and impedance, your body’s resistance to a tiny current. Here is
      where every other number comes from.
    </AppText>
    <Notice icon={Info} tone="neutral" message={MEDICAL_NOTICE} />
    {METRIC_KEYS.map((key) => (
      <SourceCard
        key={key}
        icon={METRIC_ICONS[key]}
        title={METRICS[key].label}
        basis={METRICS[key].basis}
        entries={[
          { label: 'Method', text: METRIC_EXPLANATIONS[key].method },
          { label: 'Normal range', text: METRIC_EXPLANATIONS[key].bandSource },
        ]}
      />
    ))}
    <SourceCard
      icon={TrendingDown}
      title="Goal and trend"
      basis="calculated"
      entries={PROGRESS_METHODS}
    />
    <SectionHeader title="Publications" />
    <PublicationList />
  </Screen>
);
