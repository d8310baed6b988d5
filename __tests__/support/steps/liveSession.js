import { act, fireEvent } from '@testing-library/react-native';

import { getZone } from '../../../functions/domain/zones';

export async function selectZone(phone, zoneId) {
  await phone.press(new RegExp(`^${getZone(zoneId).name}, `));
}

/** results are button labels, such as ['Make', 'Miss']. */
export async function logShots(phone, zoneId, results) {
  await selectZone(phone, zoneId);
  if (!phone.queryByLabelText('Make')) await phone.press('Single');
  for (const result of results) await phone.press(result);
}

export async function logSet(phone, zoneId, { attempts, makes }) {
  await selectZone(phone, zoneId);
  await phone.press('Set');
  await phone.typeText('Attempts', String(attempts));
  await phone.typeText('Makes', String(makes));
  await phone.press('Save set');
}

/** Resolves when Session Summary is open. */
export async function finishSession(phone) {
  await phone.press('Finish');
  await phone.findByLabelText('Done');
}

export async function finishAndReturnHome(phone) {
  await finishSession(phone);
  await phone.press('Done');
  await phone.findByLabelText('Start Free Session');
}

/** Returns Live Session's score as a screen reader gives it, such as "2 of 3, 66.7%". */
export function getSessionTotal(phone) {
  const { props } = phone.getByLabelText(/^Session total, /);
  return (props['aria-label'] ?? props.accessibilityLabel).replace('Session total, ', '');
}

/** Presses the control with label pressCount times, with no render between the presses. */
export function pressRapidly(phone, label, pressCount) {
  const control = phone.getByLabelText(label);
  act(() => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(control);
  });
}
