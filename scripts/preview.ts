import { execFileSync } from 'node:child_process';
import { chromium, type Page } from '@playwright/test';

/** Wide enough for the dev panel to stand beside the phone. */
export const DESK_WINDOW = { width: 1000, height: 880 };

export function chromiumPath(): string {
  return process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

/** Drives the browser preview as its owner would. */
export function ownerOf(page: Page) {
  const phone = page.getByTestId('dev-phone');
  return {
    phone,
    tap: (name: string | RegExp) => phone.getByRole('button', { name }).last().click(),
    skipOnboarding: () => page.getByTestId('dev-skip-onboarding').click(),
    spoken: (words: string | RegExp) => page.getByTestId('dev-spoken').filter({ hasText: words }),
    setPanel: (group: string, name: string) =>
      page
        .getByRole('group', { name: group, exact: true })
        .getByRole('button', { name, exact: true })
        .click(),
    async say(words: string) {
      await page.getByText('microphone on').waitFor();
      await page.getByTestId('dev-say').fill(words);
      await page.getByTestId('dev-say').press('Enter');
    },
  };
}

/** Runs a script against the preview that `npm run dev` is serving, on an afternoon. */
export async function inPreview(script: (page: Page) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({ viewport: DESK_WINDOW });
    await page.goto('http://localhost:8081', { timeout: 0 });
    await ownerOf(page).setPanel('Hour', '2 pm');
    await script(page);
  } finally {
    await browser.close();
  }
}
