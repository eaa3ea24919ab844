import { act, screen, userEvent } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';

import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the control to appear, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Opens `href` on top of the Videos tab, so that the screen can go back. */
export async function renderPushedScreen(href: Href, services = createTestServices()) {
  const app = await renderApp('/', services);
  await act(() => router.navigate(href));
  await advanceTime(100);
  return app;
}
