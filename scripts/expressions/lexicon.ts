import type { CountedReading } from '@/scripts/dictionary/readings'
import { roleBits } from '@/services/dictionary/entry'

/** What compiling a pattern needs to know of the dictionary's words. */
export type Lexicon = {
  /** The ranks of every lemma that has this spelling. Throws if there is none. */
  ranksOf(spelling: string): number[]
  /** Its rank as a headword, or else that of its likeliest lemma. */
  rankOf(spelling: string): number
  /** The spelling, and those that are only another way to write it. */
  variantsOf(spelling: string): string[]
  /** Whether it is a headword that has one of these roles, which are bits. */
  isHeadwordIn(spelling: string, roles: number): boolean
  placeOf(spelling: string): number
  /** Whether the lemma has just one spelling. */
  isUninflected(rank: number): boolean
}

const SAME_WORD = [
  ['on', 'upon'],
  ['round', 'around'],
  ['till', 'until'],
]
/** Forms of one lemma and role that are no mere spellings: was and were. */
const DISTINCT_FORMS = new Set(['be', 'have', 'do', 'will'])
/** With the t of learnt. */
const REGULAR_ENDING = /(ed|t|s)$/

export function makeLexicon(
  readings: Map<string, CountedReading[]>,
  ranks: Map<string, number>,
  placeOf: (spelling: string) => number,
): Lexicon {
  const signatureOf = (spelling: string) => {
    const { lemma, role } = readings.get(spelling)?.[0] ?? {}
    return `${lemma} ${role}`
  }
  /** Tells apart the forms that share a signature: older from oldest, hung from hanged. */
  function formOf(spelling: string) {
    const signature = signatureOf(spelling)
    if (/(adjective|adverb)$/.test(signature))
      return /(e?r|e?st|worse)$/.exec(spelling)?.[0]
    const isInflected = /(past|participle|plural)$/.test(signature)
    return isInflected && !REGULAR_ENDING.test(spelling) ? spelling : undefined
  }
  const bySignature = new Map<string, string[]>()
  for (const spelling of readings.keys()) {
    const signature = signatureOf(spelling)
    if (!bySignature.has(signature)) bySignature.set(signature, [])
    bySignature.get(signature)?.push(spelling)
  }

  function ranksOf(spelling: string) {
    const own = readings.get(spelling)
    if (!own?.length) throw new Error(`"${spelling}" is not in the dictionary`)
    return [...new Set(own.map(({ lemma }) => ranks.get(lemma) ?? 0))]
  }

  const spellingCounts: number[] = []
  for (const [spelling, own] of readings)
    for (const rank of own.length > 0 ? ranksOf(spelling) : [])
      spellingCounts[rank] = (spellingCounts[rank] ?? 0) + 1

  function variantsOf(spelling: string) {
    const same = SAME_WORD.find((words) => words.includes(spelling))
    const [lemma] = signatureOf(spelling).split(' ')
    if (same || DISTINCT_FORMS.has(lemma)) return same ?? [spelling]
    return (bySignature.get(signatureOf(spelling)) ?? [spelling]).filter(
      (word) => formOf(word) === formOf(spelling),
    )
  }

  return {
    ranksOf,
    rankOf: (spelling) => ranks.get(spelling) ?? ranksOf(spelling)[0],
    variantsOf,
    isHeadwordIn: (spelling, roles) =>
      (readings.get(spelling) ?? []).some(
        ({ lemma, role }) => lemma === spelling && roleBits(role) & roles,
      ),
    placeOf,
    isUninflected: (rank) => spellingCounts[rank] === 1,
  }
}
