import { createDeviceBilling } from './createDeviceBilling';

it('reports no premium', async () => {
  expect(await createDeviceBilling().getEntitlement()).toEqual({ premium: false, expiresAt: null });
});

it.each(['getProducts', 'purchase', 'restore'] as const)(
  'rejects %s as unavailable',
  async (method) => {
    await expect(createDeviceBilling()[method]('premium.yearly')).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);
