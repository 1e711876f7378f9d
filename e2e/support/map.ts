import type { Device } from './device';

/** Drags the visible map by the given number of points, starting at its center. */
export async function dragMap({ page, t }: Device, deltaX: number, deltaY: number) {
  const box = (await page.getByRole('region', { name: t('places.map') }).boundingBox())!;
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + deltaX, startY + deltaY, { steps: 4 });
  await page.mouse.up();
}
