import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

interface OfflineNoticeProps {
  message: string;
  isRetrying: boolean;
  onRetry: () => void;
}

export const OfflineNotice = ({
  message,
  isRetrying,
  onRetry,
}: OfflineNoticeProps): ReactElement => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice icon={CloudOff} tone="high" title="Offline" message={message} />
      </View>
      <IconButton
        icon={RotateCw}
        label="Try again"
        variant="plain"
        color="high"
        isDisabled={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.highTint,
  },
  notice: { flex: 1 },
}));
