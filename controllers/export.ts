import { dictionary } from '@/services/dictionary/bundled'
import { type ExportFormat, toWordTable } from '@/services/export/word-table'
import { createCheckpoint } from '@/services/pacing'
import type { Word } from '@/services/storage/records'
import { entryOf } from '@/services/study/word-states'

import { recallSentences } from './sentences'

/** Grouped by book, so that each book is opened once. */
export async function exportWords(words: Word[], format: ExportFormat) {
  const byBook = new Map<string | undefined, Word[]>()
  for (const word of words) {
    if (!byBook.has(word.sourceBookId)) byBook.set(word.sourceBookId, [])
    byBook.get(word.sourceBookId)?.push(word)
  }

  const checkpoint = createCheckpoint()
  const rows = []
  for (const word of [...byBook.values()].flat()) {
    const { gloss, pos, example } = entryOf(word, dictionary)
    const [sentence] = await recallSentences(word)
    rows.push({ ...word, gloss, pos, example: sentence?.text ?? example })
    await checkpoint(0)
  }
  return toWordTable(rows, format)
}
