import { Fragment, useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { useServices } from '@/hooks/useServices';
import type { DeviceServices } from '@/services/device/DeviceServices';

import { SingleTabGuard } from './browser/SingleTabGuard';
import type { DevControls } from './DevControls';
import { DockedPanel } from './panel/DockedPanel';

const InstanceGuard = Platform.OS === 'web' ? SingleTabGuard : Fragment;

interface DevAppProps {
  services: DeviceServices;
  controls: DevControls;
  hasPanel: boolean;
}

const AppServicesPublisher = (): null => {
  const appServices = useServices();
  useEffect(() => {
    globalThis.devAppServices = appServices;
  }, [appServices]);
  return null;
};

export const DevApp = ({ services, controls, hasPanel }: DevAppProps): ReactElement => (
  <SafeAreaProvider>
    <View style={styles.app}>
      <InstanceGuard>
        <App services={services}>
          <AppServicesPublisher />
        </App>
      </InstanceGuard>
    </View>
    {hasPanel ? <DockedPanel controls={controls} /> : null}
  </SafeAreaProvider>
);

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
