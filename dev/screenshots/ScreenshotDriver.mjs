import path from 'node:path';

import { AppDriver } from '../automation/AppDriver.mjs';
import { findSkeleton, findText } from '../automation/locators.mjs';
import { loadDataSet } from './dataSets.mjs';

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
   * Writes `<screen>-<state>-<width>.png` for each viewport. Unless state contains "loading", it
   * first waits for skeletons to go. scrollTo is 'end', or text to bring into view.
   */
  async capture(state, { screen = this.screenName, scrollTo } = {}) {
    await this.page.mouse.move(0, 0);

    for (const viewport of this.viewports) {
      await this.page.setViewportSize(viewport);
      await this.waitForIdle();
      if (!state.includes('loading')) await this.#waitForContent();
      if (scrollTo) await this.#scroll(scrollTo);
      await this.writePicture(`${screen}-${state}-${viewport.width}.png`);
    }
    await this.page.setViewportSize(this.viewports[0]);
  }

  // One skeleton can follow another, when a query depends on an earlier result.
  async #waitForContent() {
    const skeleton = findSkeleton(this.page);
    while (await skeleton.isVisible()) {
      await skeleton.waitFor({ state: 'detached' });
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

  async writePicture(fileName) {
    await this.page.screenshot({ path: path.join(this.outputDirectory, fileName) });
    this.fileNames.push(fileName);
  }
}
