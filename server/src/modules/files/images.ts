import sharp, { type Sharp } from 'sharp';
import { BusinessRuleError } from '../../http/errors.ts';
import { decodeHeic } from './heic.ts';

const HEIC_TYPES = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence'];
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/avif', ...HEIC_TYPES];

const MAX_IMAGE_EDGE = 4096;
const MAX_INPUT_PIXELS = 120_000_000;
const THUMBNAIL_EDGE = 480;

// The libvips operation cache retains decoded images, and no image is processed twice.
sharp.cache(false);

async function openImage(content: Buffer, contentType: string): Promise<Sharp> {
  if (!HEIC_TYPES.includes(contentType)) {
    return sharp(content, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
  }
  const { data, width, height } = await decodeHeic(content);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function resizeImage(source: Sharp, maxEdge: number): Sharp {
  return source.clone().resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
}

export function resizeToJpeg(source: Sharp, maxEdge: number): Promise<Buffer> {
  return resizeImage(source, maxEdge).flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
}

/**
 * Re-encodes `content` upright and without metadata, which removes its location, and renders a JPEG thumbnail.
 * A PNG stays a PNG, to keep transparency and sharp text; any other type becomes a JPEG.
 */
export async function processImage(content: Buffer, contentType: string) {
  const isPng = contentType === 'image/png';
  try {
    const source = await openImage(content, contentType);
    const [image, thumbnail] = await Promise.all([
      isPng ? resizeImage(source, MAX_IMAGE_EDGE).png().toBuffer() : resizeToJpeg(source, MAX_IMAGE_EDGE),
      resizeToJpeg(source, THUMBNAIL_EDGE),
    ]);
    return { content: image, thumbnail, contentType: isPng ? 'image/png' : 'image/jpeg' };
  } catch {
    throw new BusinessRuleError(
      'unreadable_image',
      'This image is damaged or too large to open. Try another one.',
    );
  }
}
