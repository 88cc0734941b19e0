import type { Locator, Page } from '@playwright/test';

import type { NamedFile } from '@/dev/fakes/named-file.type';

import type { AppInstance } from './app-instance';
import { expectHeading } from './locators';

const PHOTO_SIZES = { portrait: { width: 1500, height: 2000 }, landscape: { width: 2000, height: 1500 } };

type Orientation = keyof typeof PHOTO_SIZES;

/** Draws a sheet of paper on a desk. It runs in the browser, because Node has no image encoder. */
async function drawPhoto({ width, height, heading }: { width: number; height: number; heading: string }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = '#8A6D52';
  context.fillRect(0, 0, width, height);
  context.rotate(0.015);
  context.fillStyle = '#F7F4EC';
  context.fillRect(100, 80, width - 180, height - 190);
  context.fillStyle = '#1F2937';
  context.font = 'bold 120px sans-serif';
  context.fillText(heading, 220, 340);
  context.fillStyle = '#B8BCC4';
  for (let y = 480; y < height - 260; y += 110) context.fillRect(220, y, width - 440 - (y % 3) * 160, 26);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createPhotos(page: Page, orientations: Orientation[]): Promise<NamedFile[]> {
  return Promise.all(
    orientations.map(async (orientation, index) => ({
      name: `IMG_${index + 1}.jpg`,
      bytes: await page.evaluate(drawPhoto, { ...PHOTO_SIZES[orientation], heading: `Receipt ${index + 1}` }),
    })),
  );
}

export function getPhotoLibraryButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo library/ });
}

/** Starts on the Import screen, and ends where the pages are arranged. */
export async function choosePhotos(app: AppInstance, orientations: Orientation[]): Promise<void> {
  await app.chooseFiles(getPhotoLibraryButton(app.page), await createPhotos(app.page, orientations));
  await expectHeading(app.page, 'Photos to PDF');
}
