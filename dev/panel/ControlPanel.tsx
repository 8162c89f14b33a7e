import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { DemoSection } from './DemoSection';
import { IntegrationsSection } from './IntegrationsSection';
import { PhoneSection } from './PhoneSection';
import { ScaleSection } from './ScaleSection';
import type { SectionProps } from './SectionProps';
import { SignInCodeSection } from './SignInCodeSection';

export const ControlPanel = ({ controls }: SectionProps): ReactElement => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    <DemoSection controls={controls} />
    <SignInCodeSection />
    <ScaleSection controls={controls} />
    <PhoneSection controls={controls} />
    <IntegrationsSection controls={controls} />
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
