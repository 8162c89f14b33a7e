import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { RadioRow } from '@/components/form/RadioRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ThemePreview } from '@/components/me/ThemePreview';
import { APPEARANCE_LABELS } from '@/constants/settingOptions';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettingsStore } from '@/store/settingsStore';

const OPTIONS = [
  { appearance: 'system', subtitle: 'Follows your phone’s setting' },
  { appearance: 'light', subtitle: 'Always light' },
  { appearance: 'dark', subtitle: 'Always dark' },
] as const;

export const AppearanceScreen = (): ReactElement => {
  const selectedAppearance = useSettingsStore((state) => state.appearance);
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<ScreenHeader title="Appearance" />}>
      <ListGroup title="Theme" role="radiogroup" footnote="The theme applies to this phone only.">
        {OPTIONS.map(({ appearance, subtitle }) => (
          <RadioRow
            key={appearance}
            title={APPEARANCE_LABELS[appearance]}
            subtitle={subtitle}
            leading={<ThemePreview appearance={appearance} />}
            isSelected={appearance === selectedAppearance}
            onSelect={() => updateSettings({ appearance })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
};
