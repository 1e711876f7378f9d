import type { Device } from './device';

/** Drags the visible map by the given number of points, starting at its center. */
export async function dragMap({ page, t }: Device, deltaX: number, deltaY: number) {
  const box = (await page.getByRole('region', { name: t('places.map') }).boundingBox())!;
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  // With several steps, a pause between two of them would report a camera in mid-drag as idle.
  await page.mouse.move(startX + deltaX, startY + deltaY);
  await page.mouse.up();
}
