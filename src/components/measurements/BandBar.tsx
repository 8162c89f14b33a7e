import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Band, BandLevel } from '@/domain/bodyComposition/getBand';
import { calculateMarkerPosition, listBandLevels } from '@/domain/measurements/bandScale';
import { BRAND_COLORS, RADIUS, createStylesHook } from '@/theme';

const MARKER_SIZE = 12;

interface BandBarProps {
  value: number | null;
  band: Band | null;
}

const Segment = memo(function Segment({ level }: { level: BandLevel }): ReactElement {
  return <View style={[useStyles().segment, { backgroundColor: BRAND_COLORS.bandBar[level] }]} />;
});

/** Decorative: the band's word always accompanies it. Without a band it is an empty track. */
export const BandBar = ({ value, band }: BandBarProps): ReactElement => {
  const styles = useStyles();

  if (value === null || band === null) {
    return (
      <View style={styles.bar}>
        <View style={styles.segment} />
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      {listBandLevels(band.range).map((level) => (
        <Segment key={level} level={level} />
      ))}
      <View style={[styles.marker, { left: `${calculateMarkerPosition(value, band) * 100}%` }]} />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.inset },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
