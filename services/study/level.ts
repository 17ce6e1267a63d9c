import type { Word } from '@/services/storage/records'

export const BANDS = [1000, 2000, 3000, 5000, 8000, 12_000, 20_000] as const
export type Band = (typeof BANDS)[number]

/** 30 in all; the two spare items go where most learners are. */
const ITEMS_PER_BAND = [4, 4, 5, 5, 4, 4, 4]
const FAKE_ITEMS = 5
const PASS_SHARE = 0.8
const FAKES_THAT_LOWER = 2
const ANSWERS_TO_JUDGE = 20

/** One list a band, in the order of BANDS. */
export type LevelPool = { bands: string[][]; fakes: string[] }

/** A fake word has no band. */
export type LevelItem = { word: string; band?: Band }

function shuffled<Item>(items: readonly Item[], random: () => number) {
  return items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item)
}

export function drawLevelCheck(
  pool: LevelPool,
  random: () => number,
): LevelItem[] {
  const real = BANDS.flatMap((band, index) =>
    shuffled(pool.bands[index], random)
      .slice(0, ITEMS_PER_BAND[index])
      .map((word) => ({ word, band })),
  )
  const fakes = shuffled(pool.fakes, random)
    .slice(0, FAKE_ITEMS)
    .map((word) => ({ word }))
  // An easy word opens, so that nobody starts on a fake.
  return [real[0], ...shuffled([...real.slice(1), ...fakes], random)]
}

const passes = (answers: boolean[]) =>
  answers.filter(Boolean).length >= answers.length * PASS_SHARE

/** `known[i]` answers `items[i]`. */
export function scoreLevelCheck(items: LevelItem[], known: boolean[]) {
  const answersIn = (band?: Band) =>
    known.filter((_, index) => items[index].band === band)
  const highest = BANDS.map((band) => passes(answersIn(band))).lastIndexOf(true)
  const guessed =
    answersIn(undefined).filter(Boolean).length >= FAKES_THAT_LOWER
  return {
    band: BANDS[Math.max(0, highest - (guessed ? 1 : 0))],
    lowered: guessed && highest > 0,
  }
}

/** The next band up, when the reader's answers there would pass the level check. */
export function bandToOffer(
  levelRank: number,
  words: ReadonlyMap<string, Word>,
) {
  const next = BANDS.find((band) => band > levelRank)
  if (next === undefined) return undefined
  const knewAlready: boolean[] = []
  words.forEach(({ frequencyRank, state, stage }) => {
    // A word that became known through reviews has left stage 0.
    if (frequencyRank > levelRank && frequencyRank <= next && state !== 'new')
      knewAlready.push(state === 'known' && stage === 0)
  })
  return knewAlready.length >= ANSWERS_TO_JUDGE && passes(knewAlready)
    ? next
    : undefined
}
