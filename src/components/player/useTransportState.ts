import { useEffect, useSyncExternalStore } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Transport } from './Transport';

/** Re-renders the caller only when the value that `selectValue` returns changes. */
export function useTransportState<State, Value>(
  transport: { getState(): State; subscribe: Transport['subscribe'] },
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(transport.subscribe, () => selectValue(transport.getState()));
}

/** Mirrors a value to the UI thread without a render. `getValue` must have a stable identity. */
export function useTransportSharedValue(
  transport: Transport,
  getValue: (transport: Transport) => number,
): SharedValue<number> {
  const sharedValue = useSharedValue(getValue(transport));
  useEffect(() => {
    const updateValue = (): void => sharedValue.set(getValue(transport));
    updateValue();
    return transport.subscribe(updateValue);
  }, [getValue, sharedValue, transport]);
  return sharedValue;
}
