import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StateCard } from '@/components/common/StateCard';

import { Screen } from './Screen';

export const UpdateRequiredScreen = (): ReactElement => (
  <Screen contentStyle={styles.content}>
    <StateCard
      icon={CircleArrowUp}
      title="Update the app"
      message="Your measurements are safe, but they were saved by a newer version of Kinscale. Install the latest version from your app store to open them."
    />
  </Screen>
);

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
