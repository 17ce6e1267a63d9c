import { orderSenses } from '@/services/card/card-senses'
import { meaningAt } from '@/services/card/card-sentence'
import { dictionary } from '@/services/dictionary/bundled'
import { joinGlosses, partsOfSpeechOf } from '@/services/dictionary/senses'
import { type ExportFormat, toWordTable } from '@/services/export/word-table'
import { openSentence } from '@/services/meaning/explain'
import { createCheckpoint } from '@/services/pacing'
import type { Word } from '@/services/storage/records'
import { entryOf } from '@/services/study/word-states'

import { shelvedContent } from './flash-cards'
import { recallSentences } from './sentences'

/** Read together, since most of a word's time goes in waiting for the disk. */
const WORDS_PER_STEP = 50

async function toRow(word: Word) {
  const entry = entryOf(word, dictionary)
  const sentences = await recallSentences(word)
  const names = (await shelvedContent(word.sourceBookId))?.names
  const senses = orderSenses(
    entry,
    sentences.map(({ text, start }) =>
      meaningAt(openSentence(text, dictionary, names), start, entry),
    ),
  )
  return {
    ...word,
    gloss: joinGlosses(senses),
    pos: partsOfSpeechOf(senses).join(),
    example: sentences.at(0)?.text ?? entry.example,
  }
}

/** Grouped by book, so that each book is opened once. */
export async function exportWords(
  words: Word[],
  format: ExportFormat,
  onProgress?: (share: number) => void,
) {
  const byBook = new Map<string | undefined, Word[]>()
  for (const word of words) {
    if (!byBook.has(word.sourceBookId)) byBook.set(word.sourceBookId, [])
    byBook.get(word.sourceBookId)?.push(word)
  }

  const checkpoint = createCheckpoint(onProgress)
  const rows = []
  for (const group of byBook.values())
    for (let from = 0; from < group.length; from += WORDS_PER_STEP) {
      await checkpoint(rows.length / words.length)
      const step = group.slice(from, from + WORDS_PER_STEP)
      rows.push(...(await Promise.all(step.map(toRow))))
    }
  return toWordTable(rows, format)
}
