import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceAppLifecycle } from './createDeviceAppLifecycle';

function listReportedValues(states: AppStateStatus[]) {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createDeviceAppLifecycle().subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of states) emitChange(state);
  return listener.mock.calls.flat();
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the state %s to isInForeground %p', (state, expected) => {
  AppState.currentState = state;

  expect(createDeviceAppLifecycle().isInForeground()).toBe(expected);
});

it('reports each move between the foreground and the background once', () => {
  expect(listReportedValues(['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

it('does not report a transient inactive state', () => {
  expect(listReportedValues(['inactive', 'active'])).toEqual([]);
});
