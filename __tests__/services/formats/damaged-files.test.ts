import { runCapped } from './run-capped'

it('ends damaged files in a book or a coded failure, never a crash or a hang', () => {
  expect(runCapped('read-damaged-files.ts').pop()).toBe('All hold')
})
