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

export const wordsOfExpression = (expression: string) =>
  headwordOf(expression).toLowerCase().split(/[ ']/)

/** Whether an expression's headword has this word: fancy in "took a downright fancy to", but not downright. */
export const namesWord = (
  expression: string,
  { lemma, forms }: DictionaryEntry,
) =>
  wordsOfExpression(expression).some(
    (own) => own === lemma || forms.includes(own),
  )

/** Undefined when the sentence, judged alone, has something else at that place than the book counted. */
export function meaningAt(
  reading: OpenSentence,
  offset: number,
  entry: DictionaryEntry,
) {
  const own = (explained: Explanation) =>
    isMeaning(explained) && explained.entry.lemma === entry.lemma
      ? explained
      : undefined
  const whole = reading.explain(offset)
  if (whole.kind !== 'expression' || isExpression(entry.lemma))
    return own(whole)
  const alone = own(reading.explainAlone(offset))
  return alone && namesWord(whole.entry.lemma, entry) ? whole : alone
}

/** An object or a modifier that stands inside the card's expression is one of the other words. */
function otherWords(
  reading: OpenSentence,
  own: Excerpt,
  { lemma }: DictionaryEntry,
  dictionary: Dictionary,
) {
  return reading.words().flatMap((word) => {
    if (!isWithin(word, own)) return word
    const entry = isExpression(lemma) && dictionary.find(word.lemma ?? '')
    return entry && !namesWord(lemma, entry)
      ? { ...word, expression: undefined }
      : []
  })
}

export function readBookSentence<Shown extends Excerpt>(
  sentence: Shown,
  entry: DictionaryEntry,
  dictionary: Dictionary,
  names: BookNames | undefined,
): Shown & CardSentence {
  const reading = openSentence(sentence.text, dictionary, names)
  return {
    ...sentence,
    meaning: meaningAt(reading, sentence.start, entry),
    words: otherWords(reading, sentence, entry, dictionary),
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
    words: otherWords(reading, excerpt, entry, dictionary),
    reading,
  }
}
