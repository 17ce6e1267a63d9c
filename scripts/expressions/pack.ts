import type {
  PackedExpressions,
  PackedPattern,
  Piece,
  Trigger,
} from '@/services/expressions/pattern'

import type { WrittenExpression } from './entries'
import { createGates, kindsBeside, kindsFitting } from './gates'
import { findKeyWords, type KeyWords } from './key-words'
import type { Lexicon } from './lexicon'
import { parsePattern } from './parse-pattern'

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

function addToTrigger(trigger: Trigger, { partner }: KeyWords, index: number) {
  if (!partner) return trigger.lone.push(index)
  const { ranks, reach, isLead } = partner
  const side = reach < 0 ? 'Before' : 'After'
  trigger[`reach${side}`] = Math.max(trigger[`reach${side}`], Math.abs(reach))
  for (const rank of ranks) {
    trigger[`bits${side}`] |= 1 << rank
    const key = rank * Math.sign(reach)
    let listed = trigger.partners.find(([own]) => own === key)
    if (!listed) trigger.partners.push((listed = [key, []]))
    listed[1].push(isLead ? ~index : index)
  }
}

function packTriggers(keyWords: KeyWords[]) {
  const triggers = new Map<number, Trigger>()
  keyWords.forEach((own, index) => {
    for (const rank of own.trigger) {
      const trigger = triggers.get(rank) ?? {
        reachBefore: 0,
        reachAfter: 0,
        bitsBefore: 0,
        bitsAfter: 0,
        lone: [],
        partners: [],
      }
      triggers.set(rank, trigger)
      addToTrigger(trigger, own, index)
    }
  })
  const ranks = [...triggers.keys()]
  const triggerByRank = new Array<number>(Math.max(0, ...ranks) + 1).fill(0)
  ranks.forEach((rank, index) => (triggerByRank[rank] = index + 1))
  return {
    triggerByRank,
    triggers: ['', ...[...triggers.values()].map((own) => JSON.stringify(own))],
  }
}

/** Each piece is kept once, however many patterns have it. */
function packPatterns(parsed: ReturnType<typeof parseAll>, keyWords: KeyWords[]) {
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
  const patterns = parsed.map(({ pattern }) => pattern)
  const keyWords = patterns.map((own) => findKeyWords(own, lexicon))
  return {
    lemmas: expressions.map(({ lemma }) => lemma),
    ranks: expressions.map(({ level }) => LEVEL_RANKS[level]),
    details: expressions.map(
      ({ writtenSenses, example }) => `${writtenSenses}|${example}`,
    ),
    ...packPatterns(parsed, keyWords),
    ...packTriggers(keyWords),
    gates,
    gatesBefore: patterns.map(({ before }) => gateOf(kindsBeside(before, false, lexicon))),
    leadGates: patterns.map(({ lead }) => gateOf(kindsFitting(lead, lexicon))),
    gatesAfter: patterns.map(({ after }) => gateOf(kindsBeside(after, true, lexicon))),
  }
}
