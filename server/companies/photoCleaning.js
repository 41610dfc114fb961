import sharp from 'sharp';
import { LIMITS } from '../../domain/limits.js';
import { ApiError } from '../http/errors.js';

const FORMATS = ['jpeg', 'png', 'webp'];
// Enough to read a licence's small print when zoomed in.
const LONGEST_SIDE = 2400;

const refuseAsUnreadable = () => {
  throw new ApiError('photo_unreadable');
};

/** An upright, downsized JPEG without metadata. The bytes decide what a file is, not its name. */
export async function cleanPhoto(bytes) {
  if (bytes.length === 0) refuseAsUnreadable();
  // Phones write harmless oddities that the default would refuse; a cut-off file still fails.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > LIMITS.photoPixels) throw new ApiError('photo_too_large');
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseAsUnreadable);
}
