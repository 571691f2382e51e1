import { test as base, expect } from '@playwright/test';
import { learnerOn } from './learner';
import { spawnServer } from './serverProcess';

export { expect };

/** Each test has the production build, served by the real server, and fails on any uncaught error. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures that it needs from the pattern
    async ({}, provide) => {
      const server = await spawnServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  learner: async ({ page, server }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(learnerOn(page, server.url));
    expect(errors).toEqual([]);
  },
});

/** Waits until the service worker serves this page, then empties the HTTP cache, which would hide its misses. */
export async function installed(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

/** Starts the page's clock at a moment. It runs on from there. */
export const startClock = (page, time) => page.clock.install({ time });

/** Lets time pass while the app is in the background. */
export async function skipTo(page, time) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
