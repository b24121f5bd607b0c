import sharp from 'sharp';
import { BusinessRuleError } from '../../http/errors.ts';

const MAX_IMAGE_EDGE = 4096;
const MAX_INPUT_PIXELS = 120_000_000;
const THUMBNAIL_EDGE = 480;

// The libvips operation cache retains decoded images, and no image is processed twice.
sharp.cache(false);

/**
 * Re-encodes `content` upright and without metadata, which removes its location, and renders a JPEG thumbnail.
 * A PNG stays a PNG, to keep transparency and sharp text; any other type becomes a JPEG.
 */
export async function processImage(content: Buffer, contentType: string) {
  const source = sharp(content, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
  const resizeTo = (edge: number) =>
    source.clone().resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  const encodeJpeg = (edge: number) =>
    resizeTo(edge).flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
  const isPng = contentType === 'image/png';
  try {
    const [image, thumbnail] = await Promise.all([
      isPng ? resizeTo(MAX_IMAGE_EDGE).png().toBuffer() : encodeJpeg(MAX_IMAGE_EDGE),
      encodeJpeg(THUMBNAIL_EDGE),
    ]);
    return { content: image, thumbnail, contentType: isPng ? 'image/png' : 'image/jpeg' };
  } catch {
    throw new BusinessRuleError(
      'unreadable_image',
      'This image is damaged or too large to open. Try another one.',
    );
  }
}
