import type { CDPSession, Page } from '@playwright/test';

import { SIZES } from '@/constants/sizes';

export interface ScreenSize {
  viewport: { width: number; height: number };
  /** The status bar and the home indicator, in points. */
  insets: { top: number; bottom: number };
}

export const SCREEN_SIZES = {
  smallPhone: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
} satisfies Record<string, ScreenSize>;

/** An override lasts as long as the session that set it. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function setScreenSize(page: Page, { viewport, insets }: ScreenSize): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export function isTabletLayout(page: Page): boolean {
  return (page.viewportSize()?.width ?? 0) >= SIZES.minTabletWidth;
}
