import axios from 'axios';
import type { Account } from '../../src/api/endpoints/account';
import type { Entry, Source } from '../../src/domain/types';
import type { Clock, Services } from '../../src/services/types';
import { writeJson } from '../../src/sync/storage/json';
import { ACCOUNT_KEY } from '../../src/sync/storage/keys';
import { createFakeClock } from '../fakeServices';
import { createAdapter } from './adapter';
import { Connection } from './Connection';
import { Database, type User } from './Database';
import { createLiveSocketClass } from './liveSocket';

export const TEST_EMAIL = 'marina@example.com';
export const TEST_PASSWORD = 'correct horse';

interface UserSeed extends Partial<Account> {
  sources?: Source[];
  entries?: Entry[];
}

/** The server's routes over in-memory state. */
export function createInMemoryApi(clock: Clock = createFakeClock()) {
  const database = new Database(clock);
  const adapter = createAdapter(database);

  return {
    database,
    adapter,

    /** Adds a user who has finished onboarding and whose password is `TEST_PASSWORD`. */
    addUser({ sources, entries, ...account }: UserSeed = {}): User {
      const user = database.createUser(account.email ?? TEST_EMAIL, TEST_PASSWORD);
      user.account = { ...user.account, displayName: 'Marina', ...account };
      user.ledger.seed({ sources, entries });
      return user;
    },

    /** Leaves a session of `user` on the device, for the app to restore when it starts. */
    async storeSession(user: User, services: Pick<Services, 'storage' | 'tokenStorage'>) {
      const { token, account } = database.createSession(user);
      await writeJson(services.storage, ACCOUNT_KEY, account);
      await services.tokenStorage.setToken(token);
    },

    /** Routes the HTTP and WebSocket traffic of apps rendered after this call to this API. */
    install(): Connection {
      const connection = new Connection(adapter);
      axios.defaults.adapter = connection.adapter;
      Object.assign(globalThis, { WebSocket: createLiveSocketClass(database) });
      return connection;
    },
  };
}
