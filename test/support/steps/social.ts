import { expect } from '@playwright/test';
import { drawPicture } from '../../../dev/samples/pictures';

export const choice = ({ page }, name) => page.getByRole('radio', { name, exact: true });
export const link = ({ page }, name) => page.getByRole('link', { name, exact: true }).last();
export const shown = ({ page }, testId) => page.getByTestId(testId).filter({ visible: true });

export const photoFile = async (name, width, height) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await drawPicture(name, width, height),
});

/** Of the status player or an album. */
export const expectPosition = ({ page }, position) =>
  expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', position);

/** Drags through points that are given as shares of an element's width and height. */
export async function dragOver(element, points, { pressMs = 0 } = {}) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  const [start, ...rest] = points.map(([across, down]) => [x + across * width, y + down * height]);
  await mouse.move(...start);
  await mouse.down();
  await element.page().waitForTimeout(pressMs);
  for (const point of rest) await mouse.move(...point, { steps: 5 });
  await mouse.up();
}

export async function openStatusEditor(phone) {
  await phone.openTab('statuses');
  await phone.tap(phone.t('statuses.add'));
}
