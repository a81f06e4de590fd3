import { chromium } from 'playwright-core';
import { findChromium } from './chromium.ts';

/** 54 points, as on the phone. */
const MARGIN = '0.75in';

/** Prints HTML on US Letter, with scripts and the network off. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({
      format: 'Letter',
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
