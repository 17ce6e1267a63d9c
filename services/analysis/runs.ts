import { isApostrophe, restoreWord } from './dropped-letters'
import { COMPLEX, type Entry, INDEX_SHIFT } from './entry'
import { entryOfSpan } from './forms'
import type { Scanner } from './scanner'
import { HYPHEN, PAUSE, QUOTE, SPACE, type WordStream } from './word-stream'
import { findWords, isCapitalised, type WordSpan } from './words'

/**
 * The words of a run of letters, digits, apostrophes and hyphens: the gap that
 * its first marks make, then for each word its offset in the run, its entry and
 * the gap after it.
 */
export type Run = number[]

/** A run that is read one way or another, by the text around it. */
export type OpenRun = (chapter: string, offset: number) => Run

function once(read: () => Run) {
  let run: Run | undefined
  return () => (run ??= read())
}

const QUOTE_MARK = /['‘’]/

/** A hyphen joins a compound, unless it hangs loose. */
function gapOf(marks: string, isBetweenWords: boolean) {
  if (marks === '') return SPACE
  if (isBetweenWords) return HYPHEN
  return (
    (marks.includes('-') ? PAUSE : SPACE) |
    (QUOTE_MARK.test(marks) ? QUOTE : SPACE)
  )
}

/** An apostrophe that belongs to the word before it: miller’s, sailors’, goin’. */
const OWN_APOSTROPHE = /^['’]s\b|^['’](?=-|$)/i
const TAKES_APOSTROPHE = /(?:s|in|^an|^o|^th|^wi)$/

function toRun(scanner: Scanner, text: string, spans: WordSpan[]): Run {
  const run = [gapOf(text.slice(0, spans[0]?.offset), false)]
  for (let i = 0; i < spans.length; i++) {
    const span = spans[i]
    const next: WordSpan | undefined = spans[i + 1]
    let marks = text.slice(span.offset + span.length, next?.offset)
    if (
      marks !== '' &&
      marks[0] !== '-' &&
      (span.clitic === "'s" || TAKES_APOSTROPHE.test(span.spelling))
    )
      marks = marks.replace(OWN_APOSTROPHE, '')
    const gapAfter = gapOf(marks, next !== undefined)
    run.push(span.offset, entryOfSpan(scanner, span), gapAfter)
  }
  return run
}

/** A mark, and the letters after it as far as any contraction: ’e in ’e’s, ’as in ’asn’t. */
const MARKED_START = /^['‘’]([A-Za-z]+?)(?=n['’]t|[^A-Za-z]|$)/

/** The words of a run whose first mark stands for dropped letters, if it can. */
function restoredSpans({ dictionary }: WordStream, text: string) {
  const remains = MARKED_START.exec(text)?.[1]
  const whole = remains && restoreWord(remains.toLowerCase(), dictionary)
  if (!whole) return undefined
  const head =
    remains[0] < 'a' ? whole[0].toUpperCase() + whole.slice(1) : whole
  const added = whole.length - remains.length - 1
  return findWords(head + text.slice(remains.length + 1), dictionary).map(
    (span, index) =>
      index === 0
        ? { ...span, length: span.length - added }
        : { ...span, offset: span.offset - added },
  )
}

function readRun(
  scanner: Scanner,
  text: string,
  spans: WordSpan[],
): Run | OpenRun {
  const restored =
    spans[0]?.offset === 0 ? undefined : restoredSpans(scanner.stream, text)
  if (restored === undefined) return toRun(scanner, text, spans)
  // What spells no word cannot be a quoted one.
  const first: WordSpan | undefined = spans[0]
  if (!first || !(first.rank || isCapitalised(first.written, first.spelling)))
    return toRun(scanner, text, restored)
  // Each reading waits for a use, since a form in lower case is evidence.
  const quoted = once(() => toRun(scanner, text, spans))
  const clipped = once(() => toRun(scanner, text, restored))
  return (chapter, offset) =>
    isApostrophe(chapter, offset) ? clipped() : quoted()
}

export function keepRun({ vocabulary }: Scanner, run: Run | OpenRun): Entry {
  const index = vocabulary.runs.length
  vocabulary.runs[index] = run
  return (index << INDEX_SHIFT) | COMPLEX
}

/** The entry of a run that has these words. */
export function entryOfRun(
  scanner: Scanner,
  text: string,
  spans: WordSpan[],
): Entry {
  if (spans.length === 1 && spans[0].length === text.length)
    return entryOfSpan(scanner, spans[0])
  return keepRun(scanner, readRun(scanner, text, spans))
}
