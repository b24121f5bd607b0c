import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { lightColors, type Tone } from '../../../src/theme/colors';

const POSTER_SIZE = { width: 480, height: 300 };
const ILLUSTRATION_DIRECTORY = path.resolve(__dirname, '../../../assets/illustrations');

export interface PosterStyle {
  tone: Tone;
  /** The name of a PNG file in assets/illustrations, without its extension. */
  illustration: string;
}

/** Returns a JPEG that shows `frame` in a phone outline beside an illustration. */
export async function renderPoster(
  browser: Browser,
  frame: Buffer,
  { tone, illustration }: PosterStyle,
): Promise<Buffer> {
  const portrait = await readFile(path.join(ILLUSTRATION_DIRECTORY, `${illustration}.png`));
  const page = await browser.newPage({ viewport: POSTER_SIZE });
  await page.setContent(`
    <style>
      body { margin: 0; overflow: hidden; background: oklch(from ${lightColors[`${tone}Tint`]} 0.87 0.075 h); }
      body > * { position: fixed; }
      #circle { left: -50px; top: 40px; width: 350px; height: 350px; border-radius: 50%; background: #fff7; }
      #portrait { left: 0; bottom: 0; width: 240px; }
      #phone {
        right: 30px; top: 26px; width: 196px; rotate: 4deg; border: 6px solid ${lightColors.text};
        border-radius: 26px; box-shadow: 0 12px 28px #0004;
      }
    </style>
    <div id="circle"></div>
    <img id="portrait" src="data:image/png;base64,${portrait.toString('base64')}">
    <img id="phone" src="data:image/jpeg;base64,${frame.toString('base64')}">
  `);
  const poster = await page.screenshot({ type: 'jpeg', quality: 85 });
  await page.close();
  return poster;
}
