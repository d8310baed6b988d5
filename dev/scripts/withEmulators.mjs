// Usage: node dev/scripts/withEmulators.mjs <command> [arguments]
import { ensureEmulators } from './emulators.mjs';
import { runScript, SetupError, startProcess } from './processes.mjs';

await runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new SetupError('Usage: withEmulators.mjs <command> [arguments]');

  await ensureEmulators();
  return startProcess(command, commandArguments, { stdio: 'inherit' }).exitCode;
});
