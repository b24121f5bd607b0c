import type { RequestContext } from '../../context.ts';
import { formatDateTime } from '../../lib/format.ts';
import { hashSha256 } from '../../lib/tokens.ts';
import type { PdfBlock, PdfBox } from '../../pdf/blocks.ts';
import { PDF_COLORS, type PdfDocument } from '../../pdf/page.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { drawText } from '../../pdf/text.ts';
import { parseContractBlocks } from '../contract-templates/contract-text.ts';
import type { SignatureInput } from './contracts.schemas.ts';
import type { Contract, Stroke } from './contracts.tables.ts';
import { getStrokeBounds, toSmoothPath } from './signature-geometry.ts';

const PANEL_HEIGHT = 116;
const PANEL_PADDING = 12;
const SIGNATURE_WIDTH = 170;
const SIGNATURE_HEIGHT = 58;
const RECORD_INDENT = SIGNATURE_WIDTH + 20;

interface SignedContract {
  contract: Contract;
  subtitle: string;
  signature: SignatureInput;
  signedAt: string;
}

/** Scales `strokes` to fit `box`, resting on its bottom edge. */
function drawStrokes(document: PdfDocument, strokes: Stroke[], box: PdfBox): void {
  const bounds = getStrokeBounds(strokes.flat());
  const scale = Math.min(box.width / bounds.width, box.height / bounds.height);
  const top = box.y + box.height - bounds.height * scale;
  document.save().lineWidth(1.3).lineCap('round').lineJoin('round');
  for (const stroke of strokes) {
    const points = stroke.map(({ x, y }) => ({
      x: box.x + (x - bounds.x) * scale,
      y: top + (y - bounds.y) * scale,
    }));
    if (points.length > 0) document.path(toSmoothPath(points)).stroke(PDF_COLORS.text);
  }
  document.restore();
}

function formatSigningRecord(
  { organisation, user }: RequestContext,
  { contract, signature, signedAt }: SignedContract,
): string {
  const formatInstant = (instant: string) =>
    `${formatDateTime(organisation, instant)} (${organisation.timezone})`;
  return [
    'The signer agreed to sign electronically.',
    signature.deviceSignedAt && `Signed on the device: ${formatInstant(signature.deviceSignedAt)}`,
    `Received: ${formatInstant(signedAt)}`,
    `Contract ID: ${contract.id}`,
    `SHA-256 of the contract text: ${hashSha256(contract.body)}`,
    `Recorded by: ${user.name}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function createSignaturePanel(context: RequestContext, signedContract: SignedContract): PdfBlock {
  const { signerName, strokes } = signedContract.signature;
  return {
    type: 'custom',
    height: PANEL_HEIGHT,
    draw(document, panel) {
      const x = panel.x + PANEL_PADDING;
      const y = panel.y + PANEL_PADDING;
      const lineY = y + SIGNATURE_HEIGHT + 5;
      document.roundedRect(panel.x, panel.y, panel.width, panel.height, 8).fill(PDF_COLORS.tint);
      drawStrokes(document, strokes, { x, y, width: SIGNATURE_WIDTH, height: SIGNATURE_HEIGHT });
      document
        .moveTo(x, lineY)
        .lineTo(x + SIGNATURE_WIDTH, lineY)
        .lineWidth(0.5)
        .stroke(PDF_COLORS.muted);
      drawText(document, signerName, { x, y: lineY + 3, width: SIGNATURE_WIDTH, isBold: true });

      const recordBox = { x: x + RECORD_INDENT, y, width: panel.width - RECORD_INDENT - PANEL_PADDING * 2 };
      const headingHeight = drawText(document, 'Signing record', { ...recordBox, size: 9, isBold: true });
      drawText(document, formatSigningRecord(context, signedContract), {
        ...recordBox,
        y: y + headingHeight + 2,
        size: 7.5,
        color: PDF_COLORS.muted,
        maxLineCount: 8,
      });
    },
  };
}

export function renderContractPdf(context: RequestContext, signedContract: SignedContract): Promise<Buffer> {
  const { contract, subtitle } = signedContract;
  return renderPdf(context, {
    title: contract.title,
    subtitle,
    blocks: [...parseContractBlocks(contract.body), createSignaturePanel(context, signedContract)],
  });
}
