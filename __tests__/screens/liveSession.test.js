import { fireEvent } from '@testing-library/react-native';

import { COURT_WIDTH } from '../../constants/court';
import { getEntryKeys } from '../../services/sessions/storageKeys';
import { createUserStorage } from '../../services/userStorage';
import { SECOND_MS } from '../../utils/dates';
import { allowConsoleMessage } from '../support/consoleMessages';
import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import {
  getSessionTotal,
  logSet,
  logShots,
  pressRapidly,
  selectZone,
} from '../support/steps/liveSession';
import { fillStorage } from '../support/sync/storageFaults';
import { readLiveSessionId } from '../support/sync/storedRecords';

const EMPTY_HOME_TEXT = 'No shots yet — start your first session';
const ZONE_LABEL_PATTERN = /^(?!Session total)[\w ]+, (no shots|\d+ of \d+, [\d.]+%)$/;

let account;
let phone;

/** Returns a function that lists the elements that have rendered since. A render replaces props. */
function trackRenders(elements) {
  const initialProps = elements.map((element) => element.props);
  return () => elements.filter((element, index) => element.props !== initialProps[index]);
}

/** Copies the live session's stored first entry until there are entryCount. */
async function repeatFirstEntry(entryCount) {
  const userStorage = createUserStorage(phone.storage, account.id);
  const keys = getEntryKeys(await readLiveSessionId(phone, account), entryCount);
  const entry = JSON.parse(await userStorage.getItem(keys[0]));
  await userStorage.multiSet(keys.map((key, index) => [key, JSON.stringify({ ...entry, index })]));
}

beforeEach(async () => {
  account = await createAccount();
  phone = await launchPhone(account);
  await phone.findByText(EMPTY_HOME_TEXT);
  phone.clock.set(Date.now());
  await phone.press('Start Free Session');
});

describe('single mode', () => {
  test('asks for a zone when Make comes first', async () => {
    await phone.press('Make');

    expect(phone.getByText('Tap a zone on the court first')).toBeOnTheScreen();
    expect(getSessionTotal(phone)).toBe('no shots');
  });

  test('selects the zone under a touch that is away from its label', () => {
    const surface = phone.getByTestId('court-surface');
    const scale = surface.findByType('RNSVGSvgView').props.bbWidth / COURT_WIDTH;
    const nativeEvent = { locationX: 10 * scale, locationY: 140 * scale };

    fireEvent(surface, 'pressIn', { nativeEvent });
    fireEvent.press(surface);

    expect(phone.getByLabelText('Left wing 3, no shots')).toBeSelected();
  });

  test('counts 20 rapid taps on Make as 20', async () => {
    await selectZone(phone, 11);

    pressRapidly(phone, 'Make', 20);

    expect(getSessionTotal(phone)).toBe('20 of 20, 100.0%');
  });

  test('shows the run of makes since the last miss', async () => {
    await logShots(phone, 11, ['Make', 'Miss', 'Make', 'Make']);

    expect(phone.getByText('2 in a row')).toBeOnTheScreen();
  });
});

describe('set mode', () => {
  test('logs a set in a new zone with the same attempts in 3 taps', async () => {
    await logSet(phone, 9, { attempts: 15, makes: 6 });

    await selectZone(phone, 10);
    await phone.press('9 makes');
    await phone.press('Save set');

    expect(phone.getByLabelText('Left wing 3, 9 of 15, 60.0%')).toBeOnTheScreen();
  });

  test('picks attempts while that field is focused, and steps both counts', async () => {
    await selectZone(phone, 8);
    await phone.press('Set');
    fireEvent(phone.getByLabelText('Attempts'), 'focus');

    for (const label of ['5 attempts', '3 makes', 'More attempts', 'Fewer makes']) {
      await phone.press(label);
    }

    expect(phone.getByText('Save 2/6 · Free throw')).toBeOnTheScreen();
  });

  test('counts two rapid taps on Save as one set', async () => {
    await selectZone(phone, 11);
    await phone.press('Set');
    await phone.press('7 makes');

    pressRapidly(phone, 'Save set', 2);

    expect(getSessionTotal(phone)).toBe('7 of 10, 70.0%');
  });
});

