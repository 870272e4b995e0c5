import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { packageFile } from '../../server/src/package-files';
import type { Environment } from '../../server/src/platform/settings';
import { useWorld, type Person } from '../../server/tests/support';
import { programs } from '../../server/tests/support/programs';
import { Visit } from './visit';

export const webAppDir = process.env.WEB_APP_DIR || packageFile('dist/web');

const QUIET_CHROMIUM = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  colorScheme: 'dark',
};

export function launchChromium() {
  if (!programs.chromium) throw new Error('Put Chromium on PATH, or set CHROMIUM to its path.');
  if (!existsSync(join(webAppDir, 'index.html'))) throw new Error('Run `npm run build`, or set WEB_APP_DIR.');
  return chromium.launch({ executablePath: programs.chromium, args: QUIET_CHROMIUM });
}

/**
 * The real server with the exported web app, and Chromium, for the tests of one file.
 * Browsers opened in a test are closed after it, and it fails if any of their pages threw.
 */
export function useStage(environment?: Environment) {
  const world = useWorld({ WEB_APP_DIR: webAppDir, ...environment });
  const visits: Visit[] = [];
  let browser: Browser | undefined;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async ({ task }) => {
    const ended = visits.splice(0);
    for (const [index, { page, context }] of ended.entries()) {
      if (task.result?.state === 'fail' && !page.isClosed()) {
        const name = task.name.replace(/\W+/g, '-').slice(0, 80);
        await page.screenshot({ path: packageFile(`e2e/screenshots/failed/${name}-${index}.png`) });
      }
      await context.close();
    }
    expect(ended.flatMap((visit) => visit.faults)).toEqual([]);
  });
  afterAll(() => browser?.close());

  async function blankVisit(options?: BrowserContextOptions) {
    const context = await browser!.newContext({ ...PHONE, baseURL: world.url, ...options });
    context.setDefaultTimeout(20_000);
    const visit = new Visit(context, await context.newPage());
    visits.push(visit);
    return visit;
  }

  return {
    world,
    /** A new browser at a path of the site, signed out. */
    async open(path = '/', options?: BrowserContextOptions) {
      const visit = await blankVisit(options);
      await visit.page.goto(path);
      return visit;
    },
    /** A new browser in which this person is signed in, by default past onboarding. */
    async signInAs(
      person: Person,
      { onboarded, ...options }: BrowserContextOptions & { onboarded?: boolean } = {},
    ) {
      return (await blankVisit(options)).signInAs(person, { onboarded });
    },
  };
}
