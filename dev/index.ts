import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DesktopPreview } from './browser/DesktopPreview';
import { createDevServices } from './createDevServices';
import { DevApp } from './DevApp';
import { getPanelLayout } from './panel/getPanelLayout';

const panelLayout = getPanelLayout();

if (panelLayout === 'side') {
  registerRootComponent(DesktopPreview);
} else {
  const { services, controls } = createDevServices();
  globalThis.devControls = controls;
  registerRootComponent(() =>
    createElement(DevApp, { services, controls, hasPanel: panelLayout === 'docked' }),
  );
}
