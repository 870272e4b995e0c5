import { LIMITS } from '@matchmaking/contract';
import sharp from 'sharp';
import { Refusal, refused } from '../platform/refusal';
import type { PhotoStore } from '../platform/services';

// No upload is read twice, so a cache would only hold memory.
sharp.cache(false);

const LONGEST_SIDE = { full: 1280, thumb: 400 } as const;
export type PhotoSize = keyof typeof LONGEST_SIDE;
const SIZES = Object.keys(LONGEST_SIDE) as PhotoSize[];

// Members upload photographs: the vector and document loaders stay out of their reach.
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff']);

export function photoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

function notAnImage(): Refusal {
  return refused('not_an_image', 'That file is not a photo that can be read. Choose a JPEG or PNG picture.');
}

/** Each size as an upright JPEG with no metadata, so that no location or camera detail is kept. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  try {
    const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (!FORMATS.has(format)) throw notAnImage();
    if (width * height > LIMITS.photoPixels) {
      const message = `That photo has more than ${LIMITS.photoPixels / 1e6} megapixels. Choose a smaller one.`;
      throw new Refusal(413, 'too_large', message);
    }
    const encode = (source: Buffer, size: PhotoSize): Promise<Buffer> =>
      sharp(source, { autoOrient: true })
        .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer();
    const full = await encode(upload, 'full');
    return { full, thumb: await encode(full, 'thumb') };
  } catch (error) {
    throw error instanceof Refusal ? error : notAnImage();
  }
}

export async function storePhoto(
  store: PhotoStore,
  photoId: string,
  encoded: Record<PhotoSize, Buffer>,
): Promise<void> {
  await Promise.all(SIZES.map((size) => store.put(photoFileName(photoId, size), encoded[size])));
}

export async function discardPhotos(store: PhotoStore, photoIds: readonly string[]): Promise<void> {
  await Promise.all(photoIds.flatMap((id) => SIZES.map((size) => store.remove(photoFileName(id, size)))));
}
