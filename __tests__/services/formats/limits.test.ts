import { spawnSync } from 'node:child_process'
import { join } from 'node:path'

import { OVERSIZED } from './oversized-files'

const HEAP_MB = 256
/** Far above what a busy machine needs; it only ends a hang. */
const KILL_AFTER_MS = 120_000

it('refuses files past each limit within a cap on memory and time', () => {
  const { stdout, status } = spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_MB}`,
      '--import',
      'tsx',
      join(__dirname, 'read-oversized-files.ts'),
    ],
    { encoding: 'utf8', timeout: KILL_AFTER_MS },
  )
  expect(stdout.trim().split('\n')).toEqual(
    OVERSIZED.map(([what, outcome]) => `${what}: ${outcome}`),
  )
  expect(status).toBe(0)
})
