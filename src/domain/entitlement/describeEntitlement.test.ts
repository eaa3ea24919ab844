import { describeEntitlement } from './describeEntitlement';
import { createCachedEntitlement } from './entitlement';

const EXPIRES_AT = new Date(2028, 0, 9, 23, 30).getTime();
const ACTIVE = createCachedEntitlement({ premium: true, expiresAt: EXPIRES_AT }, 0);

it.each([
  { cached: null, expected: 'Free plan. See what Premium adds' },
  { cached: ACTIVE, expected: 'Active until 9 Jan 2028' },
  { cached: { ...ACTIVE, expiresAt: null }, expected: 'Active' },
  { cached: { ...ACTIVE, premium: false }, expected: 'Ended on 9 Jan 2028' },
  { cached: { ...ACTIVE, ageMs: 604_800_000 }, expected: 'Paused until you are back online' },
])('returns "$expected"', ({ cached, expected }) => {
  expect(describeEntitlement(cached)).toBe(expected);
});
