import type { SignatureInput } from '../src/modules/contracts/contracts.schemas.ts';

const POINTS_PER_LETTER = 8;
const BASELINE = 0.26;

/** Returns a signature that resembles handwriting: one looping stroke per word of `signerName`. */
export function createSampleSignature(signerName: string): SignatureInput {
  const letterWidth = 0.8 / signerName.length;
  const strokes = [...signerName.matchAll(/\S+/g)].map(({ 0: word, index: wordOffset }) =>
    Array.from({ length: word.length * POINTS_PER_LETTER }, (_, pointIndex) => {
      const position = pointIndex / POINTS_PER_LETTER;
      const angle = position * 2 * Math.PI;
      const letterHeight = position < 1 ? 0.2 : 0.04 + (word.charCodeAt(position) % 5) ** 2 * 0.006;
      const rise = (letterHeight * (1 - Math.cos(angle))) / 2;
      const x =
        0.08 + (wordOffset + position) * letterWidth + Math.sin(angle) * letterHeight * 0.2 + rise * 0.3;
      return { x: Number(x.toFixed(3)), y: Number((BASELINE - rise).toFixed(3)) };
    }),
  );
  return { signerName, hasConsented: true, strokes };
}
