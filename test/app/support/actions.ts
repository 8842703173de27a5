import { jest } from '@jest/globals';
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { FakeDevice } from '../../fakes/device';

// Enough for the zero-delay timers with which the fake and the query cache pass changes on.
const SETTLE_TIME_MS = 20;

/** Runs the timers of the next `durationMs`, with the requests, events and renders that follow. */
export function advanceTime(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last match, which is the topmost one when a sheet is open. */
export async function pressControl(role: Role, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** A tab's name can end with its badge count. */
export function openTab(label: string) {
  return pressControl('link', new RegExp(`^${label}`));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function setOnline({ network }: FakeDevice, isOnline: boolean) {
  await act(async () => network.setOnline(isOnline));
  await advanceTime();
}
