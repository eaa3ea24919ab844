import { type AccessRequest, hasAccess } from './access';

describe.each<AccessRequest>([
  { feature: 'compare' },
  { feature: 'csvExport' },
  { feature: 'backup' },
  { feature: 'solo', clipCount: 4 },
])('request %o', (request) => {
  it('is allowed with active premium', () => {
    expect(hasAccess('active', request)).toBe(true);
  });

  it.each(['free', 'expired', 'stale'] as const)('is denied with status %s', (status) => {
    expect(hasAccess(status, request)).toBe(false);
  });
});

it('allows a free user a solo session of 3 clips', () => {
  expect(hasAccess('free', { feature: 'solo', clipCount: 3 })).toBe(true);
});
