import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { STORE_FAILURES } from './entitlement-service';
import { FAILURE_KEY } from './local-service';
import {
  currentAccess,
  entitlementService,
  loadSubscription,
  refreshAccess,
  useSubscription,
} from './subscription';

const device = vi.hoisted(() => ({ stored: new Map(), online: true }));
vi.mock('@/device/network', () => ({ isOnline: async () => device.online }));
vi.mock('@/device/preferences', () => ({
  preferences: {
    read: async (key) => device.stored.get(key) ?? null,
    write: async (key, value) => void device.stored.set(key, value),
  },
}));

const START = new Date('2027-01-31T12:00:00Z');
const afterDays = (days) => vi.setSystemTime(START.getTime() + days * 86_400_000);

beforeEach(async () => {
  vi.setSystemTime(START);
  device.stored.clear();
  device.online = true;
  await loadSubscription();
});
afterEach(() => vi.useRealTimers());

test.each([
  ['monthly', '2027-02-28'],
  ['annual', '2028-01-31'],
])('buying %s tells the listeners, lasts until %s and survives a restart', async (productId, until) => {
  const listener = vi.fn();
  const remove = entitlementService.addListener(listener);
  await entitlementService.purchase(productId);
  remove();
  expect(listener).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ status: 'active', productId }));

  useSubscription.setState(useSubscription.getInitialState());
  await loadSubscription();
  expect(currentAccess()).toBe('active');
  expect(useSubscription.getState().entitlement.expiresAt).toContain(until);
});

test.each(STORE_FAILURES)('"%s" leaves the entitlement unchanged', async (failure) => {
  await entitlementService.purchase('monthly');
  const before = useSubscription.getState();
  device.stored.set(FAILURE_KEY, failure);
  const stored = new Map(device.stored);
  await expect(entitlementService.purchase('annual')).rejects.toMatchObject({ failure });
  await expect(entitlementService.restore()).rejects.toMatchObject({ failure });
  expect(useSubscription.getState()).toBe(before);
  expect(device.stored).toEqual(stored);
});

test('a purchase in airplane mode fails as offline', async () => {
  device.online = false;
  await expect(entitlementService.purchase('monthly')).rejects.toMatchObject({ failure: 'offline' });
  expect(currentAccess()).toBe('none');
});

test('it lapses at the very moment of expiry', async () => {
  const { expiresAt } = await entitlementService.purchase('monthly');
  vi.setSystemTime(Date.parse(expiresAt) - 1);
  expect(currentAccess()).toBe('active');
  vi.setSystemTime(Date.parse(expiresAt));
  expect(currentAccess()).toBe('lapsed');
});

test('it is trusted for 30 days; then only a failed re-check pauses work, until one succeeds', async () => {
  await entitlementService.purchase('annual');
  device.stored.set(FAILURE_KEY, 'offline');
  afterDays(30);
  await refreshAccess();
  expect(useSubscription.getState().access).toBe('active');

  afterDays(31);
  expect(currentAccess()).toBe('active');
  await refreshAccess();
  expect(useSubscription.getState().access).toBe('unverified');

  device.stored.delete(FAILURE_KEY);
  await refreshAccess();
  expect(useSubscription.getState().access).toBe('active');
});

test('Restore brings back a purchase that the app has lost track of', async () => {
  await entitlementService.purchase('annual');
  device.stored.set('entitlement', { status: 'nonsense' });
  await loadSubscription();
  expect(currentAccess()).toBe('none');
  await entitlementService.restore();
  expect(currentAccess()).toBe('active');
});
