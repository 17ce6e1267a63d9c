import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

const HEAP_MB = 256
/** Far above what a busy machine needs; it only ends a hang. */
const KILL_AFTER_MS = 120_000

/** The lines that a script prints in a process of its own, under a cap on memory and time. */
export function runCapped(script: string) {
  const { stdout, stderr, status, signal } = spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_MB}`,
      '--import=tsx',
      join(__dirname, script),
    ],
    { encoding: 'utf8', timeout: KILL_AFTER_MS },
  )
  if (status !== 0)
    throw new Error(
      `${script} ended with ${status ?? signal}\n${stdout}${stderr}`,
    )
  return stdout.trim().split('\n')
}
