import { orderSenses } from '@/services/card/card-senses'
import { meaningAt, wordsOfExpression } from '@/services/card/card-sentence'
import { dictionary } from '@/services/dictionary/bundled'
import type { DictionaryEntry } from '@/services/dictionary/entry'
import { joinGlosses, partsOfSpeechOf } from '@/services/dictionary/senses'
import { type ExportFormat, toWordTable } from '@/services/export/word-table'
import { openSentence } from '@/services/meaning/explain'
import { createCheckpoint } from '@/services/pacing'
import type { Sentence, Word } from '@/services/storage/records'
import { entryOf } from '@/services/study/word-states'

import { shelvedContent } from './flash-cards'
import { openKeptSentences, recallSentences } from './sentences'

/** Read together, since most of a word's time goes in waiting for the disk. */
const WORDS_PER_STEP = 50

/** Otherwise no sentence can change the gloss, and none need be read for its sense. */
const hasChoice = (
  { senses, lemma, forms }: DictionaryEntry,
  inPhrases: Set<string>,
) => senses.length > 1 || [lemma, ...forms].some((own) => inPhrases.has(own))

async function toRow(
  word: Word,
  sentences: Sentence[],
  inPhrases: Set<string>,
) {
  const entry = entryOf(word, dictionary)
  const names = (await shelvedContent(word.sourceBookId))?.names
  const senses = orderSenses(
    entry,
    (hasChoice(entry, inPhrases) ? sentences : []).map(({ text, start }) =>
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
  onBook?: (bookId: string | undefined) => void,
) {
  const byBook = new Map<string | undefined, Word[]>()
  for (const word of words) {
    if (!byBook.has(word.sourceBookId)) byBook.set(word.sourceBookId, [])
    byBook.get(word.sourceBookId)?.push(word)
  }

  const checkpoint = createCheckpoint(onProgress)
  const inPhrases = new Set(
    dictionary.expressions.lemmas.flatMap(wordsOfExpression),
  )
  const readKept = await openKeptSentences()
  const rowOf = async (word: Word) =>
    toRow(word, await recallSentences(word, readKept), inPhrases)
  const rows = []
  for (const [bookId, group] of byBook) {
    onBook?.(bookId)
    for (let from = 0; from < group.length; from += WORDS_PER_STEP) {
      await checkpoint(rows.length / words.length)
      const step = group.slice(from, from + WORDS_PER_STEP)
      rows.push(...(await Promise.all(step.map(rowOf))))
    }
  }
  return toWordTable(rows, format)
}
