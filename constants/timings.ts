/** In milliseconds. */
export const TIMINGS = Object.freeze({
  dialogOpen: 280,
  dialogClose: 200,
  tabShift: 200,
  celebration: 2200,
  /** The second half of a double tap arrives within this time. */
  doubleTap: 300,
  /** Timers stand still while a device sleeps and ignore a changed clock, so the clock is also read this often. */
  clockCheck: 10_000,
});
