import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SupportContact } from '@/components/about/SupportContact';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LEGAL_DOCUMENTS } from '@/constants/legal/legalDocuments';
import { SPACING } from '@/theme';
import type { StackScreenProps } from '@/types/navigation';

export const LegalDocumentScreen = ({ route }: StackScreenProps<'LegalDocument'>): ReactElement => {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <Screen header={<ScreenHeader title={title} />} contentStyle={styles.content}>
      {/* Focusable, so that a hardware keyboard can scroll the text. */}
      <Card tabIndex={0}>
        <AppText variant="row">{summary}</AppText>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <SupportContact />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
