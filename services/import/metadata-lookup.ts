import { logError } from '@/services/error-log'
import { fail, type Outcome, succeed } from '@/services/outcome'

export type BookMetadata = {
  coverImageUrl?: string
  isbn?: string
  title?: string
  author?: string
}

export class Offline extends Error {}

export type BookMetadataLookup = {
  /** Undefined when no details are available. Throws `Offline`. */
  find(title: string, author?: string): Promise<BookMetadata | undefined>
}

const TIME_LIMIT_MS = 10_000

export async function lookUpDetails(
  lookup: BookMetadataLookup,
  title: string,
  author?: string,
): Promise<Outcome<BookMetadata, 'offline' | 'not-available'>> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeLimit = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Offline()), TIME_LIMIT_MS)
  })
  try {
    const found = await Promise.race([lookup.find(title, author), timeLimit])
    return found ? succeed(found) : fail('not-available')
  } catch (error) {
    if (error instanceof Offline) return fail('offline')
    logError('look up details', error)
    return fail('not-available')
  } finally {
    clearTimeout(timer)
  }
}
