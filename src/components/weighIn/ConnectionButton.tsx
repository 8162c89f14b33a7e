import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Touchable } from '@/components/common/Touchable';
import { Sheet } from '@/components/overlay/Sheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWeighInStore } from '@/store/weighInStore';
import { MIN_TOUCH_SIZE } from '@/theme';

import { CONNECTION_BADGES, ConnectionBadge } from './ConnectionBadge';
import { ConnectionCard } from './ConnectionCard';

/** The connection state as a button that shows its cause and its remedy. */
export const ConnectionButton = (): ReactElement => {
  const navigation = useAppNavigation();
  const connectionStatus = useWeighInStore((state) => state.connectionStatus);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function openPairScale(): void {
    closeSheet();
    navigation.navigate('PairScale', { isOnboarding: false });
  }

  return (
    <>
      <Touchable
        aria-label={`Scale: ${CONNECTION_BADGES[connectionStatus].label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <ConnectionBadge />
      </Touchable>
      <Sheet
        title="Your scale"
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}
      >
        <ConnectionCard onPair={openPairScale} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
