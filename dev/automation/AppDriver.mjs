import { PREVIEW_URL } from '../scripts/metro.mjs';
import { findControl, findField, findText } from './locators.mjs';
import {
  installPageControls,
  setVisibilityState,
  storeDeviceFaults,
  waitForIdleDom,
} from './pageControls.mjs';
import { routePreviewFiles } from './previewFiles.mjs';
import { routeRequestFaults } from './requestFaults.mjs';

const STEP_TIMEOUT_MS = 20_000;
const LAUNCH_TIMEOUT_MS = 60_000;
const LISTENER_REMOVAL_TIMEOUT_MS = 500;
const IDLE_DOM_OPTIONS = { idleMs: 200, timeoutMs: 2000 };

// Messages from libraries that concern only a browser, and the reports of injected faults.
const IGNORED_CONSOLE_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /Failed to load resource/,
  /@firebase\/firestore.*(transport errored|Could not reach|RestConnection)/s,
  /Injected render error/,
];

function isListenerRemoval(response) {
  return response.request().postData()?.includes('removeTarget') ?? false;
}

/** Operates the browser preview as one phone. A name is a string or a RegExp; see locators.mjs. */
export class AppDriver {
  /** Console warnings, console errors and uncaught exceptions. */
  consoleProblems = [];
  #deviceFaults = {};

  async open(browser, contextOptions) {
    this.context = await browser.newContext({
      reducedMotion: 'reduce',
      // Chromium treats a page served by routing as public, and asks before it calls the emulators.
      permissions: ['local-network-access', 'clipboard-read', 'clipboard-write'],
      ...contextOptions,
    });
    this.context.setDefaultTimeout(STEP_TIMEOUT_MS);
    this.context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
    this.requestFaults = await routeRequestFaults(this.context);
    await routePreviewFiles(this.context);
    await this.context.addInitScript(installPageControls);

    this.page = await this.context.newPage();
    this.page.on('pageerror', (error) => this.#recordProblem(error.stack || error.message));
    this.page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) this.#recordProblem(message.text());
    });
    // Device faults live in sessionStorage, which needs a document from the app's origin.
    await this.page.goto(`${PREVIEW_URL}/status`);
  }

  async close() {
    await this.#stopApp();
    await this.context.close();
  }

  /**
   * Unmounts the app, and waits until it has removed its Firestore listeners. The emulator keeps those
   * of a closed page, and runs their queries again after every write.
   */
  async #stopApp() {
    const waitForRemoval = () =>
      this.page
        .waitForResponse(isListenerRemoval, { timeout: LISTENER_REMOVAL_TIMEOUT_MS })
        .catch(() => null);

    await this.page.evaluate(() => window.dispatchEvent(new Event('stopapp')));
    let response;
    do response = await waitForRemoval();
    while (response);
  }

  #recordProblem(text) {
    if (IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(text))) return;
    this.consoleProblems.push(text);
  }

  /** Opens the app signed in as user (from Seeder), or signed out without one. */
  async launch(user) {
    await this.page.goto(PREVIEW_URL);
    if (!user) return;
    await this.page.evaluate(async (email) => {
      await window.controls.signIn(email);
    }, user.loginEmail);
    await this.waitForTextToDisappear('Continue with Google');
  }

  /** Kills and reopens the app. Storage, sign-in and faults persist. */
  async relaunch() {
    await this.waitForIdle();
    await this.#stopApp();
    await this.page.reload();
  }

  waitForIdle() {
    return this.page.evaluate(waitForIdleDom, IDLE_DOM_OPTIONS);
  }

  async tap(name, { index = 0, times = 1 } = {}) {
    const control = (await findControl(this.page, name)).nth(index);
    for (let count = 0; count < times; count += 1) await control.click();
  }

  async fill(label, text) {
    await (await findField(this.page, label)).first().fill(text);
  }

  /** Waits for visible text or an accessibility label that contains name. */
  waitForText(name) {
    return findText(this.page, name).waitFor();
  }

  waitForTextToDisappear(name) {
    return findText(this.page, name).waitFor({ state: 'detached' });
  }

  async goOffline() {
    await this.context.setOffline(true);
    // The app learns of it only when its connection probe fails.
    await this.page.waitForFunction(() => !window.isAppOnline);
    await this.waitForIdle();
  }

  goOnline() {
    return this.context.setOffline(false);
  }

  /** Leaves later requests to target unanswered. requestFaults.mjs lists the targets. */
  hangRequests(target) {
    this.requestFaults.hangRequests(target);
  }

  /** Fails later requests to target. For a callable, reason makes the failure a refusal. */
  async failRequests(target, reason) {
    this.requestFaults.failRequests(target, reason);
    if (target.startsWith('reads')) await this.#setDeviceFaults({ areReadsFailing: true });
  }

  async restoreRequests() {
    await this.#setDeviceFaults({ areReadsFailing: false });
    await this.requestFaults.restoreRequests();
  }

  setStorageFull(isStorageFull = true) {
    return this.#setDeviceFaults({ isStorageFull });
  }

  /** While set, a component that uses the clock or haptics throws when it renders. */
  setRenderFailing(isRenderFailing = true) {
    return this.#setDeviceFaults({ isRenderFailing });
  }

  /** Moves the app's clock by durationMs, as if that time had passed with the app in the background. */
  async advanceClock(durationMs) {
    const clockOffsetMs = (this.#deviceFaults.clockOffsetMs ?? 0) + durationMs;
    await this.page.evaluate(setVisibilityState, 'hidden');
    await this.#setDeviceFaults({ clockOffsetMs });
    await this.page.evaluate(setVisibilityState, 'visible');
  }

  #setDeviceFaults(changes) {
    return this.page.evaluate(storeDeviceFaults, Object.assign(this.#deviceFaults, changes));
  }
}
