import { SEEDED_ACCOUNTS } from '../accounts.mjs';
import { buildPreviewBundle } from '../automation/previewFiles.mjs';
import { Seeder } from '../seed/Seeder.mjs';
import { seedStandardData } from '../seed/standardData.mjs';
import { startEmulators, warmUpCallables } from './emulators.mjs';
import { METRO_PORT, PREVIEW_URL, startMetro } from './metro.mjs';
import { assertPortIsFree, runScript } from './processes.mjs';

function printInstructions(team) {
  const accountLines = Object.values(SEEDED_ACCOUNTS).map(
    ({ displayName, description }) => `  ${displayName.padEnd(14)}${description}`,
  );
  console.log(`
Spotup is running. Ctrl-C stops everything and discards the emulators' data.

  Browser       ${PREVIEW_URL} (each tab is a separate phone)
  Phone         open a development build on this network and pick this server

The sign-in button offers a new account, or:

${accountLines.join('\n')}

The join code of ${team.name} is ${team.joinCode}.
`);
}

await runScript(async () => {
  await assertPortIsFree(METRO_PORT, 'Metro');
  const emulators = await startEmulators({ isReachableOnLan: true });

  console.log('Seeding test accounts…');
  const { team } = await seedStandardData(new Seeder(), { hasTestLogins: true });

  const metro = await startMetro({ stdio: 'inherit' });
  printInstructions(team);
  // These make the first page load and the first calls quick. Expo prints any compile error itself.
  Promise.allSettled([buildPreviewBundle(), warmUpCallables()]);
  return Promise.race([metro.exitCode, emulators.exitCode]);
});
