import type { Dictionary } from '@/services/dictionary/dictionary'
import { chooseReading } from '@/services/grammar/roles'
import type { Checkpoint } from '@/services/pacing'

import type { BookNames } from './book-names'
import {
  type Capital,
  isGrammarWord,
  PLACE_BITS,
  PLACE_MASK,
  type Survey,
  surveyCapital,
} from './capitals'
import { markPhraseAround, markSpans } from './foreign'
import { FIRST_LEMMA_ID, NAME } from './lemma-table'
import { isNamePart } from './name-parts'
import { isName, judgeCapitals } from './names'
import {
  createScanner,
  finishScan,
  scan,
  type Scanner,
  startChapter,
} from './scanner'
import {
  createVocabulary,
  sharedVocabulary,
  type Vocabulary,
} from './vocabulary'
import {
  ALL_CAPITALS,
  chapterAt,
  HAS_RIVALS,
  MAY_BE_NAME,
  MAY_BE_UNCOUNTED,
  type WordStream,
} from './word-stream'

/** By chapter: start, end, start, end… of the text marked as another language. */
export type ForeignSpans = (number[] | undefined)[]

const CHARACTERS_PER_STEP = 25_000
const DOUBTS_PER_STEP = 5000
/** The share done after each pass. */
const SCANNED = 0.75
const SORTED = 0.85
const NAMED = 0.9

type Options = {
  names?: BookNames
  foreignSpans?: ForeignSpans
  isSentence: boolean
}

/** The work is in generators, which yield the share done between small steps. */
function* scanTexts(
  texts: string[],
  dictionary: Dictionary,
  vocabulary: Vocabulary,
) {
  const scanner = createScanner(texts, dictionary, vocabulary)
  const length = texts.reduce((sum, text) => sum + text.length, 0)
  let done = 0
  for (const text of texts) {
    startChapter(scanner, text, length - done - text.length)
    while (scanner.offset < text.length) {
      yield (SCANNED * (done + scanner.offset)) / length
      const until = scanner.offset + CHARACTERS_PER_STEP
      scan(scanner, text, Math.min(until, text.length))
    }
    done += text.length
  }
  finishScan(scanner)
  return scanner
}

type Sorted = {
  survey: Survey
  contested: number[]
  lastForeign: number
  isSentence: boolean
}

/** Settles what needs no knowledge of the whole book, and sorts out the rest. */
function sortDoubts(
  { stream, doubts }: Scanner,
  sorted: Sorted,
  from: number,
  to: number,
) {
  const { survey, contested, isSentence } = sorted
  const { forms, formIds, texts, offsets, lemmaIds } = stream
  for (let i = from; i < to; i++) {
    const position = doubts[i]
    const formId = formIds[position]
    const form = forms[formId]
    const own = form.doubts
    if (own & HAS_RIVALS) contested[contested.length] = position
    // A lone sentence's opening The or When is a word, whatever else the book does.
    const isPlainOpener =
      isSentence && position === 0 && isGrammarWord(form, stream)
    if (own & MAY_BE_NAME && !isPlainOpener)
      surveyCapital(stream, survey, formId, position, (own & ALL_CAPITALS) > 0)
    if ((own & MAY_BE_UNCOUNTED) === 0) continue
    if (form.mayBeForeign && position > sorted.lastForeign)
      sorted.lastForeign = markPhraseAround(stream, position)
    if (
      form.mayBeNamePart &&
      isNamePart(texts[chapterAt(stream, position)], offsets[position])
    )
      lemmaIds[position] = NAME
  }
}

function markNames(
  stream: WordStream,
  { uses, byFormId }: Survey,
  from: number,
  to: number,
) {
  const { formIds, lemmaIds } = stream
  for (let i = from; i < to; i++) {
    const use = uses[i]
    const position = use >> PLACE_BITS
    const capital = byFormId.get(formIds[position]) as Capital
    if (isName(stream, capital, use & PLACE_MASK, position))
      lemmaIds[position] = NAME
  }
}

/** A shared form's lemma is chosen by its neighbours, then by frequency. */
function chooseLemmas(
  stream: WordStream,
  contested: number[],
  from: number,
  to: number,
) {
  const { lemmaIds } = stream
  for (let i = from; i < to; i++) {
    const position = contested[i]
    if (lemmaIds[position] >= FIRST_LEMMA_ID)
      lemmaIds[position] = chooseReading(stream, position, true).rank
  }
}

function* inSteps(
  length: number,
  start: number,
  end: number,
  work: (from: number, to: number) => void,
) {
  for (let from = 0; from < length; from += DOUBTS_PER_STEP) {
    yield start + ((end - start) * from) / length
    work(from, Math.min(from + DOUBTS_PER_STEP, length))
  }
}

function* decideWords(
  texts: string[],
  dictionary: Dictionary,
  { names: known, foreignSpans, isSentence }: Options,
) {
  const scanner = yield* scanTexts(
    texts,
    dictionary,
    isSentence ? sharedVocabulary(dictionary) : createVocabulary(dictionary),
  )
  const { stream, doubtCount } = scanner
  foreignSpans?.forEach((spans = [], index) => markSpans(stream, index, spans))

  const survey: Survey = {
    bySpelling: new Map(),
    byFormId: new Map(),
    uses: [],
    lastPosition: -Infinity,
  }
  const contested: number[] = []
  const sorted = { survey, contested, lastForeign: -1, isSentence }
  yield* inSteps(doubtCount, SCANNED, SORTED, (from, to) =>
    sortDoubts(scanner, sorted, from, to),
  )
  const names = judgeCapitals(stream, survey, known, isSentence)
  yield* inSteps(survey.uses.length, SORTED, NAMED, (from, to) =>
    markNames(stream, survey, from, to),
  )
  yield* inSteps(contested.length, NAMED, 1, (from, to) =>
    chooseLemmas(stream, contested, from, to),
  )
  return { stream, names }
}

/** Decides what each word of a book is. Given `names`, the texts are a part of that book. */
export async function readWords(
  texts: string[],
  dictionary: Dictionary,
  checkpoint: Checkpoint,
  names?: BookNames,
  foreignSpans?: ForeignSpans,
) {
  const steps = decideWords(texts, dictionary, {
    names,
    foreignSpans,
    isSentence: false,
  })
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value
    await checkpoint(step.value)
  }
}

/** The same for one sentence. Without its book's `names`, it is judged alone. */
export function readSentence(
  text: string,
  dictionary: Dictionary,
  names?: BookNames,
): WordStream {
  const steps = decideWords([text], dictionary, { names, isSentence: true })
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value.stream
  }
}
