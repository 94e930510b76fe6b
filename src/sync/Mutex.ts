/** Runs asynchronous tasks one at a time, in call order. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) {
      return Promise.reject(new Error('The mutex is closed'));
    }
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  /** Rejects later tasks, and resolves once the earlier ones have finished. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastTask;
  }
}
