import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';

/** 'other' covers Greek, Cyrillic, Devanagari and the Latin letters that Figtree lacks. */
export type Script = 'latin' | 'arabic' | 'cjk' | 'other';

const FONT_PATHS = {
  latin: 'figtree/400Regular/Figtree_400Regular.ttf',
  latinBold: 'figtree/600SemiBold/Figtree_600SemiBold.ttf',
  other: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  otherBold: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  arabicBold: 'noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf',
  cjk: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
};

// Decoding a font's layout tables takes longer than rendering a document, so parsed fonts are shared.
const parsedFonts = new Map<string, Font>();
// The CJK font is 10 MB, so the garbage collector may release it between documents.
let cjkFontReference: WeakRef<Font> | undefined;

function loadFont(fontPath: string): Font {
  const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/${fontPath}`);
  const font = parseFont(readFileSync(filePath));
  if ('fonts' in font) throw new Error(`${fontPath} is a font collection; expected a single font`);
  return font;
}

/** Returns the font for `script`, loading it on first use. */
export function getFont(script: Script, isBold = false): Font {
  if (script === 'cjk') {
    const font = cjkFontReference?.deref() ?? loadFont(FONT_PATHS.cjk);
    cjkFontReference = new WeakRef(font);
    return font;
  }
  const fontPath = FONT_PATHS[isBold ? (`${script}Bold` as const) : script];
  const font = parsedFonts.get(fontPath) ?? loadFont(fontPath);
  parsedFonts.set(fontPath, font);
  return font;
}
