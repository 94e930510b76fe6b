import type { Database } from './Database';

/** Returns a stand-in for the `WebSocket` class that connects to the live route of `database`. */
export function createLiveSocketClass(database: Database) {
  return class LiveSocket {
    onopen: (() => void) | null = null;
    onmessage: (() => void) | null = null;
    onclose: (() => void) | null = null;
    private listeners?: Set<() => void>;
    private isClosed = false;
    private readonly receive = () => this.onmessage?.();

    constructor(readonly url: string) {
      void Promise.resolve().then(() => this.isClosed || this.onopen?.());
    }

    send(token: string): void {
      const user = database.usersById.get(database.userIdsByToken.get(token) ?? '');
      if (user) {
        this.listeners = user.liveListeners.add(this.receive);
        this.receive();
      } else {
        this.close();
      }
    }

    close(): void {
      this.isClosed = true;
      this.listeners?.delete(this.receive);
      this.onclose?.();
    }
  };
}
