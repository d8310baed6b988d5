import { createStoredSession } from './fixtures';
import { createPhone } from './phone';

const FRIDAY_EVENING = '2027-01-08T18:00Z';

/** Writes a session that starts at 10:00 on date. countsByZoneId holds `[makes, attempts]` pairs. */
export function createSessionOnDate(account, date, countsByZoneId, fields) {
  const zoneTotals = Object.fromEntries(
    Object.entries(countsByZoneId).map(([id, [makes, attempts]]) => [id, { attempts, makes }]),
  );
  return createStoredSession(account, {
    startedAt: Date.parse(`${date}T10:00Z`),
    zoneTotals,
    ...fields,
  });
}

/** Launches a phone whose clock is fixed at 18:00 on Friday 2027-01-08, and opens tabTitle. */
export async function launchOnTab(account, tabTitle) {
  const phone = createPhone(account);
  phone.clock.set(FRIDAY_EVENING);
  await phone.launch();
  await phone.openTab(tabTitle);
  return phone;
}
