import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormField } from '@/components/form/FormField';
import { MAX_POST_PHOTO_COUNT } from '@/domain/community/contentRules';
import type { DraftForm } from '@/hooks/community/useDraftForm';
import { RADIUS, SPACING } from '@/theme';

import { DraftPhotoGrid } from './DraftPhotoGrid';

const SOURCE_BUTTONS = {
  camera: { label: 'Camera', icon: Camera },
  gallery: { label: 'Gallery', icon: Images },
};

interface DraftPhotosFieldProps {
  form: DraftForm;
  isDisabled: boolean;
}

function getHint({ photos, availableSources, isPicking }: DraftForm): string {
  if (isPicking) return 'Preparing your photos…';
  if (photos.length > 0) return `${photos.length} of ${MAX_POST_PHOTO_COUNT} photos`;
  const hint = `Add 1 to ${MAX_POST_PHOTO_COUNT} photos. Location data is removed.`;
  return availableSources.includes('camera')
    ? hint
    : `${hint} To take a photo, allow the camera in Settings.`;
}

export const DraftPhotosField = ({ form, isDisabled }: DraftPhotosFieldProps): ReactElement => {
  const { photos, photosError, availableSources, isPicking, addPhotos, removePhoto } = form;

  return (
    <FormField label="Photos" error={photosError} hint={getHint(form)}>
      <View style={styles.content}>
        {photos.length > 0 ? (
          <DraftPhotoGrid
            photos={photos}
            isDisabled={isDisabled || isPicking}
            onRemove={removePhoto}
          />
        ) : null}
        {photos.length < MAX_POST_PHOTO_COUNT ? (
          <View style={styles.sources}>
            {availableSources.map((source) => (
              <Button
                key={source}
                {...SOURCE_BUTTONS[source]}
                variant="tinted"
                size="compact"
                isDisabled={isDisabled || isPicking}
                onPress={() => addPhotos(source)}
                style={[styles.source, photos.length === 0 && styles.largeSource]}
              />
            ))}
          </View>
        ) : null}
      </View>
    </FormField>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  sources: { flexDirection: 'row', gap: SPACING.sm },
  source: { flex: 1, borderRadius: RADIUS.input },
  largeSource: { minHeight: 96 },
});