describe('with one make logged', () => {
  beforeEach(() => logShots(phone, 11, ['Make']));

  test('a Make renders 1 of the 14 zones', async () => {
    const zones = phone.getAllByLabelText(ZONE_LABEL_PATTERN);
    const listRenderedZones = trackRenders(zones);

    await phone.press('Make');

    expect(zones).toHaveLength(14);
    expect(listRenderedZones()).toHaveLength(1);
  });

  test('a clock tick renders no text but the clock, on any screen', async () => {
    const listRenderedTexts = trackRenders(
      phone.getAllByText(/./, { includeHiddenElements: true }),
    );

    phone.clock.advance(SECOND_MS);
    await phone.findByLabelText('Time 00:01');

    expect(listRenderedTexts()).toHaveLength(1);
  });

  test('disables Finish after the only entry is undone', async () => {
    await phone.press(/^Undo/);

    expect(phone.getByLabelText('Finish')).toBeDisabled();
  });

  test('saves one session for two rapid taps on Finish', async () => {
    pressRapidly(phone, 'Finish', 2);
    await phone.press('Done');

    expect(await phone.findAllByLabelText(/^Free session, Today/)).toHaveLength(1);
  });

  test('drops the session when "Discard session?" is confirmed', async () => {
    await phone.press('Close');
    await phone.findByText('Discard session?');
    await phone.press('Discard');

    expect(await phone.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });

  test('reopens into the session, with its zone selected, after a kill', async () => {
    await phone.relaunch();

    expect(await phone.findByLabelText('Top 3, 1 of 1, 100.0%')).toBeSelected();
  });

  test('says that storage is full, and keeps counting', async () => {
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

    await phone.press('Miss');

    expect(await phone.findByLabelText('Storage full')).toBeOnTheScreen();
    expect(getSessionTotal(phone)).toBe('1 of 2, 50.0%');
  });

  test('accepts entry 2,000 and refuses the next with a message', async () => {
    await repeatFirstEntry(1999);
    await phone.relaunch();

    await logShots(phone, 11, ['Make', 'Miss']);

    expect(phone.getByText(/^A session holds up to 2,000 entries/)).toBeOnTheScreen();
    expect(getSessionTotal(phone)).toBe('2000 of 2000, 100.0%');
  });

  test('keeps an entry that is only in memory through a render error', async () => {
    allowConsoleMessage(/Injected render error/);
    fillStorage(phone.storage);
    await phone.press('Miss');
    // The session clock converts this time to a number while it renders.
    const nowSpy = jest.spyOn(phone.clock, 'now').mockReturnValue({
      valueOf() {
        throw new Error('Injected render error');
      },
    });
    await phone.findByText('Something went wrong');
    nowSpy.mockRestore();

    await phone.press('Try again');

    expect(await phone.findByLabelText('Session total, 1 of 2, 50.0%')).toBeOnTheScreen();
  });

  describe('after a render error', () => {
    beforeEach(async () => {
      allowConsoleMessage(/Injected render error/);
      jest.spyOn(phone.keepAwake, 'activate').mockImplementationOnce(() => {
        throw new Error('Injected render error');
      });
      await phone.relaunch();
      await phone.findByText('Something went wrong');
    });

    test('"Try again" returns to the intact session', async () => {
      await phone.press('Try again');

      expect(await phone.findByLabelText('Session total, 1 of 1, 100.0%')).toBeOnTheScreen();
    });

    test('the session can be saved without reopening it', async () => {
      await phone.press('Save session and go Home');

      expect(await phone.findByLabelText(/^Free session, Today.*1 of 1/)).toBeOnTheScreen();
    });
  });
});
