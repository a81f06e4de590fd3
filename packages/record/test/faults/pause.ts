/** Blocks the thread. Unlike a timer, it can wait for part of a millisecond. */
export const pause = milliseconds =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
