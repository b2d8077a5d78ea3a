const TICK_INTERVAL_MS = 50;

// A hidden tab's own timers are throttled, which the app would report as a capture timeout. A worker's are not.
setInterval(() => postMessage(null), TICK_INTERVAL_MS);

export {};
