// The app keeps its retry and cache timers running, which would outlive a test file.
const started = new Set();

for (const name of ["setTimeout", "setInterval"]) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    started.add(timer);
    return timer;
  };
}

const { clearTimeout } = globalThis;

export function stopTimers() {
  for (const timer of started) clearTimeout(timer);
}
