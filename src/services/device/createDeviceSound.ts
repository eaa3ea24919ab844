import type { Sound } from '../Sound';

export function createDeviceSound(): Sound {
  return {};
}
