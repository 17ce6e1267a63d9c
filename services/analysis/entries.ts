import { endOfPlainLetters } from './characters'
import type { Entry } from './entry'
import { addForm, entryOfListed } from './forms'
import { entryOfRun, keepRun } from './runs'
import type { Scanner } from './scanner'
import { lookUpUnlisted } from './unlisted-forms'
import { HYPHEN, SPACE } from './word-stream'
import { findWords, isInterjection, isPrefix, LONGEST_FRAGMENT } from './words'

/** Most compounds are just two listed words. Undefined if a rule of `findWords` may apply. */
function readCompound(scanner: Scanner, text: string, hyphen: number) {
  const { dictionary } = scanner.stream
  const { placeOf, rankAt } = dictionary
  const after = hyphen + 1
  const head = text.slice(0, hyphen)
  const tail = text.slice(after)
  const first = placeOf(head)
  const second = first && !tail.includes('-') ? placeOf(tail) : 0
  if (
    second === 0 ||
    isPrefix(head) ||
    isInterjection(rankAt(first), dictionary) ||
    placeOf(head + tail) !== 0
  )
    return undefined
  return keepRun(scanner, [
    SPACE,
    0,
    entryOfListed(scanner, head, first),
    HYPHEN,
    after,
    entryOfListed(scanner, tail, second),
    SPACE,
  ])
}

/** For a run that the dictionary does not list as it is written. */
function readEntry(scanner: Scanner, text: string): Entry {
  const { dictionary } = scanner.stream
  const { length } = text
  const lower = text.toLowerCase()
  const place = lower === text ? 0 : dictionary.placeOf(lower)
  if (place !== 0) return addForm(scanner, text, lower, place, '', length)

  const end = endOfPlainLetters(text)
  if (end === length && length > LONGEST_FRAGMENT) {
    const rank = lookUpUnlisted(lower, dictionary)
    return addForm(scanner, text, lower, 0, '', length, rank)
  }
  return (
    (text[end] === '-' && lower === text
      ? readCompound(scanner, text, end)
      : undefined) ?? entryOfRun(scanner, text, findWords(text, dictionary))
  )
}

/** The entry of a run, which is worked out when it is first met. */
export function entryOf(scanner: Scanner, text: string): Entry {
  const place = scanner.stream.dictionary.placeOf(text)
  // I is the one headword with a capital.
  if (place !== 0 && text !== 'I') return entryOfListed(scanner, text, place)
  const { entries } = scanner.vocabulary
  let entry = entries.get(text)
  if (entry === undefined) entries.set(text, (entry = readEntry(scanner, text)))
  return entry
}
