import path from 'node:path';

import { AppDriver } from '../automation/AppDriver.mjs';
import { findSkeleton, findText } from '../automation/locators.mjs';
import { loadDataSet } from './dataSets.mjs';

// A slow emulator makes the app show these by itself, so a picture must not contain one by accident.
const CONNECTION_NOTICE =
  /You're\soffline|Offline\.|Not\slive|you\sreconnect|Spotup\sreconnects|Couldn't\sload|Loading\s.*…/;
const CONNECTION_STATE = /offline|error|loading/;
const CONTENT_TIMEOUT_MS = 60_000;

function scrollEverythingToEnd() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  }
}

/** The `app` that a scenario receives. */
export class ScreenshotDriver extends AppDriver {
  fileNames = [];

  constructor({ screenName, viewports, outputDirectory }) {
    super();
    this.screenName = screenName;
    this.viewports = viewports;
    this.outputDirectory = outputDirectory;
  }

  /**
   * account is a user from Seeder, or the name of an account in dataSets.mjs. Scenarios share the
   * named accounts, so their writes never reach the server. Resolves to the named account's data set.
   */
  async launch(account) {
    if (typeof account !== 'string') return super.launch(account);

    const dataSet = await loadDataSet(account);
    this.requestFaults.blockWrites();
    await this.advanceClock(dataSet.seededAt - Date.now());
    await super.launch(dataSet.accounts[account]);
    return dataSet;
  }

  /**
   * Writes `<screen>-<state>-<width>.png` for each viewport. It first waits for skeletons and
   * connection notices to go, unless state names them with "loading", "offline" or "error".
   * scrollTo is 'end', or text to bring into view.
   */
  async capture(state, { screen = this.screenName, scrollTo } = {}) {
    await this.page.mouse.move(0, 0);

    for (const viewport of this.viewports) {
      await this.page.setViewportSize(viewport);
      await this.waitForIdle();
      if (!state.includes('loading')) await this.#waitForContent(state);
      if (scrollTo) await this.#scroll(scrollTo);
      await this.writeScreenshot(`${screen}-${state}-${viewport.width}.png`);
    }
    await this.page.setViewportSize(this.viewports[0]);
  }

  // One skeleton can follow another, when a query depends on an earlier result.
  async #waitForContent(state) {
    const skeleton = findSkeleton(this.page);
    const placeholder = CONNECTION_STATE.test(state)
      ? skeleton
      : skeleton.or(findText(this.page, CONNECTION_NOTICE)).first();
    while (await placeholder.isVisible()) {
      await placeholder
        .waitFor({ state: 'detached', timeout: CONTENT_TIMEOUT_MS })
        .catch((cause) => {
          throw new Error(`State "${state}" still shows a skeleton or a connection notice`, {
            cause,
          });
        });
      await this.waitForIdle();
    }
  }

  async #scroll(target) {
    if (target === 'end') await this.page.evaluate(scrollEverythingToEnd);
    else
      await findText(this.page, target).evaluate((node) =>
        node.scrollIntoView({ block: 'center' }),
      );
    await this.waitForIdle();
  }

  async writeScreenshot(fileName) {
    await this.page.screenshot({ path: path.join(this.outputDirectory, fileName) });
    this.fileNames.push(fileName);
  }
}
