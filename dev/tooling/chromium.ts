import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Selects the browser named by CHROMIUM_PATH, or else the first installed Chromium or Chrome. */
export function getLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`No browser found (tried ${candidates.join(', ')}). Set CHROMIUM_PATH to Chromium or Chrome.`);
  }
  return { executablePath, args: ['--disable-gpu'] };
}
