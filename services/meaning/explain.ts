import type { BookNames } from '@/services/analysis/book-names'
import { NAME, rankAt } from '@/services/analysis/lemma-table'
import { readSentence } from '@/services/analysis/read-words'
import { formAt, type WordStream } from '@/services/analysis/word-stream'
import type { Dictionary } from '@/services/dictionary/dictionary'
import {
  type DictionaryEntry,
  type PartOfSpeech,
  POS_OF_ROLE,
  type Sense,
} from '@/services/dictionary/entry'
import {
  findExpressions,
  mayBeInExpression,
  spanOf,
} from '@/services/expressions/find-expressions'
import type { Match } from '@/services/expressions/matches'
import { nounPhraseAfter, NOWHERE } from '@/services/grammar/phrases'
import { weighReadings } from '@/services/grammar/roles'

import { chooseSense } from './choose-sense'

/** A stretch of the sentence. */
export type Span = { start: number; end: number }

export type Meaning = Span & {
  kind: 'word' | 'expression'
  entry: DictionaryEntry
  /** What it is here: a verb's participle may be an adjective. */
  pos: PartOfSpeech
  /** The likeliest of the entry's senses. */
  sense: Sense
  /** Whether the evidence is clear enough to label the sentence with it. */
  sure: boolean
}

export type Explanation = Meaning | (Span & { kind: 'name' | 'unrecognised' })

/** A word of the sentence. A name, number or unrecognised word has no lemma. */
export type SentenceWord = Span & {
  lemma: string | undefined
  /** The lemma of the expression that it is part of. */
  expression: string | undefined
}

function spanAt(stream: WordStream, position: number): Span {
  const start = stream.offsets[position]
  return { start, end: start + formAt(stream, position).length }
}

function explainWord(
  stream: WordStream,
  position: number,
  entry: DictionaryEntry,
): Meaning {
  const readings = weighReadings(stream, position)
  const chanceOf = (pos: PartOfSpeech) =>
    readings.reduce(
      (sum, { reading, chance }) =>
        reading.rank === entry.frequencyRank &&
        POS_OF_ROLE[reading.role] === pos
          ? sum + chance
          : sum,
      0,
    )
  const place = {
    stream,
    first: position,
    last: position,
    objectAfter: position,
  }
  const { sense, sure } = chooseSense(entry.senses, place, chanceOf)
  const { reading } = readings.reduce((a, b) => (b.chance > a.chance ? b : a))
  const { start, end } = spanAt(stream, position)
  return {
    kind: 'word',
    start,
    end,
    entry,
    pos:
      reading.rank === entry.frequencyRank
        ? sense.pos
        : POS_OF_ROLE[reading.role],
    sense,
    sure,
  }
}

function explainMatch(stream: WordStream, match: Match): Meaning {
  const entry = stream.dictionary.expressions.entryAt(match.expression)
  const { first, last, members } = match
  const hasObjectInside =
    !members.includes(first + 1) &&
    first < last &&
    nounPhraseAfter(stream, first) !== NOWHERE
  const place = {
    stream,
    first,
    last,
    objectAfter: hasObjectInside ? first : last,
  }
  // The grammar of single words says nothing of a phrase, so all its senses compete.
  const [{ pos }] = entry.senses
  const rivals = entry.senses.map((own) => ({ ...own, pos }))
  const { sense: chosen, sure } = chooseSense(rivals, place, () => 1)
  const sense = entry.senses[rivals.indexOf(chosen)]
  const span = spanOf(stream, match)
  return { kind: 'expression', ...span, entry, pos: sense.pos, sense, sure }
}

/**
 * Reads a sentence once, to explain any of its words. Given its book's `names`,
 * capitals are judged as the whole book used them.
 */
export function openSentence(
  text: string,
  dictionary: Dictionary,
  names?: BookNames,
) {
  const stream = readSentence(text, dictionary, names)
  let matches: Match[] | undefined
  const { lemmas: expressions } = dictionary.expressions
  const matchAt = (position: number) =>
    (matches ??= findExpressions(stream)).find(({ members }) =>
      members.includes(position),
    )

  function positionOf(offset: number) {
    let position = stream.offsets.length - 1
    while (position > 0 && stream.offsets[position] > offset) position--
    return position
  }

  /** The word at `offset`, as if no expression held it. */
  function explainAlone(offset: number): Explanation {
    const position = positionOf(offset)
    if (position < 0) return { kind: 'unrecognised', start: 0, end: 0 }
    const rank = rankAt(stream, position)
    if (rank > 0) return explainWord(stream, position, dictionary.entryAt(rank))
    const kind = stream.lemmaIds[position] === NAME ? 'name' : 'unrecognised'
    return { kind, ...spanAt(stream, position) }
  }

  return {
    explainAlone,

    /** The word at `offset`, or the expression that it is part of. */
    explain(offset: number): Explanation {
      const position = positionOf(offset)
      const match =
        position >= 0 &&
        (matches || mayBeInExpression(stream, position)) &&
        matchAt(position)
      return match ? explainMatch(stream, match) : explainAlone(offset)
    },

    words: (): SentenceWord[] =>
      Array.from(stream.lemmaIds, (id, position) => {
        const match = matchAt(position)
        return {
          ...spanAt(stream, position),
          lemma: rankAt(stream, position) ? dictionary.lemmaAt(id) : undefined,
          expression: match && expressions[match.expression],
        }
      }),
  }
}

export type OpenSentence = ReturnType<typeof openSentence>
