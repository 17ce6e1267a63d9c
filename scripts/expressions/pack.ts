import type {
  Lead,
  PackedExpressions,
  PackedPattern,
  Piece,
} from '@/services/expressions/pattern'

import type { WrittenExpression } from './entries'
import { createGates, kindsBeside, kindsFitting } from './gates'
import type { Kinds, Lexicon } from './lexicon'
import { type ParsedPattern, parsePattern } from './parse-pattern'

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
  return parsed.sort((a, b) => b.fullness - a.fullness)
}

/** A pattern's index, partner, and the kinds that can stand beside its lead. */
type Indexed = Pick<ParsedPattern, 'partner'> & {
  index: number
  before: Kinds
  after: Kinds
}

function toLead(patterns: Indexed[], gateOf: (kinds: Kinds) => number): Lead {
  const lone: number[] = []
  const partners = new Map<number, number[]>()
  const reach = { before: 0, after: 0 }
  const kinds = { before: 0n, after: 0n }
  for (const pattern of patterns) {
    const { partner, index } = pattern
    if (!partner) {
      lone.push(index)
      continue
    }
    const side = partner.reach < 0 ? 'before' : 'after'
    reach[side] = Math.max(reach[side], Math.abs(partner.reach))
    kinds[side] |= pattern[side]
    for (const rank of partner.ranks) {
      const key = rank * Math.sign(partner.reach)
      partners.set(key, [...(partners.get(key) ?? []), index])
    }
  }
  return {
    lone,
    partners: [...partners],
    reachBefore: reach.before,
    reachAfter: reach.after,
    gateBefore: gateOf(kinds.before),
    gateAfter: gateOf(kinds.after),
  }
}

/** Each piece is kept once, however many patterns have it. */
function packPatterns(parsed: ReturnType<typeof parseAll>) {
  const indexes = new Map<string, number>()
  function indexOf(piece: Piece) {
    const json = JSON.stringify(piece)
    if (!indexes.has(json)) indexes.set(json, indexes.size)
    return indexes.get(json) ?? 0
  }
  const patterns = parsed.map(({ pattern, expression }) =>
    JSON.stringify({
      ...pattern,
      expression,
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
  const indexed = parsed.map(({ pattern, partner }, index) => ({
    index,
    partner,
    before: kindsBeside(pattern.before, false, lexicon),
    after: kindsBeside(pattern.after, true, lexicon),
  }))
  const leads = new Map<number, Indexed[]>()
  parsed.forEach(({ leadRanks }, index) => {
    for (const rank of leadRanks)
      leads.set(rank, [...(leads.get(rank) ?? []), indexed[index]])
  })
  const ranks = [...leads.keys()]
  const leadByRank = new Array<number>(Math.max(0, ...ranks) + 1).fill(0)
  ranks.forEach((rank, index) => (leadByRank[rank] = index + 1))

  return {
    lemmas: expressions.map(({ lemma }) => lemma),
    ranks: expressions.map(({ level }) => LEVEL_RANKS[level]),
    details: expressions.map(
      ({ writtenSenses, example }) => `${writtenSenses}|${example}`,
    ),
    ...packPatterns(parsed),
    gates,
    gatesBefore: indexed.map(({ before }) => gateOf(before)),
    leadGates: parsed.map(({ pattern }) =>
      gateOf(kindsFitting(pattern.lead, lexicon)),
    ),
    gatesAfter: indexed.map(({ after }) => gateOf(after)),
    leadByRank,
    leads: [
      '',
      ...[...leads.values()].map((own) => JSON.stringify(toLead(own, gateOf))),
    ],
  }
}
