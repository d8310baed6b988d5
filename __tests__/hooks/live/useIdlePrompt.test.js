import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { DependenciesContext } from '../../../contexts/DependenciesContext';
import { useIdlePrompt } from '../../../hooks/live/useIdlePrompt';
import { createUserStore } from '../../../store/createUserStore';
import { startLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { chooseZone, logShot } from '../../../store/liveSession/loggingThunks';
import { MINUTE_MS } from '../../../utils/dates';
import { createMemoryStorage } from '../../support/fakes/storage';
import { createFakeAppState, createFakeClock } from '../../support/fakes/system';

let prompt;

function advanceMinutes(minuteCount) {
  act(() => jest.advanceTimersByTime(minuteCount * MINUTE_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  const dependencies = {
    storage: createMemoryStorage(),
    appState: createFakeAppState(),
    clock: createFakeClock(),
    createId: () => 'session-1',
  };
  const store = createUserStore(dependencies, 'user-1');
  store.dispatch(startLiveSession());
  store.dispatch(chooseZone(11));
  store.dispatch(logShot(true));

  const wrapper = ({ children }) => (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>{children}</Provider>
    </DependenciesContext>
  );
  prompt = renderHook(useIdlePrompt, { wrapper }).result;
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [30, false],
  [31, true],
])('%i minutes in the foreground after the last entry give isOpen %s', (minuteCount, isOpen) => {
  advanceMinutes(minuteCount);

  expect(prompt.current.isOpen).toBe(isOpen);
});

test.each([
  [30, false],
  [31, true],
])('%i minutes in the foreground after a dismissal give isOpen %s', (minuteCount, isOpen) => {
  advanceMinutes(31);
  act(() => prompt.current.dismissPrompt());

  advanceMinutes(minuteCount);

  expect(prompt.current.isOpen).toBe(isOpen);
});
