/** Draws the app's icons and the sheet of expressions. Needs Chromium and ImageMagick on PATH. */
import { execFileSync } from 'node:child_process';

import { chromium, type Browser } from '@playwright/test';

import { chromiumPath } from '../preview';
import { ICONS } from './icons';
import { sheetPage } from './sheet';

const SHEET_WIDTH = 2200;
const FEW_COLOURS = ['+dither', '-colors', '255', '-alpha', 'off'];

type Artwork = { page: string; width: number; finish: string[] };

async function save(browser: Browser, file: string, { page, width, finish }: Artwork) {
  const tab = await browser.newPage({ viewport: { width, height: width } });
  await tab.setContent(`<!doctype html><body style="margin: 0">${page}</body>`);
  const input = await tab.screenshot({ fullPage: true, omitBackground: true });
  execFileSync('convert', ['png:-', ...finish, '-strip', file], { input });
  console.log(file);
}

async function main() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    for (const icon of ICONS) await save(browser, `assets/images/${icon.name}.png`, icon);
    const sheet = { page: sheetPage(), width: SHEET_WIDTH, finish: FEW_COLOURS };
    await save(browser, 'docs/images/expressions.png', sheet);
  } finally {
    await browser.close();
  }
}

void main();
