import type { Page } from 'playwright-core';

/** Answers every request for a PDF inside the browser, so that none reaches an official site. */
export async function stubPdfResponses(page: Page, body: Buffer | string, status = 200): Promise<void> {
  await page.route('**/*.pdf', (route) =>
    route.fulfill({ status, body, headers: { 'access-control-allow-origin': '*' } }),
  );
}
