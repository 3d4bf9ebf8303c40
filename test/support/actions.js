import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout as waitForRealTimer } from 'node:timers/promises';
import { Platform } from 'react-native';

import { fakeApi } from '../fake-api';
import { fakeSocket } from '../fake-api/socket';

const FLUSH_ROUND_COUNT = 3;

/** Lets pending promises, zero-delay timers and the renders that they cause finish. */
export async function flushUpdates() {
  // Each render may start another timer: a reply, then its render, then a screen transition.
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => waitForRealTimer(1));
  }
}

/** Runs `action`, such as a socket event, and then the updates that follow from it. */
export async function runAction(action) {
  await act(async () => void action());
  await flushUpdates();
}

/** Waits for the control with this accessible name, and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await runAction(() => fireEvent.changeText(input, text));
}

/** Picks an option of the Select with this label, on either platform. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await press(label, 'combobox');

  const picker = await screen.findByTestId(`picker-${label}`);
  const item = picker.props.items.find((candidate) => candidate.label === optionLabel);
  if (!item) throw new Error(`Select "${label}" has no option "${optionLabel}"`);
  await runAction(() => fireEvent(picker, 'valueChange', item.value));

  if (Platform.OS === 'ios') await press('Done');
}

/** Sends `frame` from the server to the app that `renderApp` rendered. */
export async function emitSocketFrame(frame) {
  await runAction(() => fakeSocket.emit(frame));
}

export async function setOffline(isOffline) {
  await runAction(() => fakeApi.setOffline(isOffline));
}
