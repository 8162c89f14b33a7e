import { useFonts } from 'expo-font';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SOURCES, LIGHT_COLORS, RADIUS, SHADOW, SPACING } from '@/theme';

import type { DevControls } from '../DevControls';
import { ControlPanel } from '../panel/ControlPanel';
import { HIDDEN_PANEL_PATH } from '../panel/getPanelLayout';

/** Runs the app in a frame of phone size, so that its modals and dimensions are a phone's. */
export const DesktopPreview = (): ReactElement => {
  useFonts(FONT_SOURCES);
  const [controls, setControls] = useState<DevControls>();

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>): void {
    setControls(event.currentTarget.contentWindow?.window.devControls);
  }

  return (
    <View style={styles.page}>
      <View style={[styles.column, styles.phone]}>
        <iframe
          title="Kinscale"
          src={HIDDEN_PANEL_PATH}
          onLoad={handleLoad}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <View style={[styles.column, styles.panel]}>
        {controls ? <ControlPanel controls={controls} /> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.md,
    backgroundColor: '#DDE3E1',
  },
  column: {
    height: '100%',
    maxHeight: 844,
    borderRadius: RADIUS.sheet,
    backgroundColor: LIGHT_COLORS.background,
    overflow: 'hidden',
  },
  phone: { width: 390, boxShadow: SHADOW.floating },
  panel: { width: 340, flexShrink: 1 },
});
