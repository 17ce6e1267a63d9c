import type {
  PackedExpressions,
  PackedPattern,
  Piece,
} from '@/services/expressions/pattern'

import type { WrittenExpression } from './entries'
import { ANYTHING, createGates, kindsBeside, kindsFitting } from './gates'
import { findKeyWords, type KeyWords } from './key-words'
import type { Lexicon } from './lexicon'
import { packMembership } from './membership'
import { parsePattern } from './parse-pattern'
import { packTriggers } from './triggers'

/** An expression ranks last in its level's band, so that band's readers know it. */
const LEVEL_RANKS = [0, 1000, 2000, 3000, 5000, 8000, 12_000, 20_000, 30_000]

function parseAll(expressions: WrittenExpression[], lexicon: Lexicon) {
  const problems: string[] = []
  const parsed = expressions.flatMap(({ lemma, patterns }, expression) =>
    patterns.flatMap((text) => {
      try {
        return parsePattern(text, lexicon).map((own) => ({
          ...own,
          expression,
        }))
      } catch (error) {
        problems.push(`${lemma}: ${(error as Error).message}: ${text}`)
        return []
      }
    }),
  )
  if (problems.length > 0) throw new Error(problems.join('\n'))
  return parsed.sort((a, b) => b.fullness - a.fullness || a.choices - b.choices)
}

/** Each piece is kept once, however many patterns have it. */
function packPatterns(
  parsed: ReturnType<typeof parseAll>,
  keyWords: KeyWords[],
) {
  const indexes = new Map<string, number>()
  function indexOf(piece: Piece) {
    const json = JSON.stringify(piece)
    if (!indexes.has(json)) indexes.set(json, indexes.size)
    return indexes.get(json) ?? 0
  }
  const patterns = parsed.map(({ pattern, expression }, index) =>
    JSON.stringify({
      ...pattern,
      expression,
      clues: keyWords[index].clues,
      before: pattern.before.map(indexOf),
      lead: indexOf(pattern.lead),
      after: pattern.after.map(indexOf),
    } satisfies PackedPattern),
  )
  return { patterns, pieces: [...indexes.keys()] }
}

export function packExpressions(
  expressions: WrittenExpression[],
  lexicon: Lexicon,
): PackedExpressions {
  const parsed = parseAll(expressions, lexicon)
  const { gates, gateOf } = createGates()
  const findable = parsed.map(({ pattern }, index) => ({
    ...findKeyWords(pattern, lexicon),
    index,
    gates: [
      // A lemma has been found already, but not one spelling of it.
      pattern.lead.spellings ? kindsFitting(pattern.lead, lexicon) : ANYTHING,
      kindsBeside(pattern.after, true, lexicon),
      kindsBeside(pattern.before, false, lexicon),
    ].map(gateOf),
  }))
  return {
    lemmas: expressions.map(({ lemma }) => lemma),
    ranks: expressions.map(({ level }) => LEVEL_RANKS[level]),
    details: expressions.map(
      ({ writtenSenses, example }) => `${writtenSenses}|${example}`,
    ),
    ...packPatterns(parsed, findable),
    ...packTriggers(findable),
    gates,
    membershipByRank: packMembership(
      parsed.map(({ pattern }) => pattern),
      findable,
      lexicon,
    ),
  }
}
