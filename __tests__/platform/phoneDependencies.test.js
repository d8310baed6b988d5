import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createPhoneDependencies } from '../../config/phoneDependencies';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

describe('network', () => {
  test('turns off the reachability requests', () => {
    createPhoneDependencies();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createPhoneDependencies().network.subscribe(listener);

    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

describe('haptics', () => {
  test.each([
    ['make', impactAsync, ['heavy']],
    ['miss', impactAsync, ['light']],
    ['undo', notificationAsync, ['warning']],
    ['drillComplete', notificationAsync, ['success']],
    ['selection', selectionAsync, []],
  ])('plays its own effect for %s', (kind, playEffect, expectedArguments) => {
    createPhoneDependencies().haptics.play(kind);

    expect(playEffect).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('keepAwake', () => {
  test('activates the wake lock', async () => {
    await createPhoneDependencies().keepAwake.activate();

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  test('ignores a failure to release the wake lock', async () => {
    deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is no longer available'));

    await createPhoneDependencies().keepAwake.deactivate();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('shareSheet', () => {
  async function shareCsv(shareSheet, contents) {
    await shareSheet.shareFile({ fileName: 'sessions.csv', contents, mimeType: 'text/csv' });
    const [fileUri] = shareAsync.mock.lastCall;
    return new File(fileUri);
  }

  test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });

    await createPhoneDependencies().shareSheet.shareText('Join with K7M2PQ');

    expect(share).toHaveBeenCalledWith({ message: 'Join with K7M2PQ' });
  });

  test('shares a file with its name and MIME type', async () => {
    await shareCsv(createPhoneDependencies().shareSheet, 'zone,makes');

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/sessions\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  test('replaces an earlier file of the same name', async () => {
    const { shareSheet } = createPhoneDependencies();
    await shareCsv(shareSheet, 'the first, longer export');

    const file = await shareCsv(shareSheet, 'second export');

    expect(await file.text()).toBe('second export');
  });

  test('deletes shared files at the next launch', async () => {
    const file = await shareCsv(createPhoneDependencies().shareSheet, 'zone,makes');

    createPhoneDependencies();

    expect(file.exists).toBe(false);
  });
});
