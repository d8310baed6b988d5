import { act, fireEvent, render, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';

import { App } from '../../App';
import { createDevice } from './device';
import {
  DATE_PICKER_TEST_ID,
  FakeDatePicker,
  FakeSafeAreaProvider,
  FakeSignInButton,
} from './fakes/components';
import { testTeardown } from './teardown';

// fireEvent ignores every render() but the latest, so all the phones of a test share one tree.
const appsByPhoneId = new Map();
let tree = null;

function resetTree() {
  appsByPhoneId.clear();
  tree = null;
}

function renderPhone(phoneId, app) {
  appsByPhoneId.set(phoneId, app);
  const phones = (
    <View>
      {[...appsByPhoneId].map(([id, phoneApp]) => (
        <View key={id} testID={id}>
          {phoneApp}
        </View>
      ))}
    </View>
  );
  if (tree) tree.rerender(phones);
  else tree = render(phones);
}

/**
 * A device that runs the real <App>, with the testing library's queries scoped to its screen.
 * It is not launched yet. Its parameters are those of createDevice.
 */
export function createPhone(account, hosts) {
  const phoneId = `phone-${appsByPhoneId.size}`;
  renderPhone(phoneId, null);
  testTeardown.addCallback(resetTree);

  const phone = createDevice(account, hosts);
  phone.signInProvider.Button = FakeSignInButton;

  return Object.assign(phone, within(tree.getByTestId(phoneId)), {
    /** Resolves when the first screen has replaced the splash screen. */
    async launch() {
      const dependencies = {
        ...(await phone.start()),
        DatePicker: FakeDatePicker,
        SafeAreaProvider: FakeSafeAreaProvider,
      };
      renderPhone(phoneId, <App dependencies={dependencies} />);
      await waitFor(() => expect(phone.splashScreen.isVisible).toBe(false));
    },

    async kill() {
      // Storage closes first, because a killed app cannot save anything while it unmounts.
      phone.dependencies.storage.close();
      renderPhone(phoneId, null);
      await phone.stop();
    },

    async relaunch() {
      await phone.kill();
      await phone.launch();
    },

    /** Waits for an enabled control whose accessibility label, or else text, is name. Presses it. */
    async press(name) {
      function getControl() {
        const element = phone.queryByLabelText(name) ?? phone.queryByText(name);
        if (!element) throw new Error(`No element has the accessibility label or text ${name}`);
        expect(element).toBeEnabled();
        return element;
      }
      await waitFor(getControl);
      // The app can remount the control before waitFor resolves, and a press on the old one is lost.
      fireEvent.press(getControl());
    },

    async openTab(title) {
      const tabs = await phone.findAllByRole('tab');
      fireEvent.press(tabs.findLast((tab) => within(tab).queryByText(title)));
    },

    async typeText(fieldLabel, text) {
      fireEvent.changeText(await phone.findByLabelText(fieldLabel), text);
    },

    /** Confirms date (YYYY-MM-DD) in the open date picker. */
    async pickDate(date) {
      const picker = await phone.findByTestId(DATE_PICKER_TEST_ID, { includeHiddenElements: true });
      fireEvent(picker, 'confirm', date);
    },
  });
}

/** Launches a new phone. It opens on Home for an account with a profile, or on Sign In for none. */
export async function launchPhone(account) {
  const phone = createPhone(account);
  await phone.launch();
  if (account?.hasProfile) await phone.findAllByRole('tab');
  return phone;
}

/** Presses the system Back button. It has an effect only in the android project. */
export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
