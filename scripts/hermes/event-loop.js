// The command line's own loop puts timers and promises in one queue, unlike the
// app's, and runs only after the profiler has stopped.
const microtasks = []
const timers = new Set()

globalThis.queueMicrotask = (task) => void microtasks.push(task)
globalThis.setImmediate = queueMicrotask
globalThis.clearTimeout = (timer) => void timers.delete(timer)
globalThis.setTimeout = (task, delay = 0) => {
  const timer = { task, due: Date.now() + delay }
  timers.add(timer)
  return timer
}

/** Timers fire in order, without the wait. */
export function runUntil(isDone) {
  for (;;) {
    while (microtasks.length > 0) microtasks.splice(0).forEach((task) => task())
    if (isDone() || timers.size === 0) return
    const next = [...timers].reduce((a, b) => (b.due < a.due ? b : a))
    timers.delete(next)
    next.task()
  }
}
