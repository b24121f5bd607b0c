import { describe, expect, it } from 'vitest';
import type { PdfBlock } from '../src/pdf/blocks.ts';
import { renderPdf } from '../src/pdf/render-pdf.ts';
import { splitIntoRuns } from '../src/pdf/text-runs.ts';
import { uploadPhoto } from './support/files.ts';
import { updateOrganisation } from './support/organisations.ts';
import { extractPdfText } from './support/pdf.ts';
import { createTestClient } from './support/test-client.ts';

async function renderText(...blocks: PdfBlock[]): Promise<string> {
  const client = await createTestClient();
  return extractPdfText(await renderPdf(client.getContext(), { title: 'Statement', blocks }));
}

describe('renderPdf', () => {
  it.each(['Nguyễn', 'Łukasz', 'Ольга', '李明', 'محمد علي'])('prints the name %s', async (name) => {
    const text = await renderText({ type: 'paragraph', text: `Signed by ${name} today` });

    expect(text).toContain(name);
  });

  it('keeps a letter extractable after an earlier document used only its accented form', async () => {
    await renderText({ type: 'paragraph', text: 'Žż Ĵĵ' });

    expect(await renderText({ type: 'paragraph', text: 'Zz Jj' })).toContain('Zz Jj');
  });

  it('marks a character that no font covers', async () => {
    expect(await renderText({ type: 'paragraph', text: 'aกb' })).toContain('a\ufffdb');
  });

  it('breaks a word that is wider than the page', async () => {
    const text = await renderText({ type: 'paragraph', text: 'x'.repeat(500) });

    expect(text.match(/x/g)).toHaveLength(500);
  });

  it('breaks a hyphenated name that is wider than its column at the hyphen', async () => {
    const columns = [{ header: 'Name' }, { header: 'Note', weight: 4 }];

    const text = await renderText({ type: 'table', columns, rows: [['Featherstone-Cholmondeley']] });

    expect(text).toContain('Cholmondeley');
  });

  it('keeps totals together on one page', async () => {
    const totals = ['Subtotal', 'Tax', 'Paid', 'Balance'].map((label) => ({ label, value: '1' }));

    const text = await renderText({ type: 'custom', height: 530, draw() {} }, { type: 'totals', totals });

    expect(text).toMatch(/Page 1 of 2.*Subtotal/);
  });

  it('keeps the title in the footer beside a long organisation name', async () => {
    const client = await createTestClient();
    await updateOrganisation(client, { name: 'Humane Society '.repeat(8) });

    const content = await renderPdf(client.getContext(), { title: 'Statement', blocks: [] });

    expect(extractPdfText(content).match(/Statement/g)).toHaveLength(2);
  });

  it('repeats the table header on each numbered page', async () => {
    const rows = Array.from({ length: 50 }, (_, index) => [`Row ${index + 1}`]);

    const text = await renderText({ type: 'table', columns: [{ header: 'Description' }], rows });

    expect(text).toMatch(/Description Row 1 .*Page 1 of 2 Description .*Row 50 .*Page 2 of 2/);
  });

  it("embeds the organisation's logo", async () => {
    const client = await createTestClient();
    await updateOrganisation(client, { logoKey: (await uploadPhoto(client)).key });

    const content = await renderPdf(client.getContext(), { title: 'Statement', blocks: [] });

    expect(content.includes('/DCTDecode')).toBe(true);
  });
});

describe('splitIntoRuns', () => {
  it('keeps an English label before a long Arabic value', () => {
    const runs = splitIntoRuns('Owner: محمد عبد الله, شارع النيل القاهرة');

    expect(runs.map((run) => run.script)).toEqual(['latin', 'arabic']);
  });

  it('orders the runs of an Arabic line from right to left', () => {
    const runs = splitIntoRuns('أوافق على تبني Bo اليوم');

    expect(runs.map((run) => run.text.trim())).toEqual(['اليوم', 'Bo', 'أوافق على تبني']);
  });
});
