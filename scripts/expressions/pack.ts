import type { Lead, PackedExpressions } from '@/services/expressions/pattern'

import type { WrittenExpression } from './entries'
import type { Lexicon } from './lexicon'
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

function addToLead(lead: Lead, { partner }: ParsedPattern, index: number) {
  if (!partner) return lead.lone.push(index)
  lead.reachBefore = Math.max(lead.reachBefore, -partner.reach)
  lead.reachAfter = Math.max(lead.reachAfter, partner.reach)
  for (const rank of partner.ranks) {
    const key = rank * Math.sign(partner.reach)
    const listed = lead.partners.find(([own]) => own === key)
    if (listed) listed[1].push(index)
    else lead.partners.push([key, [index]])
  }
}

export function packExpressions(
  expressions: WrittenExpression[],
  lexicon: Lexicon,
): PackedExpressions {
  const parsed = parseAll(expressions, lexicon)
  const leads = new Map<number, Lead>()
  parsed.forEach((pattern, index) => {
    for (const rank of pattern.leadRanks) {
      const lead = leads.get(rank) ?? {
        lone: [],
        partners: [],
        reachBefore: 0,
        reachAfter: 0,
      }
      leads.set(rank, lead)
      addToLead(lead, pattern, index)
    }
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
    patterns: parsed.map(({ pattern, expression }) =>
      JSON.stringify({ expression, ...pattern }),
    ),
    leadByRank,
    leads: ['', ...[...leads.values()].map((lead) => JSON.stringify(lead))],
  }
}
