import { setTimeout } from 'node:timers/promises';

import type { i18n as I18n } from 'i18next';
import type { Browser, Page, Request, ViewportSize } from 'playwright-core';

import { RENDER_ERROR_MESSAGE } from '../companion/protocol';
import { DEVICE_SCALE_FACTOR } from './phones';

const QUIET_PERIOD_MS = 400;
const POLL_INTERVAL_MS = 50;
const STEP_TIMEOUT_MS = 20_000;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface RenderContext {
  browser: Browser;
  i18n: I18n;
  saveImage(name: string, png: Buffer): Promise<void>;
}

export interface RenderTask {
  name: string;
  render(context: RenderContext): Promise<void>;
}

/** Runs `task` in an isolated page. Rejects if the page throws, or logs a warning or an error. */
export async function runInPage(
  { browser, i18n }: RenderContext,
  { width, height }: ViewportSize,
  task: (page: Page) => Promise<void>,
): Promise<void> {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    hasTouch: true,
    locale: i18n.language,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const problems = new Set<string>();
  page.on('pageerror', (error) => problems.add(`Page error: ${error.message}`));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    const isExpected = message.text().includes(RENDER_ERROR_MESSAGE);
    if (isProblem && !isExpected) {
      problems.add(`Console ${message.type()}: ${message.text()}`);
    }
  });
  await task(page).catch((error) => problems.add(String(error)));
  await page.close();
  if (problems.size > 0) throw new Error([...problems].join('\n'));
}

/** Returns a function that waits until the page's only requests are those that the device holds. */
export function trackRequests(page: Page, getHeldCallCount: () => number): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;
  function handleRequestEnd(request: Request): void {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on('request', (request) => {
    if (request.resourceType() !== 'eventsource') pendingRequests.add(request);
  });
  page.on('requestfinished', handleRequestEnd).on('requestfailed', handleRequestEnd);

  return async () => {
    const deadline = Date.now() + STEP_TIMEOUT_MS;
    lastActivityTime = Date.now();
    while (
      pendingRequests.size > getHeldCallCount() ||
      Date.now() - lastActivityTime < QUIET_PERIOD_MS
    ) {
      if (Date.now() > deadline)
        throw new Error(`The app was not idle after ${STEP_TIMEOUT_MS} ms`);
      // This also waits for a page that is too busy to send its next request.
      await page.evaluate(() => document.fonts.ready);
      await setTimeout(POLL_INTERVAL_MS);
    }
  };
}
