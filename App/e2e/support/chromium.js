import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Playwright launch options for the Chromium at CHROMIUM_PATH or on PATH, with software WebGL. */
export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Chromium was not found: add it to PATH or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return {
    executablePath,
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
  };
}
