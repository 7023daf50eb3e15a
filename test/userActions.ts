import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { Platform } from 'react-native';

import { PICKER_LABEL } from '@/dev/standIns/pickerText';

type Name = string | RegExp;

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Presses the control, then waits for the in-memory writes that it started. */
async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => setImmediate());
}

export const pressButton = (name: Name): Promise<void> => pressControl('button', name);
export const chooseOption = (name: Name): Promise<void> => pressControl('radio', name);
export const toggleSwitch = (name: Name): Promise<void> => pressControl('switch', name);

export const findTab = (name: Name): Promise<unknown> => screen.findByRole(TAB_ROLE, { name });

export async function openTab(name: Name): Promise<void> {
  await pressControl(TAB_ROLE, name);
  await waitForTabTransition();
}

/** The tab navigator updates its state 32 ms after it shows a tab. */
export function waitForTabTransition(): Promise<void> {
  return act(async () => {
    // The first timer lets the navigator's own start.
    await setTimeout(20);
    await setTimeout(40);
  });
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(() => setImmediate());
}

/** Opens the picker behind the button `name` and confirms `text`: `2027-01-09` or `13:05`. */
export async function pickValue(name: Name, text: string): Promise<void> {
  await pressButton(name);
  await enterText(PICKER_LABEL, text);
  await pressButton('Done');
}
