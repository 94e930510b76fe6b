import { buildEntry } from '../../../test/builders';
import { setUpSyncedDevices, upsertEntry } from '../../../test/syncSetup';
import { flushPromises, TestDevice } from '../../../test/TestDevice';
import { getAccount, updateAccount } from '../../api/endpoints/account';

async function setUpUnsentEntry() {
  const setup = await setUpSyncedDevices();
  const unsentEntry = buildEntry();
  await setup.phone.save(upsertEntry(unsentEntry));
  await setup.phone.manager.setUserValue('scheduleName', 'Dra. Marina');
  return { ...setup, unsentEntry };
}

async function expectWiped({ services, ledger, session }: TestDevice) {
  expect(session).toMatchObject({ status: 'signedOut', account: null });
  expect(session.userValues).toEqual({});
  expect(ledger.entries.size).toBe(0);
  expect(services.storage.values.size).toBe(0);
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(services.notifications.cancelAll).toHaveBeenCalled();
  expect(services.sharing.deleteCachedFiles).toHaveBeenCalled();
  expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
}

describe('starting', () => {
  test('a cold start without network restores the account, ledger and user values', async () => {
    const { phone, user } = await setUpUnsentEntry();
    phone.connection.isReachable = false;

    await phone.restart();

    expect(phone.session).toMatchObject({
      status: 'signedIn',
      account: user.account,
      userValues: { scheduleName: 'Dra. Marina' },
    });
    expect(phone.loadStatus).toBe('ready');
    expect(phone.ledger.entries.size).toBe(2);
    expect(phone.services.crashReporter.setUserId).toHaveBeenLastCalledWith(user.account.id);
  });

  test('a new device is in its first sync until a pull completes', async () => {
    const { api } = await setUpSyncedDevices();
    const device = new TestDevice(api.adapter);

    await device.signIn();
    expect(device.loadStatus).toBe('firstSync');

    await device.sync();
    expect(device.loadStatus).toBe('ready');
  });

  test('a token that outlived an uninstall starts no session', async () => {
    const { phone } = await setUpSyncedDevices();
    phone.services.storage.values.clear();

    await phone.restart();

    expect(phone.session.status).toBe('signedOut');
  });

  test('a read failure refuses saves, and a retry finds the outbox', async () => {
    const { phone, unsentEntry } = await setUpUnsentEntry();
    const getAllKeys = jest.spyOn(phone.services.storage, 'getAllKeys');
    getAllKeys.mockRejectedValue(new Error('Read failed'));

    await phone.restart();
    expect(phone.loadStatus).toBe('failed');
    await expect(phone.save(upsertEntry(buildEntry()))).rejects.toThrow('could not be loaded');

    getAllKeys.mockRestore();
    await phone.manager.retryLoad();
    expect(phone.loadStatus).toBe('ready');
    expect(phone.ledger.entries.has(unsentEntry.id)).toBe(true);
  });
});

describe('the account', () => {
  const profile = { displayName: 'Dra. Marina', cpf: null };

  test('is refreshed by a sync', async () => {
    const { phone, tablet } = await setUpSyncedDevices();
    await updateAccount(tablet.manager.api, profile);

    await phone.sync();
    await phone.restart();

    expect(phone.session.account).toMatchObject(profile);
  });

  test('is not replaced by a response that predates a profile edit', async () => {
    const { phone } = await setUpSyncedDevices();
    phone.connection.delayNextResponse('GET /account', async () =>
      phone.manager.setAccount(await updateAccount(phone.manager.api, profile)),
    );

    await phone.sync();

    expect(phone.session.account).toMatchObject(profile);
  });
});

describe('a revoked token', () => {
  async function setUpRevokedSession() {
    const setup = await setUpUnsentEntry();
    setup.api.database.revokeSessions(setup.user);
    await setup.phone.sync();
    return setup;
  }

  test('signs the user out', async () => {
    const { phone } = await setUpRevokedSession();

    expect(phone.session).toMatchObject({ status: 'signedOut', endReason: 'revoked' });
    expect(await phone.services.tokenStorage.getToken()).toBeNull();
  });

  test('wipes a device that has no unsent edits', async () => {
    const { api, phone, user } = await setUpSyncedDevices();
    api.database.revokeSessions(user);

    await phone.sync();

    await expectWiped(phone);
  });

  test('lets the next sign-in send the outbox', async () => {
    const { phone, user, unsentEntry } = await setUpRevokedSession();

    await phone.signIn();
    await phone.sync();

    expect(user.ledger.records.entries.has(unsentEntry.id)).toBe(true);
  });

  test('hides the outbox from another account', async () => {
    const { api, phone } = await setUpRevokedSession();
    const otherUser = api.addUser({ email: 'paulo@example.com' });

    await phone.signIn('paulo@example.com');
    expect(phone.syncStatus.pendingCount).toBe(0);

    await phone.sync();
    expect(otherUser.ledger.revision).toBe(0);
  });
});

describe('ending', () => {
  test('signing out revokes the token on the server', async () => {
    const { api, phone } = await setUpSyncedDevices();
    const token = await phone.services.tokenStorage.getToken();

    await phone.manager.signOut();

    expect(api.database.userIdsByToken.has(token)).toBe(false);
  });

  test('signing out wipes the device without network', async () => {
    const { phone } = await setUpUnsentEntry();
    phone.connection.isReachable = false;

    await phone.manager.signOut();

    await expectWiped(phone);
  });

  test('a failing wipe step does not stop the others', async () => {
    const { phone } = await setUpUnsentEntry();
    phone.services.notifications.cancelAll.mockRejectedValue(new Error('Unavailable'));

    await phone.manager.signOut();

    await expectWiped(phone);
  });

  test('deleting the account wipes this device, and others at their next contact', async () => {
    const { phone, tablet } = await setUpUnsentEntry();

    await tablet.manager.deleteAccount();
    await phone.sync();

    await expectWiped(tablet);
    await expectWiped(phone);
    expect(phone.session.endReason).toBe('accountDeleted');
  });

  test('deleting the account succeeds when a sync learns of it first', async () => {
    const { phone } = await setUpSyncedDevices();
    phone.connection.delayNextResponse('DELETE /account', () => phone.sync());

    await phone.manager.deleteAccount();

    await expectWiped(phone);
  });

  test('deleting the account without network fails and keeps the data', async () => {
    const { phone } = await setUpSyncedDevices();
    phone.connection.isReachable = false;

    await expect(phone.manager.deleteAccount()).rejects.toMatchObject({ code: 'network' });

    expect(phone.ledger.entries.size).toBe(1);
  });

  test('a pull that arrives after sign-out is discarded', async () => {
    const { phone, user } = await setUpSyncedDevices();
    user.ledger.seed({ entries: [buildEntry()] });
    phone.connection.delayNextResponse('GET /sync/pull', () => phone.manager.signOut());

    await phone.sync();

    await expectWiped(phone);
  });

  test('a 401 to an earlier sign-in does not end the current one', async () => {
    const { api, phone, user } = await setUpSyncedDevices();
    api.database.revokeSessions(user);
    phone.connection.delayNextResponse('GET /account', () => phone.signIn());

    await expect(getAccount(phone.manager.api)).rejects.toMatchObject({ code: 'session_ended' });
    await flushPromises();

    expect(phone.session.status).toBe('signedIn');
  });
});
