/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private tail: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller of a failed task receives its error; later tasks still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
