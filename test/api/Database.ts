import type { Account } from '../../src/api/endpoints/account';
import type { AuthSession } from '../../src/api/endpoints/auth';
import type { Subscription } from '../../src/domain/subscription';
import type { Clock } from '../../src/services/types';
import { createTestId } from '../builders';
import { FakeScanReader } from './FakeScanReader';
import { buildTrial } from '../subscriptionBuilders';
import { ServerLedger } from './ServerLedger';
import { HttpError } from './types';

export interface User {
  account: Account;
  password: string;
  /** The code in the latest password reset e-mail, until it is used. */
  resetCode: string | null;
  subscription: Subscription;
  ledger: ServerLedger;
  liveListeners: Set<() => void>;
}

/** The state of the in-memory API. */
export class Database {
  readonly scanReader = new FakeScanReader();
  readonly usersById = new Map<string, User>();
  readonly userIdsByToken = new Map<string, string>();

  constructor(readonly clock: Clock) {}

  createUser(email: string, password: string): User {
    const id = createTestId();
    const user: User = {
      account: {
        id,
        email: email.toLowerCase(),
        displayName: null,
        cpf: null,
        referralCode: `RF${id.slice(-6)}`,
        createdAt: new Date(this.clock.getTime()).toISOString(),
      },
      password,
      resetCode: null,
      subscription: buildTrial(this.clock.getTime()),
      ledger: new ServerLedger(),
      liveListeners: new Set(),
    };
    this.usersById.set(id, user);
    return user;
  }

  findUser(email: string): User | undefined {
    return [...this.usersById.values()].find(user => user.account.email === email.toLowerCase());
  }

  createSession({ account }: User): AuthSession {
    const token = `token-${createTestId()}`;
    this.userIdsByToken.set(token, account.id);
    return { token, account };
  }

  revokeSessions(user: User, keptToken?: string): void {
    for (const [token, userId] of this.userIdsByToken) {
      if (userId === user.account.id && token !== keptToken) {
        this.userIdsByToken.delete(token);
      }
    }
  }

  authenticate(token: string): User {
    const userId = this.userIdsByToken.get(token);
    const user = this.usersById.get(userId ?? '');
    if (!user) {
      throw new HttpError(401, userId ? 'account_deleted' : 'unauthorized');
    }
    return user;
  }

  /** Tells the user's connected devices to pull. */
  notifyDevices(user: User): void {
    user.liveListeners.forEach(listener => listener());
  }
}
