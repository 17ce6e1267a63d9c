import { contestedReadings } from './homographs'
import { lemmaIdOf, NAME, NUMBER } from './lemma-table'
import { mayBeNamePart } from './name-parts'
import { unrecognisedLemma } from './unlisted-forms'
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
  /** `offset` is within the run. */
  words: { form: Form; offset: number; gap: number }[]
  /** What the run's last marks add to the gap after it. */
  gapAfter: number
}

function lemmaIdOfWord(
  { lemmas, dictionary }: WordStream,
  { spelling, rank }: WordSpan,
) {
  if (rank !== undefined) return lemmaIdOf(lemmas, rank, dictionary)
  if (/\d/.test(spelling)) return NUMBER
  if (spelling.length === 1) return NAME
  return lemmaIdOf(lemmas, unrecognisedLemma(spelling, dictionary), dictionary)
}

function addForm(stream: WordStream, word: WordSpan) {
  const { forms, lemmas, dictionary } = stream
  const { spelling, capitalised } = word
  const shared = dictionary.readingsOf(spelling)
  const readings = shared && contestedReadings(shared)
  const id = forms.length
  return (forms[id] = {
    id,
    length: word.length,
    spelling,
    clitic: word.clitic,
    rank: word.rank,
    capitalised,
    lemmaId: shared
      ? lemmaIdOf(lemmas, shared[0].rank, dictionary)
      : lemmaIdOfWord(stream, word),
    readings,
    isDoubtful:
      (capitalised ? spelling !== 'i' : mayBeNamePart(spelling)) ||
      readings !== undefined,
    cues: undefined,
  })
}

/** One hyphen joins a compound; two, or one that hangs loose, are a dash. */
function gapOf(marks: string, isBetweenWords: boolean) {
  if (marks === '') return SPACE
  if (isBetweenWords && !marks.includes('--')) return HYPHEN
  return (
    (marks.includes('-') ? PAUSE : SPACE) |
    (/['‘’]/.test(marks) ? QUOTE : SPACE)
  )
}

/** An apostrophe that belongs to the word before it: miller’s, sailors’, goin’. */
const OWN_APOSTROPHE = /^['’]s\b|^['’](?=-|$)/i
const TAKES_APOSTROPHE = /(?:s|in|^an|^o|^th|^wi)$/

/** Applies the rules of language to a run. Most runs are one bare word: a Form. */
export function readRun(stream: WordStream, text: string): Form | Run {
  const spans = findWords(text, stream.dictionary)
  if (spans.length === 1 && spans[0].length === text.length)
    return addForm(stream, spans[0])

  let end = 0
  const words = spans.map((span, index) => {
    const { offset, length, spelling, clitic } = span
    const gap = gapOf(text.slice(end, offset), index > 0)
    end = offset + length
    if (clitic === "'s" || TAKES_APOSTROPHE.test(spelling))
      end += OWN_APOSTROPHE.exec(text.slice(end, end + 3))?.[0].length ?? 0
    return { form: addForm(stream, span), offset, gap }
  })
  return { words, gapAfter: gapOf(text.slice(end), false) }
}
