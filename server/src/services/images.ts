import sharp from 'sharp';
import { ApiError } from '../http/apiError.js';

const MAX_INPUT_PIXEL_COUNT = 4096 * 4096;

/** Tried in order until the result is within the size limit. */
const ENCODING_STEPS = [
  { edgeRatio: 1, quality: 85 },
  { edgeRatio: 1, quality: 65 },
  { edgeRatio: 0.7, quality: 60 },
  { edgeRatio: 0.4, quality: 50 },
];

// The allowlist of decoders. Input in any other format, such as SVG, is never parsed.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

interface ImageOptions {
  /** The request field to name in an error. */
  fieldName: string;
  maxEdgePixels: number;
  maxBase64Length: number;
}

function encodeJpeg(input: Buffer, maxEdgePixels: number, quality: number): Promise<Buffer> {
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();
}

/** Returns `base64` as an upright JPEG without metadata, or throws `invalid_image`. */
export async function reencodeImage(
  base64: string,
  { fieldName, maxEdgePixels, maxBase64Length }: ImageOptions,
): Promise<Buffer> {
  const input = Buffer.from(base64, 'base64');
  const maxByteCount = Math.floor(maxBase64Length / 4) * 3;
  try {
    for (const { edgeRatio, quality } of ENCODING_STEPS) {
      const output = await encodeJpeg(input, Math.round(maxEdgePixels * edgeRatio), quality);
      if (output.length <= maxByteCount) return output;
    }
  } catch (error) {
    throw new ApiError(
      'invalid_image',
      `${fieldName}: Must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels`,
      { cause: error },
    );
  }
  throw new ApiError(
    'invalid_image',
    `${fieldName}: Exceeds ${maxBase64Length} base64 characters after re-encoding`,
  );
}
