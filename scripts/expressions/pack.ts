import {
  MEMBERSHIP,
  type PackedExpressions,
} from '@/services/expressions/phrasebook'

import type { WrittenExpression } from './entries'
import { growTrees } from './grow-trees'
import type { Lexicon } from './lexicon'
import { type ParsedPattern, parsePattern } from './parse-pattern'
import { wordsOf } from './piece-words'
import { writeTree } from './write-tree'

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

function packMembership(patterns: ParsedPattern[], lexicon: Lexicon) {
  const digits: number[] = []
  for (const { before, lead, after } of patterns) {
    const pieces = [...before, lead, ...after]
    const besideLead = pieces.some(({ stretch }) => stretch === 'gap')
      ? MEMBERSHIP.acrossClauses
      : MEMBERSHIP.inClause
    for (const piece of pieces.filter(({ isContext }) => !isContext))
      for (const rank of wordsOf(piece, lexicon))
        digits[rank] = Math.max(
          digits[rank] ?? 0,
          piece === lead ? MEMBERSHIP.asLead : besideLead,
        )
  }
  return Array.from(digits, (digit = MEMBERSHIP.none) => digit).join('')
}

export function packExpressions(
  expressions: WrittenExpression[],
  lexicon: Lexicon,
): PackedExpressions {
  const patterns = parseAll(expressions, lexicon)
  return {
    lemmas: expressions.map(({ lemma }) => lemma),
    ranks: expressions.map(({ level }) => LEVEL_RANKS[level]),
    details: expressions.map(
      ({ writtenSenses, example }) => `${writtenSenses}|${example}`,
    ),
    trees: growTrees(patterns, lexicon).map((root, rank) =>
      root ? JSON.stringify(writeTree(root, rank, lexicon)) : null,
    ),
    membership: packMembership(patterns, lexicon),
  }
}
