import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';
import type { LegalDocumentId } from '@/types/navigation';

interface LegalConsentProps {
  onOpenDocument: (documentId: LegalDocumentId) => void;
}

const DocumentLink = ({ label, onPress }: { label: string; onPress: () => void }): ReactElement => (
  <Touchable onPress={onPress} style={styles.link}>
    <AppText variant="label" color="accent">
      {label}
    </AppText>
  </Touchable>
);

export const LegalConsent = ({ onOpenDocument }: LegalConsentProps): ReactElement => (
  <View>
    <AppText variant="caption" color="textMuted" align="center">
      {'No password needed.\nBy continuing you accept our'}
    </AppText>
    <View style={styles.links}>
      <DocumentLink label="Terms of use" onPress={() => onOpenDocument('terms')} />
      <AppText variant="caption" color="textMuted">
        and
      </AppText>
      <DocumentLink label="Privacy policy" onPress={() => onOpenDocument('privacy')} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    // The touch targets overlap the previous line, so that both lines read as one sentence.
    marginTop: -SPACING.md,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
