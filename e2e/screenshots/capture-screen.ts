import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { SCREEN_SIZES, type ScreenSize, setScreenSize } from '@/e2e/support/screen-sizes';

interface Variant {
  size: ScreenSize;
  colorScheme: 'light' | 'dark';
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');
const IDLE_DURATION_MS = 250;
const MAX_IDLE_WAIT_MS = 2000;

const { smallPhone, phone, tablet } = SCREEN_SIZES;
const DEFAULT_VARIANT: Variant = { size: phone, colorScheme: 'light' };
const TABLET_DARK_VARIANT: Variant = { size: tablet, colorScheme: 'dark' };
/** Between them, these cover both layouts and both palettes. */
const AUDITED_VARIANTS = [DEFAULT_VARIANT, TABLET_DARK_VARIANT];
/** Ordered so that each step changes either the size or the color scheme. */
const ALL_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { size: phone, colorScheme: 'dark' },
  { size: smallPhone, colorScheme: 'dark' },
  { size: smallPhone, colorScheme: 'light' },
  { size: tablet, colorScheme: 'light' },
  TABLET_DARK_VARIANT,
];

/** Waits until the DOM stops changing. The upper limit is for endless animations, such as a skeleton. */
async function waitForIdleDom(page: Page): Promise<void> {
  await page.evaluate(
    ([idleDurationMs, maxWaitMs]) =>
      new Promise<void>((resolve) => {
        let idleTimer = setTimeout(stopWaiting, idleDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(stopWaiting, idleDurationMs);
        });
        function stopWaiting(): void {
          observer.disconnect();
          requestIdleCallback(() => resolve(), { timeout: maxWaitMs });
        }
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(stopWaiting, maxWaitMs);
      }),
    [IDLE_DURATION_MS, MAX_IDLE_WAIT_MS],
  );
}

async function applyVariant(page: Page, { size, colorScheme }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await setScreenSize(page, size);
  await waitForIdleDom(page);
  await expect(page.getByRole('img').and(page.locator('[aria-busy=true]'))).toHaveCount(0);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode skips the second page that axe otherwise opens to merge the results of frames.
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      // A native scroll view needs no tab stop: screen readers and keyboards scroll it directly.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary ?? ''}`));
}

/**
 * Checks the accessibility of the current state. Under `npm run screenshots` it also writes
 * `output/screenshots/<name>-<width>x<height>-<colorScheme>.png` for each variant.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const writesFiles = test.info().project.name === 'screenshots';
  await page.mouse.move(0, 0);
  for (const variant of writesFiles ? ALL_VARIANTS : AUDITED_VARIANTS) {
    const { width, height } = variant.size.viewport;
    const variantName = `${name}-${width}x${height}-${variant.colorScheme}`;
    await applyVariant(page, variant);
    if (writesFiles) await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${variantName}.png`) });
    if (AUDITED_VARIANTS.includes(variant)) {
      expect
        .soft(await findSeriousViolations(page), `accessibility violations in ${variantName}`)
        .toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
