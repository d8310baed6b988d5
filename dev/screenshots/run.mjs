// Each file in scenarios/ is named after a screen and exports `scenarios`: an object of async
// functions that take (ScreenshotDriver, Seeder). Each function runs on a new phone.
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from '../automation/browser.mjs';
import { buildPreviewBundle } from '../automation/previewFiles.mjs';
import { ensureEmulators } from '../scripts/emulators.mjs';
import { ensureMetro } from '../scripts/metro.mjs';
import { runScript, SetupError } from '../scripts/processes.mjs';
import { Seeder } from '../seed/Seeder.mjs';
import { readOptions } from './options.mjs';
import { ScreenshotDriver } from './ScreenshotDriver.mjs';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);
const DEVICE_SCALE_FACTOR = 2;
const MAX_PROBLEM_LENGTH = 700;

async function loadScenarios(prefixes) {
  const screenNames = readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.mjs'))
    .map((fileName) => path.basename(fileName, '.mjs'))
    .filter((name) =>
      prefixes.some((prefix) => name.startsWith(prefix) || prefix.startsWith(name)),
    );

  const selectedScenarios = [];
  for (const screenName of screenNames) {
    const { scenarios } = await import(new URL(`${screenName}.mjs`, SCENARIO_DIRECTORY));
    for (const [key, runSteps] of Object.entries(scenarios)) {
      const name = `${screenName}-${key}`;
      if (prefixes.some((prefix) => name.startsWith(prefix))) {
        selectedScenarios.push({ name, screenName, runSteps });
      }
    }
  }
  if (selectedScenarios.length === 0) {
    throw new SetupError(`No scenario matches --only ${prefixes}`);
  }
  return selectedScenarios;
}

function describeFailure(error) {
  const scenarioFrames = error.stack.split('\n').filter((line) => line.includes('/scenarios/'));
  return [error.message.slice(0, MAX_PROBLEM_LENGTH), ...scenarioFrames].join('\n');
}

/** Runs one scenario and prints its result. Resolves to whether it passed. */
async function runScenario(browser, { name, screenName, runSteps }, options) {
  const failureFileName = `FAILED-${name}.png`;
  rmSync(path.join(options.outputDirectory, failureFileName), { force: true });

  const app = new ScreenshotDriver({ screenName, ...options });
  await app.open(browser, {
    viewport: options.viewports[0],
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });

  const problems = [];
  try {
    await runSteps(app, new Seeder());
  } catch (error) {
    problems.push(describeFailure(error));
    await app.writeScreenshot(failureFileName);
  }
  problems.push(...new Set(app.consoleProblems.map((text) => text.slice(0, MAX_PROBLEM_LENGTH))));
  await app.close();

  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}: ${app.fileNames.join(' ')}`);
  problems.forEach((problem) => console.log(problem.replace(/^/gm, '       ')));
  return problems.length === 0;
}

await runScript(async () => {
  const options = readOptions();
  const scenarios = await loadScenarios(options.prefixes);
  const browser = await launchBrowser();
  await Promise.all([ensureEmulators(), ensureMetro().then(buildPreviewBundle)]);
  mkdirSync(options.outputDirectory, { recursive: true });

  let passCount = 0;
  const queue = [...scenarios];
  async function drainQueue() {
    while (queue.length > 0) {
      if (await runScenario(browser, queue.shift(), options)) passCount += 1;
    }
  }
  await Promise.all(Array.from({ length: options.jobCount }, drainQueue));
  await browser.close();

  console.log(
    `${passCount} of ${scenarios.length} scenarios passed. Pictures: ${options.outputDirectory}`,
  );
  return passCount === scenarios.length ? 0 : 1;
});
