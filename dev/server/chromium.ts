import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser that prints PDFs and runs the browser tests. */
export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  for (const name of chosen ? [chosen] : NAMES) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    chosen
      ? `CHROMIUM_PATH is ${chosen}, but there is no such program.`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}
