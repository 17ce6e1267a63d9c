import type { BookNames } from '@/services/analysis/book-names'
import type { Dictionary } from '@/services/dictionary/dictionary'
import {
  type DictionaryEntry,
  headwordOf,
  isExpression,
} from '@/services/dictionary/entry'
import {
  type Explanation,
  type Meaning,
  type OpenSentence,
  openSentence,
  type SentenceWord,
} from '@/services/meaning/explain'
import { type Excerpt, isWithin } from '@/services/study/excerpt'

/** A sentence as a card shows it, read once. */
export type CardSentence = Excerpt & {
  /** Of the card's word here, or of the expression that holds it. */
  meaning?: Meaning
  /** The other words, which the reader can look up. */
  words: SentenceWord[]
  reading: OpenSentence
}

export const isMeaning = (explained: Explanation): explained is Meaning =>
  'entry' in explained

/** Undefined when the sentence, judged alone, has something else at that place than the book counted. */
export function meaningAt(
  reading: OpenSentence,
  offset: number,
  lemma: string,
) {
  const isOwn = (explained: Explanation) =>
    isMeaning(explained) && explained.entry.lemma === lemma
  const explained = reading.explain(offset)
  return isMeaning(explained) &&
    (isOwn(explained) || isOwn(reading.explainAlone(offset)))
    ? explained
    : undefined
}

/** An object that stands inside the card's expression is one of the other words. */
function otherWords(reading: OpenSentence, own: Excerpt, lemma: string) {
  const words = reading.words()
  const isMember = ({ expression }: SentenceWord) => expression === lemma
  const isMatched = words.some((word) => isWithin(word, own) && isMember(word))
  return words.filter(
    (word) => !isWithin(word, own) || (isMatched && !isMember(word)),
  )
}

export function readBookSentence<Shown extends Excerpt>(
  sentence: Shown,
  lemma: string,
  dictionary: Dictionary,
  names: BookNames | undefined,
): Shown & CardSentence {
  const reading = openSentence(sentence.text, dictionary, names)
  return {
    ...sentence,
    meaning: meaningAt(reading, sentence.start, lemma),
    words: otherWords(reading, sentence, lemma),
    reading,
  }
}

/** By its match or its lemma, and else by its spellings, since an example is known to hold it. */
function findInExample(entry: DictionaryEntry, reading: OpenSentence) {
  const { lemma, forms, example } = entry
  const words = reading.words()
  const read = words.find((word) =>
    [word.lemma, word.expression].includes(lemma),
  )
  if (read) return isExpression(lemma) ? reading.explain(read.start) : read

  const spellings = [...headwordOf(lemma).toLowerCase().split(' '), ...forms]
  const own = words.filter(
    (word) =>
      spellings.includes(word.lemma ?? '') ||
      spellings.includes(example.slice(word.start, word.end).toLowerCase()),
  )
  const last = isExpression(lemma) ? own.at(-1) : own.at(0)
  return { start: own.at(0)?.start ?? 0, end: last?.end ?? 0 }
}

export function readExample(
  entry: DictionaryEntry,
  dictionary: Dictionary,
): CardSentence {
  const reading = openSentence(entry.example, dictionary)
  const { start, end } = findInExample(entry, reading)
  const excerpt = { text: entry.example, start, end }
  return {
    ...excerpt,
    words: otherWords(reading, excerpt, entry.lemma),
    reading,
  }
}
