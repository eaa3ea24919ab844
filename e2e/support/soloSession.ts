import type { Page } from '@playwright/test';

import type { SoloFieldName } from '@/domain/solo/soloFields';

/** Types `values` into the open Solo setup. */
export async function fillSoloSetup(page: Page, values: Partial<Record<SoloFieldName, number>>) {
  for (const [name, value] of Object.entries(values)) {
    const input = page.getByTestId(`solo-${name}`);
    await input.click();
    await input.pressSequentially(String(value));
    await input.blur();
  }
}
