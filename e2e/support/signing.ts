import type { Page } from '@playwright/test';
import { SIGNATURE_STROKE } from '../../dev/test-outcomes';
import { getControl } from './app';

/** Draws `stroke` on the pad with touch events, which would scroll the page if the pad did not prevent it. */
export async function drawSignature(page: Page, stroke = SIGNATURE_STROKE) {
  const box = await getControl(page, /^Signature pad/, 'img').boundingBox();
  if (!box) throw new Error('The signature pad is not visible');
  const session = await page.context().newCDPSession(page);
  for (const [index, { x, y }] of stroke.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Goes from "Read the contract" to a submitted signature. */
export async function signContract(page: Page) {
  await getControl(page, 'Continue to signature').click();
  await getControl(page, 'I agree to sign electronically.', 'checkbox').click();
  await drawSignature(page);
  await getControl(page, /^Sign and /).click();
}
