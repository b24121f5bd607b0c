import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { RequestContext } from '../../src/context.ts';
import { writeFileContent } from '../../src/modules/files/file-content.ts';
import { insertFile } from '../../src/modules/files/files.service.ts';

const PHOTO_WIDTH = 900;
const BACKGROUNDS = ['#FFE2A8', '#A9DCC9', '#CFE0FA', '#FAD3C4', '#CDBFF0', '#E2ECB9', '#C9E7EE'];
const HEAD_TILTS = [5, -6, 2, 8, -3];

export interface Portrait {
  /** A file in `portraits/`, without its extension. */
  fileName: string;
  /** Maps a fill colour of the drawing to its replacement. */
  recolouring?: Record<string, string>;
}

/** `variant` selects the background, head tilt and mirroring, so animals that share a drawing look different. */
async function renderPortrait({ fileName, recolouring = {} }: Portrait, variant: number): Promise<Buffer> {
  const source = await readFile(new URL(`portraits/${fileName}.svg`, import.meta.url), 'utf8');
  const svg = source
    .replace(/#[0-9A-F]{6}/g, (colour) => recolouring[colour] ?? colour)
    .replace(/(?<=<rect [^>]*fill=")[^"]+/, `${BACKGROUNDS[variant % BACKGROUNDS.length]}`)
    .replace(/(?<=rotate\()-?\d+(?= 200 240)/, `${HEAD_TILTS[variant % HEAD_TILTS.length]}`);
  return sharp(Buffer.from(svg))
    .resize(PHOTO_WIDTH)
    .flop(variant % 2 === 1)
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Stores the rendered portrait as an upload and returns its key, for an animal's `photoKeys`. */
export async function uploadPortrait(
  context: RequestContext,
  portrait: Portrait,
  variant: number,
): Promise<string> {
  const file = { name: `${portrait.fileName}.jpg`, content: await renderPortrait(portrait, variant) };
  const content = await writeFileContent(context, file);
  return insertFile(context, content, { kind: 'photo', readPermission: 'animals:read' }).key;
}
