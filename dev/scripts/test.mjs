// Usage: npm test [-- <Jest arguments>]. With arguments, only Jest runs.
import { WORKER_PROJECT_IDS } from '../../__tests__/support/jest/projectIds.js';
import { ensureEmulators, loadSecurityRules } from './emulators.mjs';
import { runScript, startProcess } from './processes.mjs';

const INDEX_USAGE_TEST = '__tests__/rules/indexUsage.test.js';

const FULL_SUITE_COMMANDS = [
  ['jest'],
  ['node', '--test', '__tests__/browser/smoke.test.mjs'],
  // Runs again at the end, because it checks the indexes of the queries that have run so far.
  ['jest', INDEX_USAGE_TEST],
];

await runScript(async () => {
  const jestArguments = process.argv.slice(2);
  const commands = jestArguments.length > 0 ? [['jest', ...jestArguments]] : FULL_SUITE_COMMANDS;

  await ensureEmulators();
  for (const projectId of WORKER_PROJECT_IDS) await loadSecurityRules(projectId);

  for (const [command, ...commandArguments] of commands) {
    const exitCode = await startProcess(command, commandArguments, { stdio: 'inherit' }).exitCode;
    if (exitCode !== 0) return exitCode;
  }
  return 0;
});
