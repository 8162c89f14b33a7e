import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { parseDecimal } from '@/domain/units/quantityInput';
import { SPACING } from '@/theme';

import type { SectionProps } from './SectionProps';
import { ToggleRow } from './ToggleRow';

export const ScaleSection = ({ controls: { scaleLink } }: SectionProps): ReactElement => {
  const [weightText, setWeightText] = useState('72.4');
  const [impedanceText, setImpedanceText] = useState('512');
  const [hasImpedance, setHasImpedance] = useState(true);
  const [hasRealTiming, setHasRealTiming] = useState(false);
  const weightKg = parseDecimal(weightText) ?? undefined;
  const impedanceOhm = hasImpedance ? parseDecimal(impedanceText) : null;
  const isWeightInvalid = weightKg === undefined;

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <TextField
          label="Scale load"
          unit="kg"
          inputMode="decimal"
          value={weightText}
          onChangeText={setWeightText}
          error={isWeightInvalid ? 'Enter a number.' : undefined}
          style={styles.field}
        />
        <TextField
          label="Impedance"
          unit="ohm"
          inputMode="numeric"
          value={impedanceText}
          onChangeText={setImpedanceText}
          style={styles.field}
        />
      </View>
      <Button
        label="Step on"
        icon={Footprints}
        isDisabled={isWeightInvalid}
        onPress={() => void scaleLink.stepOn({ weightKg, impedanceOhm, hasRealTiming })}
      />
      <ListGroup>
        <SwitchRow
          title="Bare feet"
          subtitle="Sends the impedance"
          isOn={hasImpedance}
          onChange={setHasImpedance}
        />
        <SwitchRow
          title="Real timing"
          subtitle="Replay, late impedance, repeats"
          isOn={hasRealTiming}
          onChange={setHasRealTiming}
        />
        <ToggleRow
          title="Hide from pairing"
          onChange={(isOn) => scaleLink.setDiscoverable(!isOn)}
        />
        <ListRow
          title="Weigh without the phone"
          subtitle="Broadcasts only the result"
          isDisabled={isWeightInvalid}
          onPress={() => scaleLink.broadcastResult({ weightKg, impedanceOhm })}
        />
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
