import { ApiError, PHOTO_MAX_EDGE, PHOTO_MAX_PIXELS } from '@tern/protocol';
import sharp, { type Sharp } from 'sharp';

const THUMBNAIL_MAX_EDGE = 800;
const PLACEHOLDER_MAX_EDGE = 16;
// sharp also reads SVG, whose rendering time the sender could choose.
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  placeholder: string;
  width: number;
  height: number;
}

/** sharp writes no metadata unless asked to, which removes the location. */
function resizeImage(image: Buffer, maxEdge: number): Sharp {
  // The default `failOn` also refuses JPEGs that every viewer opens, such as those with padding between segments.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

async function assertPhotoHeader(original: Buffer): Promise<void> {
  const { format, width, height } = await sharp(original, { limitInputPixels: false }).metadata();
  if (!INPUT_FORMATS.includes(format)) {
    throw new ApiError('image_invalid', `Image format ${format} is not one of ${INPUT_FORMATS.join(', ')}`);
  }
  if (width * height > PHOTO_MAX_PIXELS) {
    throw new ApiError('image_too_large', `${width} x ${height} exceeds the limit of ${PHOTO_MAX_PIXELS} pixels`);
  }
}

/** Returns upright JPEG copies of `original`. Throws `image_invalid` or `image_too_large`. */
export async function encodePhoto(original: Buffer): Promise<EncodedPhoto> {
  try {
    await assertPhotoHeader(original);
    const { data: full, info } = await resizeImage(original, PHOTO_MAX_EDGE)
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await resizeImage(full, THUMBNAIL_MAX_EDGE).jpeg({ quality: 80 }).toBuffer();
    const placeholder = await resizeImage(thumbnail, PLACEHOLDER_MAX_EDGE).webp({ quality: 60 }).toBuffer();
    return {
      full,
      thumbnail,
      placeholder: `data:image/webp;base64,${placeholder.toString('base64')}`,
      width: info.width,
      height: info.height,
    };
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('image_invalid', `Decoding failed: ${String(error)}`);
  }
}
