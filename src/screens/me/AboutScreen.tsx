import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SupportContact } from '@/components/about/SupportContact';
import { BrandIcon } from '@/components/brand/BrandIcon';
import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LEGAL_DOCUMENTS } from '@/constants/legal/legalDocuments';
import { TRADEMARK_NOTICE } from '@/constants/legal/trademarkNotice';
import { MEDICAL_NOTICE } from '@/constants/medicalNotice';
import { SPACING } from '@/theme';
import type { StackScreenProps } from '@/types/navigation';

const DOCUMENT_ROWS = [
  { documentId: 'medicalNotice', icon: Stethoscope },
  { documentId: 'communityRules', icon: HeartHandshake },
  { documentId: 'terms', icon: FileText },
  { documentId: 'privacy', icon: ShieldCheck },
] as const;

export const AboutScreen = ({ navigation }: StackScreenProps<'About'>): ReactElement => {
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <View style={styles.brand}>
        <BrandIcon />
        <AppText variant="heading" style={styles.name}>
          Kinscale
        </AppText>
        {version ? (
          <AppText color="textMuted" selectable>
            Version {version}
          </AppText>
        ) : null}
      </View>
      <ListGroup>
        <ListRow icon={BookOpen} title="Sources" onPress={() => navigation.navigate('Sources')} />
        {DOCUMENT_ROWS.map(({ documentId, icon }) => (
          <ListRow
            key={documentId}
            icon={icon}
            title={LEGAL_DOCUMENTS[documentId].title}
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
          />
        ))}
      </ListGroup>
      <SupportContact />
      <AppText variant="caption" color="textMuted" align="center">
        {MEDICAL_NOTICE}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {TRADEMARK_NOTICE}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.sm },
});
