// Chromium settings for browser tests, the gallery and benchmarks.
import which from 'which';
import { LOOPBACK_HOST } from '../../../dev/stack/environment.js';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Seoul',
};

// The headless shell is the same engine without the browser's own UI, and starts pages faster.
const CHROMIUM_PROGRAMS = ['chromium-headless-shell', 'chromium'];

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.map((program) => which.sync(program, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('chromium was not found on PATH, and CHROMIUM_PATH is unset');
  // No other host resolves, so no page or SDK can send a request beyond this computer.
  return {
    executablePath,
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`, '--disable-gpu'],
  };
}
