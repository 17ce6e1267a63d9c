import { randomUUID } from 'node:crypto'

import type { BookLemma } from '@/services/analysis/book-lemma'
import { dictionary } from '@/services/dictionary/bundled'
import type { ReadFailure } from '@/services/formats/book-text'
import { listChapters, prepareBook } from '@/services/import/prepare-book'
import { uninterrupted } from '@/services/pacing'
import { toBookContent } from '@/services/storage/book-content'
import { countsIn } from '@/services/study/chapters'
import { measureCoverage } from '@/services/study/coverage'
import { allowedSentences } from '@/services/study/spoiler-rule'

export type ReportOptions = {
  level: number
  target: number
  current: number
  chapter?: number
}

const unreadable = (reason: 'unsupported' | 'corrupt' | 'drm' | 'no-text') =>
  ({ outcome: 'unreadable', reason }) as const
const TOO_LARGE = { outcome: 'too-large' } as const

const REFUSALS = {
  unsupported: unreadable('unsupported'),
  corrupt: unreadable('corrupt'),
  drm: unreadable('drm'),
  password: unreadable('drm'),
  'no-text': unreadable('no-text'),
  empty: unreadable('no-text'),
  'no-english': unreadable('no-text'),
  'too-many-words': TOO_LARGE,
  'file-too-large': TOO_LARGE,
} satisfies Record<ReadFailure, unknown>

/** What the app would show for a file, to a reader with no Word records. */
export async function reportOn(
  bytes: Uint8Array,
  fileName: string,
  options: ReportOptions,
) {
  const prepared = await prepareBook(bytes, fileName, uninterrupted)
  if (!prepared.ok) return REFUSALS[prepared.failure]

  const { text, analysis, timings } = prepared.value
  const lastIndex = text.chapters.length - 1
  if (options.chapter !== undefined && options.chapter > lastIndex)
    throw new RangeError(`--chapter must be from 0 to ${lastIndex}`)

  const chapters = listChapters(prepared.value, randomUUID)
  const content = toBookContent(
    chapters,
    analysis,
    async (index) => text.chapters[index].text,
  )
  const reader = {
    dictionary,
    levelRank: options.level,
    words: new Map(),
    names: [],
  }
  const measure = (lemmas: BookLemma[], chapter?: number) =>
    measureCoverage(countsIn(lemmas, chapter), reader, options.target)
  const book = measure(analysis.lemmas)

  async function listUnknown(lemmas: BookLemma[]) {
    const occasion = { kind: 'study', chapterIndex: options.chapter } as const
    const list = []
    for (const { lemma, count } of measure(lemmas, options.chapter).keyWords) {
      const sentences = await allowedSentences(
        content,
        lemma,
        options.current,
        occasion,
      )
      const examples = sentences.map(({ chapterIndex, text, start, end }) => ({
        chapterIndex,
        text,
        start,
        end,
      }))
      const gloss = dictionary.find(lemma)?.gloss ?? ''
      list.push({ lemma, gloss, count, examples })
    }
    return list
  }

  return {
    outcome: 'ready',
    title: text.title,
    totalTokens: book.totalTokens,
    coverage: book.percent,
    wordsToTarget: book.wordsToTarget,
    chapters: chapters.map(({ title, tokenCount, index }) => ({
      title,
      tokenCount,
      text: text.chapters[index].text,
    })),
    sections: text.layout.sections.map(({ title, size }, i) => ({
      title,
      characters: size,
      ...text.layout.verdicts[i],
    })),
    leftOut: text.leftOut,
    lemmas: analysis.lemmas.map(({ lemma, countTotal }) => ({
      lemma,
      countTotal,
      frequencyRank: dictionary.rankOf(lemma) ?? null,
    })),
    keyWords: await listUnknown(analysis.lemmas),
    expressions: await listUnknown(analysis.expressions),
    timings,
  } as const
}

export type Report = Awaited<ReturnType<typeof reportOn>>
