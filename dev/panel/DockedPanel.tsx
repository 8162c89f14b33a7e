import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { LIGHT_COLORS } from '@/theme';

import { ControlPanel } from './ControlPanel';
import type { SectionProps } from './SectionProps';

/** Is laid out below the app and reduces its height, so it covers nothing. */
export const DockedPanel = ({ controls }: SectionProps): ReactElement => {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SafeAreaView edges={['bottom']} style={styles.dock}>
      <Button
        label="Dev controls"
        variant="text"
        size="compact"
        icon={isExpanded ? ChevronDown : ChevronUp}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <View style={isExpanded ? styles.expanded : styles.collapsed}>
        <ControlPanel controls={controls} />
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  dock: {
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.borderStrong,
    backgroundColor: LIGHT_COLORS.inset,
  },
  expanded: { height: 260 },
  collapsed: { display: 'none' },
});
