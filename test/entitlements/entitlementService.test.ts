import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import { createEntitlementService } from '../../src/entitlements/createEntitlementService';
import { tourOnlyBilling } from '../../src/entitlements/tourOnlyBilling';
import { createTestApp } from '../support/createTestApp';

const finishTour = async () => true;
const closeTour = async () => false;

async function createFixture() {
  const { database } = await createTestApp();
  const billing = createFakeBilling();
  return { database, billing, service: createEntitlementService({ database, billing }) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T08:20Z') }));
afterEach(() => jest.useRealTimers());

test('is locked on a fresh install', async () => {
  const { service } = await createFixture();

  await service.ready;

  expect(service.isProUnlocked()).toBe(false);
});

test('unlocks for 8 hours after the video', async () => {
  const { service } = await createFixture();

  await service.watchRewardedVideo(finishTour);

  expect(service.isProUnlocked()).toBe(true);
  expect(service.store.getState().expiresAt).toEqual(new Date('2027-03-01T16:20Z'));
});

test('restarts the 8 hours with each further video', async () => {
  const { service } = await createFixture();
  await service.watchRewardedVideo(finishTour);
  jest.setSystemTime(new Date('2027-03-01T12:00Z'));

  await service.watchRewardedVideo(finishTour);

  expect(service.store.getState().expiresAt).toEqual(new Date('2027-03-01T20:00Z'));
});

test.each([
  ['week', new Date('2027-03-08T08:20Z')],
  ['month', new Date('2027-03-31T08:20Z')],
  ['forever', null],
] as const)('counts the %s tier from its purchase', async (tier, expiresAt) => {
  const { service } = await createFixture();

  await service.purchaseTier(tier);

  expect(service.store.getState()).toEqual({ tier, expiresAt });
});

test('locks at the moment of expiry', async () => {
  const { service } = await createFixture();
  await service.watchRewardedVideo(finishTour);

  jest.setSystemTime(new Date('2027-03-01T16:20Z'));

  expect(service.isProUnlocked()).toBe(false);
});

describe.each(['cancelled', 'failed'] as const)('a %s call', (status) => {
  test.each([
    ['purchaseTier', 'forever'],
    ['watchRewardedVideo', finishTour],
    ['restorePurchases', undefined],
  ] as const)('of %s unlocks nothing', async (methodName, argument) => {
    const { service, billing } = await createFixture();
    await billing.purchaseTier('forever');
    billing.setStatus(status);

    await service[methodName](argument);

    expect(service.isProUnlocked()).toBe(false);
  });
});

test.each(['month', 'forever'] as const)('a week does not shorten the %s tier', async (tier) => {
  const { service } = await createFixture();
  await service.purchaseTier(tier);
  const entitlement = service.store.getState();

  await service.purchaseTier('week');

  expect(service.store.getState()).toEqual(entitlement);
});

test('a video does not shorten a week', async () => {
  const { service } = await createFixture();
  await service.purchaseTier('week');

  await service.watchRewardedVideo(finishTour);

  expect(service.store.getState().tier).toBe('week');
});

test('restores a purchase that the store knows', async () => {
  const { service, billing } = await createFixture();
  await billing.purchaseTier('forever');

  await service.restorePurchases();

  expect(service.store.getState().tier).toBe('forever');
});

test('keeps a trial when there is nothing to restore', async () => {
  const { service } = await createFixture();
  await service.watchRewardedVideo(finishTour);

  await service.restorePurchases();

  expect(service.isProUnlocked()).toBe(true);
});

test('keeps the entitlement after a restart', async () => {
  const { service, database, billing } = await createFixture();
  await service.purchaseTier('week');

  const restartedService = createEntitlementService({ database, billing });
  await restartedService.ready;

  expect(restartedService.store.getState()).toEqual(service.store.getState());
});

test('requests catch-up work once PRO is unlocked', async () => {
  const { service } = await createFixture();
  const unlockStates: boolean[] = [];
  service.subscribeToUnlocks(() => unlockStates.push(service.isProUnlocked()));

  await service.purchaseTier('week');

  expect(unlockStates).toEqual([true]);
});

describe('production billing', () => {
  test('grants nothing for a tour that was closed early', async () => {
    expect(await tourOnlyBilling.watchRewardedVideo(closeTour)).toEqual({ status: 'cancelled' });
  });

  test('grants nothing for a purchase', async () => {
    expect(await tourOnlyBilling.purchaseTier('forever')).toEqual({ status: 'failed' });
  });
});
