import { type Browser, chromium } from 'playwright-core';
import which from 'which';

/** The browser can resolve no host but this machine. */
export async function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || (await which('chromium')),
    args: [
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ...extraArguments,
    ],
  });
}
