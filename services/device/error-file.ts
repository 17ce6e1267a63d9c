import { File, Paths } from 'expo-file-system'

import { logError } from '@/services/error-log'

const MOST_CHARACTERS = 50_000

/** Neither phone backs up its cache folder. */
const errorFile = () => new File(Paths.cache, 'errors.log')

/** Writes to the system's log, and to a file that keeps the latest entries. */
export function keepError(entry: string) {
  console.warn(entry)
  try {
    const file = errorFile()
    const earlier = file.exists ? file.textSync() : ''
    file.write(`${earlier}${entry}\n\n`.slice(-MOST_CHARACTERS))
  } catch (error) {
    // The fault being logged may be a full disk.
    console.warn(error)
  }
}

export function logUncaughtErrors() {
  const crash = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('go on', error)
    crash(error, isFatal)
  })
}

export function clearErrors() {
  const file = errorFile()
  if (file.exists) file.delete()
}
