import { File, Paths } from 'expo-file-system'

import { keepError, logUncaughtErrors } from '@/services/device/error-file'
import { clearCachedFiles, clearLeftoverCopies } from '@/services/device/files'
import { keepErrorsWith } from '@/services/error-log'

const log = new File(Paths.cache, 'errors.log')

beforeEach(() => jest.spyOn(console, 'warn').mockReturnValue())
afterEach(() => jest.restoreAllMocks())

it('keeps the latest errors over a launch, until all data is deleted', () => {
  for (let i = 0; i < 100; i++) keepError(`error ${i};`.padEnd(1000))
  clearLeftoverCopies()
  expect(log.textSync()).toContain('error 99;')
  expect(log.textSync()).not.toContain('error 0;')
  clearCachedFiles()
  expect(log.exists).toBe(false)
})

it("still reaches the system's log on a full disk", () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device')
  })
  keepError('entry')
  expect(console.warn).toHaveBeenCalledWith('entry')
})

it('logs an uncaught error, and then lets React Native handle it', () => {
  const crash = jest.fn()
  ErrorUtils.setGlobalHandler(crash)
  keepErrorsWith(keepError)
  logUncaughtErrors()
  const error = new TypeError('undefined is not a function')
  ErrorUtils.reportFatalError(error)
  expect(log.textSync()).toContain(`${error}`)
  expect(crash).toHaveBeenCalledWith(error, true)
})
