import { test as baseTest, expect } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** 09:00 in the time zone of playwright.config.ts. */
const START_TIME = '2027-03-15T09:00:00+01:00';

/**
 * Fails a test if any of its pages throws or sends a request beyond localhost. Time starts at START_TIME and runs at
 * normal speed; `advanceTime` skips ahead.
 */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const violations: string[] = [];
    context.on('weberror', (webError) => violations.push(`Uncaught ${webError.error().stack}`));
    context.on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname !== '' && !LOOPBACK_HOSTNAMES.includes(hostname)) violations.push(`Request to ${request.url()}`);
    });
    await context.clock.install({ time: START_TIME });
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
