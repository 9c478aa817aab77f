import { CODE_REREAD_DELAY_MS } from '../constants/timing';

/** Turns a camera's stream of reads into one scan for each time that a code comes into view. */
export class CodeDebouncer {
  /** Several codes can be in view at once, and the camera then reports them in turn. */
  private readonly lastReadTimes = new Map<string, number>();

  isInView(text: string, now: number): boolean {
    return Math.abs(now - (this.lastReadTimes.get(text) ?? -Infinity)) < CODE_REREAD_DELAY_MS;
  }

  /** Records a read, and returns whether the code has just come into view. */
  recordRead(text: string, now: number): boolean {
    for (const code of this.lastReadTimes.keys()) {
      if (!this.isInView(code, now)) {
        this.lastReadTimes.delete(code);
      }
    }
    const isNew = !this.lastReadTimes.has(text);
    this.lastReadTimes.set(text, now);
    return isNew;
  }
}
