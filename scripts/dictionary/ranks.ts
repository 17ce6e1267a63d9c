import type { WrittenEntry } from './entries'
import type { CountedReading } from './readings'
import type { Sources } from './sources'

type Readings = ReadonlyMap<string, CountedReading[]>

/** The middle of each learner level's band. */
const LEVEL_RANKS = [0, 500, 1400, 2500, 4000, 6500, 10_000, 16_000, 24_000]
const WEIGHTS = { level: 0.65, spoken: 0.2, written: 0.15 }
/** Ranks below this differ by grammar, not by difficulty. */
const RANK_FLOOR = 200
/** A count far above a word's level is another word's: don't is split into don. */
const MOST_LIFT = 3
/** However rare, a derivation scores at most this many times its base. */
const DERIVATION_DISTANCE = 1.35

const DERIVATIONS: [RegExp, string][] = [
  [/i(ly|ness)$/, 'y'],
  [/(ly|ness)$/, ''],
  [/ically$/, 'ic'],
  [/([bpt])ly$/, '$1le'],
  [/lly$/, 'll'],
  [/uly$/, 'ue'],
  [/^un/, ''],
]

/** Math.log may differ in its last bit between machines; the order must not. */
const rounded = (score: number) => Math.round(score * 1e6)

/** Each lemma's rank by its forms' counts; a shared form is divided by likelihood. */
function rankBy(
  entries: WrittenEntry[],
  readings: Readings,
  countOf: (spelling: string) => number,
) {
  const counts = new Map(entries.map(({ lemma }) => [lemma, 0]))
  for (const [spelling, all] of readings) {
    const perUse =
      countOf(spelling) / all.reduce((sum, { uses }) => sum + uses, 0)
    for (const { lemma, uses } of all)
      counts.set(lemma, (counts.get(lemma) ?? 0) + perUse * uses)
  }
  const sorted = [...counts].sort((a, b) => b[1] - a[1])
  // Unseen words tie for last, or the alphabet would rank them.
  return new Map(
    sorted.map(([lemma, count], index) => [
      lemma,
      count > 0 ? index + 1 : sorted.length,
    ]),
  )
}

/** The entries in the order in which a Japanese learner is taken to know them. */
export function orderByRank(
  entries: WrittenEntry[],
  readings: Readings,
  sources: Sources,
) {
  const spoken = rankBy(entries, readings, (spelling) => {
    const capitalised = spelling[0].toUpperCase() + spelling.slice(1)
    // A word that is mostly capitalised owes most of its count to a name.
    return (
      sources.spokenCounts.get(spelling) ??
      (sources.spokenCounts.get(capitalised) ?? 0) / 10
    )
  })
  // Zipf's law turns a rank into a count.
  const written = rankBy(
    entries,
    readings,
    (spelling) => 1 / (sources.writtenRanks.get(spelling) ?? Infinity),
  )

  const blend = ({ lemma, level }: WrittenEntry) => {
    const byLevel = Math.log(LEVEL_RANKS[level])
    // Both frequency lists split words at hyphens and apostrophes.
    if (/[-']/.test(lemma)) return byLevel + Math.log(DERIVATION_DISTANCE)
    const by = (ranks: Map<string, number>) =>
      Math.max(
        Math.log(RANK_FLOOR + (ranks.get(lemma) ?? 0)),
        byLevel - Math.log(MOST_LIFT),
      )
    return (
      WEIGHTS.level * byLevel +
      WEIGHTS.spoken * by(spoken) +
      WEIGHTS.written * by(written)
    )
  }

  const byLemma = new Map(entries.map((entry) => [entry.lemma, entry]))
  const score = (entry: WrittenEntry): number => {
    const base = DERIVATIONS.filter(([affix]) => affix.test(entry.lemma))
      .map(([affix, ending]) => byLemma.get(entry.lemma.replace(affix, ending)))
      .find(Boolean)
    if (!base) return blend(entry)
    // Its own level holds back one whose meaning has drifted: presently.
    const nearBase = Math.max(
      score(base) + Math.log(DERIVATION_DISTANCE),
      Math.log(LEVEL_RANKS[entry.level]),
    )
    return Math.min(blend(entry), nearBase)
  }

  return entries
    .map((entry) => ({
      entry,
      score: rounded(score(entry)),
      tieBreak: rounded(blend(entry)),
    }))
    .sort((a, b) => a.score - b.score || a.tieBreak - b.tieBreak)
    .map(({ entry }) => entry)
}
