import { z } from 'zod';
import { idSchema, instantSchema, requiredText } from '../../http/schemas.ts';
import { contractBlockSchema } from '../contract-templates/contract-text.ts';
import { signedOutcomeTypeSchema } from '../outcomes/outcome-types.ts';
import { hasDrawnStroke } from './signature-geometry.ts';

const MAX_STROKE_COUNT = 500;
const MAX_POINT_COUNT = 20_000;
const MAX_SIGNATURE_JSON_LENGTH = 1_000_000;

export const contractSchema = z
  .object({
    id: z.string(),
    type: signedOutcomeTypeSchema,
    title: z.string(),
    body: z.string(),
    /** `body`, parsed for display. */
    blocks: z.array(contractBlockSchema),
    feeCents: z.int(),
    taxCents: z.int(),
    totalCents: z.int(),
    invoiceId: z.string().nullable(),
    signerName: z.string().nullable(),
    signedAt: z.string().nullable(),
    deviceSignedAt: z.string().nullable(),
    pdfKey: z.string().nullable(),
    pdfName: z.string().nullable(),
    pdfSha256: z.string().nullable(),
    emailedTo: z.string().nullable(),
    /** The requesting user's key for the `mac` of a forwarded signature. Absent once signed. */
    macKey: z.string().optional(),
    /** Absent without `outcomes:override`. */
    overrideReason: z.string().nullish(),
  })
  .meta({ id: 'Contract' });

/** In fractions of the pad's width. A finger can leave the pad, so the range is wider than 0 to 1. */
const coordinateSchema = z.number().min(-1).max(3);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema }).meta({ id: 'SignaturePoint' });

export const signatureSchema = z
  .object({
    signerName: requiredText(),
    hasConsented: z.boolean().refine(Boolean, 'Agree to sign electronically to continue'),
    strokes: z
      .array(z.array(pointSchema).max(MAX_POINT_COUNT))
      .max(MAX_STROKE_COUNT)
      .refine((strokes) => strokes.flat().length <= MAX_POINT_COUNT, {
        error: 'Clear the signature and sign again',
        abort: true,
      })
      .refine(hasDrawnStroke, 'Draw your signature'),
    deviceSignedAt: instantSchema.optional(),
  })
  .meta({ id: 'Signature' });

export const forwardedSignatureSchema = z.object({
  collectorId: idSchema,
  /** The Signature as JSON text, because `mac` covers its exact bytes. */
  signatureJson: z.string().max(MAX_SIGNATURE_JSON_LENGTH),
  /** The HMAC-SHA256 of `signatureJson` under the collector's `macKey`. */
  mac: z.hash('sha256'),
});

export type ForwardedSignatureInput = z.output<typeof forwardedSignatureSchema>;
export type ContractView = z.output<typeof contractSchema>;
export type SignatureInput = z.output<typeof signatureSchema>;
