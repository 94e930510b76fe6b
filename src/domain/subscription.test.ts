import { buildTrial } from '../../test/subscriptionBuilders';
import {
  canRequestRefund,
  DAY_MS,
  getStatus,
  getTrialDaysLeft,
  isReadOnly,
  isRenewalPending,
  isTrialEnding,
} from './subscription';

const SIGN_UP_TIME = new Date(2027, 0, 1, 12).getTime();
const TRIAL = buildTrial(SIGN_UP_TIME);
const getTimeAfter = days => SIGN_UP_TIME + days * DAY_MS;

test('a trial expires exactly 30 days after sign-up', () => {
  expect(getStatus(TRIAL, getTimeAfter(30) - 1)).toBe('trial');
  expect(getStatus(TRIAL, getTimeAfter(30))).toBe('expired');
});

test('an active subscription expires without an answer from the server', () => {
  expect(getStatus({ ...TRIAL, status: 'active' }, getTimeAfter(30))).toBe('expired');
});

test.each(['expired', 'refunded'])('%s is kept and read-only whatever the clock says', status => {
  const subscription = { ...TRIAL, status };
  expect(isReadOnly(subscription, SIGN_UP_TIME)).toBe(true);
  expect(getStatus(subscription, getTimeAfter(60))).toBe(status);
});

test('an unknown subscription is not read-only', () => {
  expect(isReadOnly(undefined, SIGN_UP_TIME)).toBe(false);
});

test('the days left go from 30 on the day of sign-up to 0 on the last day', () => {
  expect(getTrialDaysLeft(TRIAL, SIGN_UP_TIME - 1000)).toBe(30);
  expect(getTrialDaysLeft(TRIAL, getTimeAfter(30) - 1)).toBe(0);
});

test('a trial is ending in its last five days', () => {
  const times = [getTimeAfter(25) - 1, getTimeAfter(25), getTimeAfter(30) - 1, getTimeAfter(30)];
  expect(times.map(now => isTrialEnding(TRIAL, now))).toEqual([false, true, true, false]);
});

test("a subscriber's trial is not ending", () => {
  expect(isTrialEnding({ ...TRIAL, status: 'active' }, getTimeAfter(28))).toBe(false);
});

test('a renewal is pending from its date until the expiry', () => {
  const renewsAt = new Date(getTimeAfter(27)).toISOString();
  const subscription = { ...TRIAL, status: 'active', renewsAt };
  const times = [getTimeAfter(27) - 1, getTimeAfter(27), getTimeAfter(30) - 1, getTimeAfter(30)];
  expect(times.map(now => isRenewalPending(subscription, now))).toEqual([false, true, true, false]);
});

describe('a refund', () => {
  const charged = { ...TRIAL, refundDeadline: new Date(getTimeAfter(15)).toISOString() };

  test('can be requested until the deadline', () => {
    expect(canRequestRefund(charged, getTimeAfter(15) - 1)).toBe(true);
    expect(canRequestRefund(charged, getTimeAfter(15))).toBe(false);
  });

  test('cannot be requested twice', () => {
    const requested = { ...charged, refundRequestedAt: new Date(SIGN_UP_TIME).toISOString() };
    expect(canRequestRefund(requested, getTimeAfter(1))).toBe(false);
  });
});
