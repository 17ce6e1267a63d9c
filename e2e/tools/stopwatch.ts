/** Runs in the page, before the app. */
function installStopwatch() {
  const watch = (window.stopwatch = { startedAt: 0, longestTask: 0 })
  for (const type of ['pointerup', 'input'])
    addEventListener(
      type,
      ({ timeStamp }) => (watch.startedAt = timeStamp),
      true,
    )
  new PerformanceObserver((tasks) => {
    for (const { duration } of tasks.getEntries())
      watch.longestTask = Math.max(watch.longestTask, duration)
  }).observe({ type: 'longtask' })

  watch.waitFor = (pattern) => {
    watch.longestTask = 0
    watch.elapsed = new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error(`Never saw ${pattern}`)), 60_000)
      const shows = ({ type, target, addedNodes }) =>
        (type === 'childList' ? [...addedNodes] : [target]).some((node) =>
          pattern.test(node.textContent),
        )
      const observer = new MutationObserver((changes) => {
        if (!changes.some(shows)) return
        observer.disconnect()
        requestAnimationFrame(() =>
          scheduler.postTask(
            () => resolve(performance.now() - watch.startedAt),
            { priority: 'user-blocking' },
          ),
        )
      })
      observer.observe(document, {
        subtree: true,
        childList: true,
        characterData: true,
      })
    })
    // Only a wait that is read may fail the run.
    watch.elapsed.catch(() => {})
  }
  watch.waitFor(/カバー率 \d|知らない単語 \d/)
}

/** Slows the CPU, and times from an input, or the page's start, to the frame that shows a text. */
export async function startStopwatch(page, slowdown) {
  await page.addInitScript(installStopwatch)
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setCPUThrottlingRate', { rate: slowdown })

  const read = () =>
    page.evaluate(async () => ({
      ms: await window.stopwatch.elapsed,
      stall: window.stopwatch.longestTask,
    }))
  return {
    launch: (address) => page.goto(address).then(read),
    async time(act, shown) {
      // A reader looks before tapping, and meanwhile the app comes to rest.
      await page.waitForTimeout(250)
      await page.evaluate(
        () =>
          new Promise((idle) => requestIdleCallback(idle, { timeout: 1000 })),
      )
      await page.evaluate((pattern) => window.stopwatch.waitFor(pattern), shown)
      await act()
      return read()
    },
  }
}
