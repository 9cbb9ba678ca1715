import type { Clock } from '../../src/services/Clock';

/** Real time plus an adjustable offset. */
export class FakeClock implements Clock {
  offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }
}
