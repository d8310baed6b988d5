import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Button } from '../../components/common/Button';
import { Toggle } from '../../components/form/Toggle';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { OverlayHost } from '../../components/overlay/Overlay';

const DIALOG_PROPS = {
  message: 'Its shots are deleted.',
  title: 'Discard?',
  confirmLabel: 'Discard',
  onCancel: jest.fn(),
};
const BUTTON = <Button key="button" label="Add drill" />;
const SHEET = <BottomSheet key="sheet" title="New drill" />;
const DIALOG = <ConfirmDialog key="dialog" {...DIALOG_PROPS} />;

function Providers({ children }) {
  return (
    <PaperProvider>
      <OverlayHost>{children}</OverlayHost>
    </PaperProvider>
  );
}

async function renderElements(elements) {
  render(elements, { wrapper: Providers });
  // Icons load their font asynchronously.
  await act(async () => {});
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

describe('layout', () => {
  test("a sheet fills the inner view of Paper's surface", async () => {
    await renderElements(SHEET);

    expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 });
  });

  test("a dialog's maxHeight is not relative to its own height", async () => {
    await renderElements(DIALOG);

    expect(getStyle(screen.getByTestId('modal-surface')).maxHeight).toEqual(expect.any(Number));
  });

  test('a label that shrinks to fit has no fixed lineHeight', async () => {
    await renderElements(BUTTON);

    expect(getStyle(screen.getByText('Add drill'))).not.toHaveProperty('lineHeight');
  });
});

test('a press just outside a switch toggles it', async () => {
  const onChange = jest.fn();
  await renderElements(<Toggle accessibilityLabel="Haptics" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch').parent);

  expect(onChange).toHaveBeenCalledWith(false);
});

describe('a screen reader', () => {
  test('cannot reach the screen behind a sheet', async () => {
    await renderElements([BUTTON, SHEET]);

    expect(screen.queryByLabelText('Add drill')).not.toBeOnTheScreen();
  });

  test('cannot reach the sheet behind a dialog', async () => {
    await renderElements([SHEET, DIALOG]);

    expect(screen.getByRole('heading')).toHaveTextContent('Discard?');
  });

  test('reaches the screen again once the sheet closes', async () => {
    await renderElements([BUTTON, SHEET]);

    screen.rerender([BUTTON]);

    expect(screen.getByLabelText('Add drill')).toBeOnTheScreen();
  });

  test("announces a dialog's title", async () => {
    await renderElements(DIALOG);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Discard?');
  });

  test('cannot dismiss a pending dialog with the escape gesture', async () => {
    await renderElements(<ConfirmDialog {...DIALOG_PROPS} isPending />);

    fireEvent(screen.getByTestId('modal'), 'accessibilityEscape');

    expect(DIALOG_PROPS.onCancel).not.toHaveBeenCalled();
  });

  test("gets a switch's label in the prop that the native view reads", async () => {
    await renderElements(<Toggle accessibilityLabel="Haptics" value />);

    expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Haptics');
  });
});
