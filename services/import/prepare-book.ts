import { analyseBook, type Analysis } from '@/services/analysis/analyse-book'
import { dictionary } from '@/services/dictionary/bundled'
import type { BookText, ReadFailure } from '@/services/formats/book-text'
import { readBook } from '@/services/formats/read-book'
import { fail, type Outcome, succeed } from '@/services/outcome'
import { type Checkpoint, stage } from '@/services/pacing'

export type PreparedBook = {
  text: BookText
  analysis: Analysis
  timings: { readMs: number; analyseMs: number }
}

const READING_SHARE = 0.7
/** English fiction is over 90% recognised; French, German and Spanish under 45%. */
const LEAST_RECOGNISED_SHARE = 0.6

function isEnglish({ lemmas, totalTokens }: Analysis) {
  const recognised = lemmas.reduce(
    (sum, { lemma, countTotal }) =>
      dictionary.rankOf(lemma) === undefined ? sum : sum + countTotal,
    0,
  )
  return recognised > totalTokens * LEAST_RECOGNISED_SHARE
}

/** From a file's bytes to everything that is stored for a book. */
export async function prepareBook(
  bytes: Uint8Array,
  fileName: string,
  checkpoint: Checkpoint,
): Promise<Outcome<PreparedBook, ReadFailure>> {
  const started = Date.now()
  const read = await readBook(
    bytes,
    fileName,
    stage(checkpoint, 0, READING_SHARE),
  )
  if (!read.ok) return read

  const readAt = Date.now()
  const texts = read.value.chapters.map((chapter) => chapter.text)
  const analysis = await analyseBook(
    texts,
    dictionary,
    stage(checkpoint, READING_SHARE, 1),
  )
  const timings = { readMs: readAt - started, analyseMs: Date.now() - readAt }
  return isEnglish(analysis)
    ? succeed({ text: read.value, analysis, timings })
    : fail('no-english')
}

export const listChapters = (
  { text, analysis }: PreparedBook,
  newId: () => string,
) =>
  text.chapters.map(({ title }, index) => ({
    id: newId(),
    index,
    title,
    tokenCount: analysis.tokenCounts[index],
  }))
