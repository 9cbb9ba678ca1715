export interface Clock {
  /** Device time in Unix milliseconds. */
  getTime(): number;
}
