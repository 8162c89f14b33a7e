import { useMutation, useQuery } from '@tanstack/react-query';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import { presentSystemModal } from '@/hooks/useModalQueue';
import { useServices } from '@/hooks/useServices';
import type { PhotoOptions, PhotoPicker, PhotoSource } from '@/services/device/PhotoPicker';
import { showErrorToast } from '@/store/toastStore';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'gallery'];

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Kinscale isn’t allowed to use the camera.',
  gallery: 'Kinscale isn’t allowed to see your photos.',
};

interface PhotoPickerState {
  /** The sources whose permission is not denied. */
  availableSources: PhotoSource[];
  isPicking: boolean;
  pickPhotos: (source: PhotoSource) => void;
}

async function listAvailableSources(photoPicker: PhotoPicker): Promise<PhotoSource[]> {
  const denials = await Promise.all(
    PHOTO_SOURCES.map((source) => photoPicker.isSourceDenied(source)),
  );
  return PHOTO_SOURCES.filter((_, index) => !denials[index]);
}

/** Calls `onPicked` with base64 JPEGs. Reports a denial or an unreadable photo in a toast. */
export function usePhotoPicker(
  options: PhotoOptions,
  onPicked: (photos: string[]) => void,
): PhotoPickerState {
  const { photoPicker, linkOpener } = useServices();
  const sourcesQuery = useQuery({
    queryKey: ['photoSources'],
    queryFn: () => listAvailableSources(photoPicker),
  });
  useForegroundListener(() => void sourcesQuery.refetch());

  const pickMutation = useMutation({
    mutationFn: (source: PhotoSource) =>
      presentSystemModal(() => photoPicker.pickPhotos(source, options)),
    onSuccess: (result, source) => {
      if (result.status === 'picked') onPicked(result.photos);
      if (result.status === 'denied') {
        showErrorToast(DENIED_MESSAGES[source], {
          label: 'Open Settings',
          onPress: () => void linkOpener.openAppSettings(),
        });
        void sourcesQuery.refetch();
      }
    },
    onError: () => showErrorToast('That photo couldn’t be read. Try another one.'),
  });

  return {
    availableSources: sourcesQuery.data ?? PHOTO_SOURCES,
    isPicking: pickMutation.isPending,
    pickPhotos: pickMutation.mutate,
  };
}
