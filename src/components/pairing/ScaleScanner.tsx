import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StateCard } from '@/components/common/StateCard';
import { useDiscoveredScales } from '@/hooks/pairing/useDiscoveredScales';
import { useCountdown } from '@/hooks/useCountdown';
import { SPACING } from '@/theme';
import type { DiscoveredScale } from '@/types/scale';

import { DiscoveredScaleRow } from './DiscoveredScaleRow';
import { ScaleAvailabilityCard } from './ScaleAvailabilityCard';
import { ScanIllustration } from './ScanIllustration';

const SCAN_DURATION_SECONDS = 30;

interface ScaleScannerProps {
  onSelect: (scale: DiscoveredScale) => void;
  onScanAgain: () => void;
}

/** Scans once, for `SCAN_DURATION_SECONDS` from mount. */
export const ScaleScanner = ({ onSelect, onScanAgain }: ScaleScannerProps): ReactElement => {
  const remainingSeconds = useCountdown(SCAN_DURATION_SECONDS);
  const isScanning = remainingSeconds > 0;
  const scales = useDiscoveredScales(isScanning);

  if (!isScanning && scales.length === 0) {
    return (
      <View style={styles.emptyResult}>
        <StateCard
          title="No scale found"
          message="Step on your Mi Smart Scale or Mi Body Composition Scale and scan again. If it still doesn’t appear, check the permission below."
        >
          <Button label="Scan again" onPress={onScanAgain} />
        </StateCard>
        <ScaleAvailabilityCard availability="permissionDenied" settingsButtonVariant="secondary" />
      </View>
    );
  }

  return (
    <>
      <AppText color="textSecondary">
        Step on the scale to wake it, and keep your phone close by.
      </AppText>
      <ScanIllustration />
      <SectionHeader title="Scales nearby">
        <AppText variant="caption" color="textMuted">
          {isScanning ? `Searching · ${remainingSeconds} s` : 'Search finished'}
        </AppText>
      </SectionHeader>
      <ListGroup>
        {scales.length === 0 ? (
          <ListRow
            icon={BluetoothSearching}
            title="Looking for your scale…"
            subtitle="It shows up while its display is lit."
          />
        ) : null}
        {scales.map((scale) => (
          <DiscoveredScaleRow key={scale.id} scale={scale} onPress={() => onSelect(scale)} />
        ))}
      </ListGroup>
      {isScanning ? null : <Button label="Scan again" variant="secondary" onPress={onScanAgain} />}
    </>
  );
};

const styles = StyleSheet.create({
  emptyResult: { gap: SPACING.md, paddingTop: SPACING.sm },
});
