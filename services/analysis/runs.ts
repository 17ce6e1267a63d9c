import { isApostrophe, restoreWord } from './dropped-letters'
import { addFormOf } from './forms'
import {
  type Form,
  HYPHEN,
  PAUSE,
  QUOTE,
  SPACE,
  type WordStream,
} from './word-stream'
import { findWords, type WordSpan } from './words'

/** The words of a run of letters, digits, apostrophes and hyphens. */
export type Run = {
  /** Only a Form has one. Hermes is slow at the `in` operator. */
  id?: undefined
  /** `offset` is within the run. */
  words: { form: Form; offset: number; gap: number }[]
  /** What the run's last marks add to the gap after it. */
  gapAfter: number
}

/** A run that is read one way or another, by the text around it. */
export type OpenRun = ((chapter: string, offset: number) => Run) &
  Pick<Run, 'id'>

function once(read: () => Run) {
  let run: Run | undefined
  return () => (run ??= read())
}

const QUOTE_MARK = /['‘’]/

/** One hyphen joins a compound; two, or one that hangs loose, are a dash. */
function gapOf(marks: string, isBetweenWords: boolean) {
  if (marks === '') return SPACE
  if (isBetweenWords && (marks === '-' || !marks.includes('--'))) return HYPHEN
  return (
    (marks.includes('-') ? PAUSE : SPACE) |
    (QUOTE_MARK.test(marks) ? QUOTE : SPACE)
  )
}

/** An apostrophe that belongs to the word before it: miller’s, sailors’, goin’. */
const OWN_APOSTROPHE = /^['’]s\b|^['’](?=-|$)/i
const TAKES_APOSTROPHE = /(?:s|in|^an|^o|^th|^wi)$/

function toRun(stream: WordStream, text: string, spans: WordSpan[]): Run {
  let end = 0
  const words = spans.map((span, index) => {
    const { offset, length, spelling, clitic } = span
    const gap = gapOf(text.slice(end, offset), index > 0)
    end = offset + length
    const isMarked = end < text.length && text[end] !== '-'
    if (isMarked && (clitic === "'s" || TAKES_APOSTROPHE.test(spelling)))
      end += OWN_APOSTROPHE.exec(text.slice(end, end + 3))?.[0].length ?? 0
    return { form: addFormOf(stream, span), offset, gap }
  })
  return { words, gapAfter: gapOf(text.slice(end), false) }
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

/** Applies the rules of language to a run. One bare word is a Form. */
export function readRun(
  stream: WordStream,
  text: string,
): Form | Run | OpenRun {
  const { dictionary } = stream
  const spans = findWords(text, dictionary)
  if (spans.length === 1 && spans[0].length === text.length)
    return addFormOf(stream, spans[0])

  const restored =
    spans[0]?.offset === 0 ? undefined : restoredSpans(stream, text)
  if (restored === undefined) return toRun(stream, text, spans)
  // What spells no word cannot be a quoted one.
  if (!spans[0]?.rank && !spans[0]?.capitalised)
    return toRun(stream, text, restored)
  // Each reading waits for a use, since a form in lower case is evidence.
  const quoted = once(() => toRun(stream, text, spans))
  const clipped = once(() => toRun(stream, text, restored))
  return (chapter, offset) =>
    isApostrophe(chapter, offset) ? clipped() : quoted()
}
