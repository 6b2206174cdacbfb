import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PATHS = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const DISABLED_FEATURES = [
  // Chromium otherwise renders its address bar's pages for each new context, at over a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // This flag replaces Playwright's own, so its entries are repeated.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'AimEnabled',
  'PreconnectToSearch',
];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || [...pathCandidates, ...USUAL_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** With a debugger attached, V8 would otherwise parse the bundle again to locate each exception that is caught. */
const V8_FLAGS = '--no-enable-lazy-source-positions';

/** Less CPU time for a short test, at the cost of realistic timings: no optimizing compiler, toolbar or emulated GPU. */
export const TEST_ARGUMENTS = [
  `--js-flags=${V8_FLAGS} --max-opt=1`,
  '--kiosk',
  '--force-prefers-reduced-motion',
  '--disable-gpu-compositing',
  '--disable-software-rasterizer',
];

/** Of two arguments with one name, Chromium takes the later. */
export function getChromiumLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--js-flags=${V8_FLAGS}`,
      `--disable-features=${DISABLED_FEATURES}`,
      // No host name resolves, so a test never fetches a map tile or reaches any outside service.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...extraArguments,
    ],
  };
}
