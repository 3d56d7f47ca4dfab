// Renders the illustration of each product category into the server's image directory.
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {PRODUCT_CATEGORIES} from '@torit/domain';
import {chromium} from 'playwright-core';
import {drawIllustration} from './illustrations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/src/catalog/images');
const IMAGE_SIZE_PX = 480;

async function renderIllustrations(): Promise<void> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
  const browser = await chromium.launch({executablePath});
  try {
    const page = await browser.newPage({viewport: {width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX}});
    for (const category of PRODUCT_CATEGORIES) {
      await page.setContent(`<body style="margin: 0">${drawIllustration(category)}</body>`);
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${category}.png`)});
    }
  } finally {
    await browser.close();
  }
}

void renderIllustrations();
