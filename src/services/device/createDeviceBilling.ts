import type { Billing } from '../Billing';

export function createDeviceBilling(): Billing {
  return {};
}
