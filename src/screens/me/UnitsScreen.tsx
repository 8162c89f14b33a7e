import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { RadioRow } from '@/components/form/RadioRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import {
  HEIGHT_UNIT_LABELS,
  HEIGHT_UNITS,
  WEIGHT_UNIT_LABELS,
  WEIGHT_UNITS,
} from '@/constants/settingOptions';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettingsStore } from '@/store/settingsStore';

const EXAMPLE_WEIGHT_KG = 70;
const EXAMPLE_HEIGHT_CM = 170;

export const UnitsScreen = (): ReactElement => {
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<ScreenHeader title="Units" />}>
      <ListGroup title="Weight" role="radiogroup">
        {WEIGHT_UNITS.map((weightUnit) => (
          <RadioRow
            key={weightUnit}
            title={WEIGHT_UNIT_LABELS[weightUnit]}
            subtitle={createUnitFormatter({ ...settings, weightUnit }).formatWeight(
              EXAMPLE_WEIGHT_KG,
            )}
            isSelected={weightUnit === settings.weightUnit}
            onSelect={() => updateSettings({ weightUnit })}
          />
        ))}
      </ListGroup>
      <ListGroup
        title="Height"
        role="radiogroup"
        footnote="Units apply to every profile on this phone, whichever unit your scale shows. Your measurements stay as they are."
      >
        {HEIGHT_UNITS.map((heightUnit) => (
          <RadioRow
            key={heightUnit}
            title={HEIGHT_UNIT_LABELS[heightUnit]}
            subtitle={createUnitFormatter({ ...settings, heightUnit }).formatHeight(
              EXAMPLE_HEIGHT_CM,
            )}
            isSelected={heightUnit === settings.heightUnit}
            onSelect={() => updateSettings({ heightUnit })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
};
