import { z } from 'zod/v3';

import { countCodePoints } from '@/domain/text/countCodePoints';

export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_POST_PHOTO_COUNT = 4;

/** Surrounding whitespace does not count, because it is trimmed before the text is sent. */
export function getContentLength(text: string): number {
  return countCodePoints(text.trim());
}

export function getExcessLengthMessage(text: string, maxLength: number): string | undefined {
  const excessLength = getContentLength(text) - maxLength;
  if (excessLength <= 0) return undefined;
  return `Shorten this by ${excessLength} ${excessLength === 1 ? 'character' : 'characters'}.`;
}

export function isValidContentText(text: string, maxLength: number): boolean {
  const length = getContentLength(text);
  return length >= 1 && length <= maxLength;
}

export const postDraftSchema = z.object({
  text: z
    .string()
    .refine(
      (text) => isValidContentText(text, MAX_POST_LENGTH),
      'Write a few words to go with your photos.',
    ),
  /** Base64 JPEGs. */
  photos: z.array(z.string()).min(1, 'Add at least one photo.').max(MAX_POST_PHOTO_COUNT),
});

export type PostDraft = z.infer<typeof postDraftSchema>;
