import { act, fireEvent, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { MINUTE_MS } from '../../utils/dates';
import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishSession, getSessionTotal, logShots, selectZone } from '../support/steps/liveSession';

let phone;

function resumeAppAfter(durationMs) {
  act(() => phone.appState.setState('background'));
  phone.clock.advance(durationMs);
  act(() => phone.appState.setState('active'));
}

beforeEach(async () => {
  phone = await launchPhone(await createAccount());
  await phone.findByText(/^No shots yet/);
  phone.clock.set(Date.now());
  await phone.press('Start Free Session');
});

test('keeps the screen awake only until the session is finished', async () => {
  await logShots(phone, 11, ['Make']);
  expect(phone.keepAwake.isActive).toBe(true);

  await finishSession(phone);

  expect(phone.keepAwake.isActive).toBe(false);
});

test('plays a different haptic for a zone, a make, a miss and Undo', async () => {
  await logShots(phone, 11, ['Make', 'Miss']);
  await phone.press(/^Undo/);

  expect(phone.haptics.playedKinds).toEqual(['selection', 'make', 'miss', 'undo']);
});

test('has no swipe-back gesture', () => {
  const screen = phone.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(within(screen).getByLabelText('Make')).toBeOnTheScreen();
  expect(screen.props.gestureEnabled).toBe(false);
});

test('does not announce the banners of the screen beneath it', async () => {
  await phone.goOffline();
  await phone.findByText(/^Offline/, { includeHiddenElements: true });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('offers a button that closes the number pad', async () => {
  await selectZone(phone, 11);
  await phone.press('Set');
  fireEvent(phone.getByLabelText('Makes'), 'focus');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await phone.press('Done typing');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a screen-reader user logs a whole session', () => {
  const activateControl = (role, name) => fireEvent.press(phone.getByRole(role, { name }));

  activateControl('button', 'Top 3, no shots');
  activateControl('button', 'Make');
  activateControl('button', 'Miss');
  activateControl('button', 'Undo miss, Top 3');
  activateControl('radio', 'Set');
  activateControl('button', 'Free throw, no shots');
  activateControl('button', '7 makes');
  activateControl('button', 'Save set');
  activateControl('button', 'Finish');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Logged make, Top 3. Total 1 of 1, 100.0%',
    'Logged miss, Top 3. Total 1 of 2, 50.0%',
    'Removed miss, Top 3. Total 1 of 1, 100.0%',
    'Logged 7 of 10, Free throw. Total 8 of 11, 72.7%',
  ]);
  expect(phone.getByLabelText('Zone 8, Free throw, 7 of 10, 70.0%')).toBeOnTheScreen();
});

describe('after a pause', () => {
  beforeEach(() => logShots(phone, 11, ['Make']));

  test('does not offer to finish on a return to the foreground at exactly 30 minutes', () => {
    resumeAppAfter(30 * MINUTE_MS);

    expect(phone.queryByText('Finish this session')).not.toBeOnTheScreen();
  });

  test('"Finish this session" on a return to the foreground leaves out the pause', async () => {
    resumeAppAfter(31 * MINUTE_MS);

    await phone.press('Finish this session');

    expect(await phone.findByLabelText('Time: 00:00')).toBeOnTheScreen();
  });

  test('"Keep going" at launch continues the session', async () => {
    phone.clock.advance(31 * MINUTE_MS);
    await phone.relaunch();

    await phone.press('Keep going');
    await phone.press('Miss');

    expect(getSessionTotal(phone)).toBe('1 of 2, 50.0%');
  });
});
