import type { Page } from '@playwright/test';

const DEVICES = {
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 0, left: 0, right: 0 } },
  '844x390': { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  '640x360': { width: 640, height: 360, insets: { top: 24, bottom: 0, left: 0, right: 0 } },
};
const LAYOUT_DELAY_MS = 450;

/** Sets the viewport and the safe-area insets of a phone. */
export async function emulateDevice(page: Page, deviceName: keyof typeof DEVICES) {
  const { insets, ...viewport } = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** A browser has no system text size, so this returns CSS that scales text as AppText does. */
function createLargeTextCss(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')]
      .map((element, index) => {
        element.dataset.textIndex = String(index);
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (/ionicons/i.test(fontFamily) || parseFloat(fontSize) >= 28) return '';
        return `[data-text-index="${index}"] { font-size: calc(${fontSize} * 1.3) !important; line-height: calc(${lineHeight} * 1.3) !important }`;
      })
      .join('\n'),
  );
}

/** Saves screenshots/<name>.<variant>.png at both portrait sizes, at 130% text, and in landscape. */
export async function captureScreen(page: Page, name: string, { hasLandscape = false } = {}) {
  const saveScreenshot = (variant: string, css = '') =>
    page.screenshot({
      path: `screenshots/${name}.${variant}.png`,
      style: `[data-testid="dev-menu"] { display: none } ${css}`,
    });

  await emulateDevice(page, '360x640');
  await saveScreenshot('360x640');
  await saveScreenshot('360x640-large-text', await createLargeTextCss(page));
  if (hasLandscape) {
    await emulateDevice(page, '844x390');
    await saveScreenshot('844x390');
    await emulateDevice(page, '640x360');
    await saveScreenshot('640x360');
  }
  await emulateDevice(page, '390x844');
  await saveScreenshot('390x844');
}
