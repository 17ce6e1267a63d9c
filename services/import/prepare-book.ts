import { analyseBook, type Analysis } from '@/services/analysis/analyse-book'
import { dictionary } from '@/services/dictionary/bundled'
import type { BookText, ReadFailure } from '@/services/formats/book-text'
import { readBook, withPiecesPutBack } from '@/services/formats/read-book'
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

  return analyse(
    read.value,
    stage(checkpoint, READING_SHARE, 1),
    Date.now() - started,
  )
}

/** The same, for a book that was just read, with the pieces of these titles put back. */
export async function prepareWithPieces(
  book: BookText,
  titles: string[],
  checkpoint: Checkpoint,
): Promise<Outcome<PreparedBook, ReadFailure>> {
  const text = await withPiecesPutBack(book, titles, stage(checkpoint, 0, 0))
  return text.ok ? analyse(text.value, checkpoint, 0) : text
}

async function analyse(text: BookText, checkpoint: Checkpoint, readMs: number) {
  const started = Date.now()
  const analysis = await analyseBook(
    text.chapters.map((chapter) => chapter.text),
    dictionary,
    checkpoint,
    undefined,
    text.chapters.map(({ foreignSpans }) => foreignSpans),
  )
  const timings = { readMs, analyseMs: Date.now() - started }
  return isEnglish(analysis)
    ? succeed({ text, analysis, timings })
    : fail('no-english')
}

export const listChapters = (
  { text, analysis }: PreparedBook,
  newId: () => string,
) =>
  text.chapters.map(({ title, foreignSpans }, index) => ({
    id: newId(),
    index,
    title,
    tokenCount: analysis.tokenCounts[index],
    ...(foreignSpans && { foreignSpans }),
  }))

/** What `writeBookContent` stores. */
export const contentOf = (prepared: PreparedBook, newId: () => string) => ({
  chapters: listChapters(prepared, newId),
  texts: prepared.text.chapters.map(({ text }) => text),
  analysis: prepared.analysis,
})

/** The fields of a Book record that follow from its text. */
export const measuresOf = (
  { text, analysis }: PreparedBook,
  putBack: string[] = [],
) => ({
  format: text.format,
  division: text.division,
  leftOut: text.leftOut
    .map(({ title }) => title)
    .filter((title) => !putBack.includes(title)),
  totalTokens: analysis.totalTokens,
  chapterCount: text.chapters.length,
})
