import type { Dictionary } from '@/services/dictionary/dictionary'
import {
  type DictionaryEntry,
  PARTS_OF_SPEECH,
} from '@/services/dictionary/entry'
import type { Book, Word } from '@/services/storage/records'

/** The list in which the reader met a word; no chapter means the whole book's. */
export type WordSource = { bookId: string; chapterIndex?: number }

export function startWord(
  { lemma, gloss, pos, frequencyRank }: DictionaryEntry,
  state: 'new' | 'learning' | 'known',
  source: Partial<WordSource>,
  now: Date,
): Word {
  return {
    lemma,
    state,
    gloss,
    pos,
    frequencyRank,
    stage: 0,
    dueAt: state === 'learning' ? now.toISOString() : undefined,
    addedAt: now.toISOString(),
    lapses: 0,
    sourceBookId: source.bookId,
    sourceChapterIndex: source.chapterIndex,
  }
}

export const asReset = (word: Word): Word => ({
  ...word,
  state: 'new',
  stage: 0,
  dueAt: undefined,
  lapses: 0,
})

export const asKnown = (word: Word): Word => ({
  ...word,
  state: 'known',
  dueAt: undefined,
})

/** Such a word keeps its record, so that unmarking the name loses nothing. */
export const isNameInItsBook = (
  { lemma, sourceBookId }: Word,
  books: readonly Pick<Book, 'id' | 'names'>[],
) => books.some(({ id, names }) => id === sourceBookId && names.includes(lemma))

/** The dictionary's entry, so that a corrected gloss reaches words already added. */
export function entryOf(word: Word, dictionary: Dictionary): DictionaryEntry {
  const { lemma, gloss, pos, frequencyRank } = word
  return (
    dictionary.find(lemma) ?? {
      lemma,
      senses: [
        {
          pos: PARTS_OF_SPEECH.find((own) => own === pos.split(',')[0]) ?? 'n',
          gloss,
          share: 1,
          cues: [],
          hasExample: false,
        },
      ],
      gloss,
      pos,
      frequencyRank,
      forms: [],
      example: '',
    }
  )
}

/** Sorts strings, which needs no comparing function and so is quick on Hermes. */
export function inOrderAdded(words: ReadonlyMap<string, Word>) {
  const byKey = new Map<string, Word>()
  words.forEach((word) => byKey.set(word.addedAt + word.lemma, word))
  return [...byKey.keys()].sort().flatMap((key) => byKey.get(key) ?? [])
}
