import { headwordOf } from '@/services/dictionary/entry'
import type { Meaning, SentenceWord } from '@/services/meaning/explain'
import { isKeyWord, type Reader, standingOf } from '@/services/study/coverage'

import { familiarMeaning, meaningApart, type PlainWord } from './card-senses'
import { type CardSentence, isMeaning, namesWord } from './card-sentence'

export type LookedUp =
  /** `plain` is what an expression's word means by itself, where that helps. */
  | { kind: 'meaning'; meaning: Meaning; plain?: PlainWord }
  | { kind: 'name' | 'unrecognised' | 'withheld' }

const lacks = (lemma: string | undefined, reader: Reader) =>
  lemma !== undefined && isKeyWord(standingOf(lemma, reader))

/** Whether the reader lacks a word, or the expression that it is part of. */
export const isLacked = ({ lemma, expression }: SentenceWord, reader: Reader) =>
  lacks(lemma, reader) || lacks(expression, reader)

const STEM_LETTERS = 4

/** Errs towards yes: faint and faintly, but also constant and consider. */
function areKin(one: string, other: string) {
  const holds = (whole: string, part: string) =>
    part.length >= STEM_LETTERS - 1 &&
    (whole.startsWith(part.slice(0, STEM_LETTERS)) ||
      (part.length >= STEM_LETTERS && whole.includes(part)))
  return one === other || holds(one, other) || holds(other, one)
}

/** Whether a word's meaning would answer the card: it is the tested word again, akin to it, or in a phrase with it. */
function givesAway(word: SentenceWord, sentence: CardSentence, tested: string) {
  const headword = headwordOf(tested)
  return sentence.reading
    .words()
    .filter(({ start, expression }) =>
      word.expression ? expression === word.expression : start === word.start,
    )
    .some(
      ({ start, lemma, expression }) =>
        start === sentence.start ||
        expression === tested ||
        (lemma !== undefined &&
          !headword.includes(' ') &&
          areKin(lemma, headword)),
    )
}

/** `tested` is the lemma of a review card that is still face down. */
export function lookUp(
  word: SentenceWord,
  sentence: CardSentence,
  reader: Reader,
  tested?: string,
): LookedUp {
  if (tested !== undefined && givesAway(word, sentence, tested))
    return { kind: 'withheld' }
  const whole = sentence.reading.explain(word.start)
  const alone = sentence.reading.explainAlone(word.start)
  if (!isMeaning(whole)) return { kind: whole.kind }
  if (standingOf(whole.entry.lemma, reader) === 'name') return { kind: 'name' }

  const isHard =
    whole.kind === 'expression' && isMeaning(alone) && lacks(word.lemma, reader)
  if (isHard && !namesWord(whole.entry.lemma, alone.entry))
    return { kind: 'meaning', meaning: alone }
  const plain = isHard
    ? meaningApart(alone.entry, whole.entry)
    : familiarMeaning(whole.entry, reader.dictionary)
  return { kind: 'meaning', meaning: whole, plain }
}
