import { packageFile } from '../../server/src/package-files';
import type { AxeResults } from 'axe-core';
import axe from 'axe-core';
import { api } from '@matchmaking/contract';
import type { BrowserContext, Page, Route } from 'playwright-core';
import { expect } from 'vitest';
import { eventually, type Person } from '../../server/tests/support';

const SMALLEST_TARGET = 44;
const CONTROLS = `a[href], button, input, select, summary, textarea, ${['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map((role) => `[role=${role}]`).join()}`;
const GRAVE = ['serious', 'critical'];
/** Chromium reports every refusal and every request made offline. The app's handling of them is what is tested. */
const FAILED_REQUEST = /^Failed to load resource|^WebSocket connection to/;

/** One person's browser, with storage of its own. */
export class Visit {
  /** Uncaught errors and console errors. Any of them fails the test. */
  readonly faults: string[] = [];

  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {
    page.on('pageerror', (error) => this.faults.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
        this.faults.push(message.text());
    });
  }

  /** Stores this person's token, as after signing in on this device. */
  async storeSession(person: Person, { onboarded = true } = {}) {
    if (onboarded) await person.call(api.updateMe, { body: { onboarded } });
    const { token, userId } = person;
    const state = { token, scope: 'member', userId, dataOwnerId: userId, referralCode: null };
    await this.page.goto('/config');
    await this.page.evaluate(
      `localStorage.setItem('session', ${JSON.stringify(JSON.stringify({ state, version: 0 }))})`,
    );
  }

  async signInAs(person: Person, options?: { onboarded?: boolean }) {
    await this.storeSession(person, options);
    await this.page.goto('/');
    return this;
  }

  /** Saves `e2e/screenshots/NAME.png`, and fails on a small control or a serious or critical finding of axe. */
  async screenshot(name: string) {
    await this.page.evaluate('document.fonts.ready');
    await this.#untilStill();
    await this.page.screenshot({ path: packageFile(`e2e/screenshots/${name}.png`) });
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate<AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
    const findings = violations
      .filter(({ impact }) => GRAVE.includes(impact ?? ''))
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
      );
    expect.soft(findings, `accessibility of ${name}`).toEqual([]);
    expect.soft(await this.#smallControls(), `targets of ${name}`).toEqual([]);
  }

  /** Holds back the next request that matches, and takes the screenshot while the app waits for it. */
  async screenshotWhileWaiting(name: string, url: string, act: () => Promise<unknown>) {
    const held: Route[] = [];
    await this.page.route(url, (route) => void held.push(route), { times: 1 });
    await act();
    const request = await eventually(() => held[0], `a request to ${url}`);
    await this.screenshot(name);
    await request.continue();
  }

  #smallControls() {
    return this.page
      .locator(CONTROLS)
      .filter({ visible: true })
      .evaluateAll(
        (controls: HTMLElement[], least) =>
          controls
            .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
            .map((one) => `${one.ariaLabel ?? one.innerText}: ${one.offsetWidth}×${one.offsetHeight}`),
        SMALLEST_TARGET,
      );
  }

  /** Half-faded text would be misjudged for contrast. A spinner never stops, so this gives up after a few looks. */
  async #untilStill() {
    let before = await this.page.screenshot();
    for (let look = 0; look < 8; look++) {
      await this.page.waitForTimeout(100);
      const after = await this.page.screenshot();
      if (after.equals(before)) return;
      before = after;
    }
  }
}
