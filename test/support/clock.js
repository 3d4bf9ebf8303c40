const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Stops `Date` until the test ends, for text such as "Today" or "In 25 min". Timers still run. */
export function freezeDate() {
  jest.useFakeTimers({ doNotFake: TIMER_APIS });
}
