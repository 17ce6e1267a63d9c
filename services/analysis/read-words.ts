import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Checkpoint } from '@/services/pacing'

import type { BookNames } from './book-names'
import { chooseLemma } from './homographs'
import { FIRST_LEMMA_ID, NAME } from './lemma-table'
import { isNamePart, mayBeNamePart } from './name-parts'
import { createScanner, finishScan, scan, startChapter } from './scanner'
import { chapterAt, formAt, type WordStream } from './word-stream'

/** By chapter: start, end, start, end… of the text marked as another language. */
export type ForeignSpans = (number[] | undefined)[]

const CHARACTERS_PER_STEP = 25_000
const DOUBTS_PER_STEP = 5000
const SCANNING_SHARE = 0.8

/** Yields the share done between small steps. */
function* decideWords(
  texts: string[],
  dictionary: Dictionary,
  known: BookNames | undefined,
  isSentence: boolean,
) {
  const scanner = createScanner(texts, dictionary)
  const length = texts.reduce((sum, text) => sum + text.length, 0)
  let done = 0
  for (const text of texts) {
    startChapter(scanner, text, length - done - text.length)
    while (scanner.offset < text.length) {
      yield (SCANNING_SHARE * (done + scanner.offset)) / length
      const until = scanner.offset + CHARACTERS_PER_STEP
      scan(scanner, text, Math.min(until, text.length))
    }
    done += text.length
  }
  finishScan(scanner)

  const { stream, doubts } = scanner
  const { lemmaIds, lemmas, gaps } = stream
  const words = new Set(known?.words)
  for (const form of stream.forms)
    if (!form.capitalised) words.add(lemmas.headwords[form.lemmaId])
  for (let i = 0; i < doubts.length; i++) {
    if (i % DOUBTS_PER_STEP === 0)
      yield SCANNING_SHARE + ((1 - SCANNING_SHARE) * i) / doubts.length
    const position = doubts[i]
    const form = formAt(stream, position)
    if (
      form.capitalised
        ? !words.has(lemmas.headwords[form.lemmaId]) &&
          !(isSentence && form.rank && gaps[position] > 2)
        : mayBeNamePart(form.spelling) &&
          isNamePart(
            texts[chapterAt(stream, position)],
            stream.offsets[position],
          )
    )
      lemmaIds[position] = NAME
    if (form.readings && lemmaIds[position] >= FIRST_LEMMA_ID)
      lemmaIds[position] = chooseLemma(stream, position)
  }
  const capitals = stream.forms
    .filter((form) => form.capitalised)
    .map((form) => lemmas.headwords[form.lemmaId])
  return {
    stream,
    names: { words: [...new Set(capitals)].filter((word) => words.has(word)) },
  }
}

/** Decides what each word of a book is. Given `names`, the texts are a part of that book. */
export async function readWords(
  texts: string[],
  dictionary: Dictionary,
  checkpoint: Checkpoint,
  names?: BookNames,
  _foreignSpans?: ForeignSpans,
) {
  const steps = decideWords(texts, dictionary, names, false)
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
  const steps = decideWords([text], dictionary, names, true)
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value.stream
  }
}
