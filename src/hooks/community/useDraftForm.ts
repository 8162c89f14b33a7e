import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { postDraftSchema, type PostDraft } from '@/domain/community/contentRules';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { getPostPhotoOptions } from '@/services/community/loadDraft';
import { setDraftPhotos, setDraftText } from '@/services/community/storedDraft';
import type { PhotoSource } from '@/services/device/PhotoPicker';

export interface DraftForm extends PostDraft {
  textError: string | undefined;
  photosError: string | undefined;
  availableSources: PhotoSource[];
  isPicking: boolean;
  changeText: (text: string) => void;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (index: number) => void;
  submitDraft: () => void;
}

/** Stores every change at once, so that the draft survives the end of the app's process. */
export function useDraftForm(
  initialDraft: PostDraft,
  onSubmit: (draft: PostDraft) => void,
  onInvalid: () => void,
): DraftForm {
  const { control, handleSubmit } = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(postDraftSchema),
  });
  const textController = useController({ control, name: 'text' });
  const photosController = useController({ control, name: 'photos' });
  const photos = photosController.field.value;
  const { mutate: storeText } = useDatabaseMutation(setDraftText);
  const { mutate: storePhotos } = useDatabaseMutation(setDraftPhotos);

  function changeText(text: string): void {
    textController.field.onChange(text);
    storeText(text);
  }

  function changePhotos(newPhotos: string[]): void {
    photosController.field.onChange(newPhotos);
    storePhotos(newPhotos);
  }

  const { availableSources, isPicking, pickPhotos } = usePhotoPicker(
    getPostPhotoOptions(photos.length),
    (pickedPhotos) => changePhotos([...photos, ...pickedPhotos]),
  );

  /** Waits for the queued writes, because Android can destroy the app while the picker is open. */
  function addPhotos(source: PhotoSource): void {
    storePhotos(photos, { onSettled: () => pickPhotos(source) });
  }

  return {
    text: textController.field.value,
    photos,
    textError: textController.fieldState.error?.message,
    photosError: photosController.fieldState.error?.message,
    availableSources,
    isPicking,
    changeText,
    addPhotos,
    removePhoto: (removedIndex) =>
      changePhotos(photos.filter((_, index) => index !== removedIndex)),
    submitDraft: () => void handleSubmit((draft) => onSubmit(draft), onInvalid)(),
  };
}
