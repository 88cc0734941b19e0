import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, type KeyboardMetrics } from 'react-native';

import { renderComponent } from '@/dev/testing/render-component';

import { KeyboardSafeView } from './KeyboardSafeView';

const DOCKED_KEYBOARD = { screenX: 0, screenY: 500, width: Dimensions.get('window').width, height: 300 };

function showKeyboard(endCoordinates: KeyboardMetrics): void {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

function hideKeyboard(): void {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
}

async function renderView() {
  await renderComponent(<KeyboardSafeView testID="view" />);
  fireEvent(screen.getByTestId('view'), 'layout', { nativeEvent: { layout: { height: 800 } } });
  return screen.getByTestId('view');
}

afterEach(hideKeyboard);

it('pads its content by the height that the keyboard covers', async () => {
  const view = await renderView();

  showKeyboard(DOCKED_KEYBOARD);

  expect(view).toHaveStyle({ paddingBottom: 300 });
});

it('avoids a keyboard that was open before it mounted', async () => {
  await renderView();
  showKeyboard(DOCKED_KEYBOARD);
  screen.unmount();

  expect(await renderView()).toHaveStyle({ paddingBottom: 300 });
});

it('removes the padding when the keyboard closes', async () => {
  const view = await renderView();
  showKeyboard(DOCKED_KEYBOARD);

  hideKeyboard();

  expect(view).toHaveStyle({ paddingBottom: 0 });
});

it('ignores a floating keyboard', async () => {
  const view = await renderView();

  showKeyboard({ screenX: 100, screenY: 80, width: 320, height: 260 });

  expect(view).toHaveStyle({ paddingBottom: 0 });
});
