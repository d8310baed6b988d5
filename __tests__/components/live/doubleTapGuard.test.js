import { act, render, screen } from '@testing-library/react-native';

import { DoubleTapGuard } from '../../../components/live/DoubleTapGuard';

beforeEach(() => {
  jest.useFakeTimers();
  render(<DoubleTapGuard />);
});

afterEach(() => {
  jest.useRealTimers();
});

test('covers its parent for the length of a double tap', () => {
  act(() => jest.advanceTimersByTime(300));

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('uncovers its parent after 350 ms', () => {
  act(() => jest.advanceTimersByTime(350));

  expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen();
});
