import type { AxiosAdapter } from 'axios';
import { signOut } from '../../src/api/endpoints/auth';
import type { Clock } from '../../src/services/types';
import { createNetworkError } from '../api/adapter';
import { flushPromises, TestDevice } from '../TestDevice';

export interface Backend {
  apiUrl: string;
  adapter: AxiosAdapter;
  /** The server's clock, which is the true time. */
  clock: Clock;
  /** Moves the true time on, if the simulation controls it. */
  advanceTime(): void;
  /** How far a device's estimate of the server's time can be off. */
  clockToleranceMs: number;
}

/** A device whose clock can be wrong and whose process can die at any storage write. */
export class SimulatedDevice extends TestDevice {
  isClockTrusted = false;
  /** A dead process has no effect on storage or the network until `recover()`. */
  isDead = false;
  private writesUntilCrash = Infinity;

  constructor(
    backend: Backend,
    private readonly email: string,
    private clockSkewMs: number,
  ) {
    super(config =>
      this.isDead ? Promise.reject(createNetworkError(config)) : backend.adapter(config),
    );
    const { clock, storage, tokenStorage } = this.services;
    this.services.apiUrl = backend.apiUrl;
    clock.getTime = () => backend.clock.getTime() + this.clockSkewMs;
    storage.setMany = this.guardWrite(storage.setMany);
    storage.removeMany = this.guardWrite(storage.removeMany);
    tokenStorage.setToken = this.guardWrite(tokenStorage.setToken);
    tokenStorage.removeToken = this.guardWrite(tokenStorage.removeToken);
  }

  setClockSkew(skewMs: number): void {
    this.clockSkewMs = skewMs;
    this.isClockTrusted = false;
  }

  /** The process dies right after `writeCount` more writes, or before the next one if it is 0. */
  crashAfterWrites(writeCount: number): void {
    this.writesUntilCrash = writeCount;
  }

  /** Revokes the token on the server without telling the session. */
  async revokeToken(): Promise<void> {
    await Promise.allSettled([signOut(this.manager.api)]);
    await flushPromises();
  }

  async sync(): Promise<boolean> {
    const hasSucceeded = await super.sync();
    const { pendingCount, refusedOperations } = this.syncStatus;
    // Later edits build on the timestamps of queued ones, which may come from the wrong clock.
    this.isClockTrusted ||= hasSucceeded && pendingCount + refusedOperations.length === 0;
    return hasSucceeded;
  }

  /** Restarts a dead process, and signs in again if the device is signed out and connected. */
  async recover(): Promise<void> {
    if (this.isDead) {
      await this.manager.dispose();
      this.isDead = false;
      this.writesUntilCrash = Infinity;
      await this.restart();
    }
    if (this.session.status !== 'signedIn' && this.connection.isReachable) {
      this.isClockTrusted = false;
      await this.signIn(this.email).catch(error => this.isDead || Promise.reject(error));
    }
  }

  private guardWrite<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
    return async (...args: Args) => {
      if (this.writesUntilCrash > 0) {
        await write(...args);
      }
      this.writesUntilCrash -= 1;
      if (this.writesUntilCrash <= 0) {
        this.isDead = true;
        throw new Error('The simulated process died');
      }
    };
  }
}
