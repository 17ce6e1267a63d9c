import { OVERSIZED } from './oversized-files'
import { runCapped } from './run-capped'

it('refuses files past each limit within a cap on memory and time', () => {
  expect(runCapped('read-oversized-files.ts')).toEqual(
    OVERSIZED.map(([what, outcome]) => `${what}: ${outcome}`),
  )
})
