import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Touchable } from '@/components/common/Touchable';
import { ActionSheet, type SheetAction } from '@/components/overlay/ActionSheet';
import { toJpegDataUri } from '@/domain/photos/toJpegDataUri';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import type { PhotoOptions } from '@/services/device/PhotoPicker';
import { RADIUS, createStylesHook, useTheme } from '@/theme';

const BUTTON_SIZE = 76;
const PHOTO_OPTIONS: PhotoOptions = {
  maxCount: 1,
  maxDimension: 384,
  maxBase64Length: 150_000,
  isSquare: true,
};
const SOURCE_ACTIONS = {
  camera: { title: 'Take a photo', icon: Camera },
  gallery: { title: 'Choose from gallery', icon: Images },
};

interface ProfilePhotoButtonProps {
  photoThumb: string | null;
  onChange: (photoThumb: string | null) => void;
}

export const ProfilePhotoButton = ({
  photoThumb,
  onChange,
}: ProfilePhotoButtonProps): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { availableSources, isPicking, pickPhotos } = usePhotoPicker(PHOTO_OPTIONS, ([photo]) =>
    onChange(photo ?? photoThumb),
  );

  const actions: SheetAction[] = availableSources.map((source) => ({
    ...SOURCE_ACTIONS[source],
    onPress: () => pickPhotos(source),
  }));
  if (photoThumb)
    actions.push({
      title: 'Remove photo',
      icon: Trash,
      isDestructive: true,
      onPress: () => onChange(null),
    });

  return (
    <>
      <Touchable
        aria-label={photoThumb ? 'Change photo' : 'Add a photo'}
        disabled={isPicking}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        {photoThumb ? (
          <Avatar name="" photo={{ uri: toJpegDataUri(photoThumb) }} size={BUTTON_SIZE} />
        ) : (
          <Camera size={26} color={colors.accent} />
        )}
      </Touchable>
      <ActionSheet
        title="Profile photo"
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
}));
