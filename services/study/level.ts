import { isExpression } from '@/services/dictionary/entry'
import type { Word } from '@/services/storage/records'

export const BANDS = [1000, 2000, 3000, 5000, 8000, 12_000, 20_000] as const
export type Band = (typeof BANDS)[number]

const REAL_ITEMS = 30
const FAKE_ITEMS = 5
export const CHECK_LENGTH = REAL_ITEMS + FAKE_ITEMS
const PASS_SHARE = 0.8
const FAKES_THAT_LOWER = 2
const ANSWERS_TO_JUDGE = 20

/** One list a band, in the order of BANDS. */
export type LevelPool = { bands: string[][]; fakes: string[] }

/** A fake word has no band. */
export type LevelItem = { word: string; band?: Band }
export type LevelAnswer = LevelItem & { known: boolean }

function shuffled<Item>(items: readonly Item[], random: () => number) {
  return items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item)
}

/** All of a check's chance, so that the same answers bring the same words after an undo. */
export function drawLevelCheck(pool: LevelPool, random: () => number) {
  // An easy word opens, so that nobody starts on a fake.
  const places = Array.from({ length: CHECK_LENGTH - 1 }, (_, i) => i + 1)
  return {
    bands: pool.bands.map((words) => shuffled(words, random)),
    fakes: shuffled(pool.fakes, random),
    fakePlaces: shuffled(places, random).slice(0, FAKE_ITEMS),
  }
}

type Tally = { asked: number; known: number }

function tallyOf(answers: LevelAnswer[], band: Band | undefined): Tally {
  const own = answers.filter((answer) => answer.band === band)
  return { asked: own.length, known: own.filter(({ known }) => known).length }
}

const passes = ({ asked, known }: Tally) =>
  asked > 0 && known / asked >= PASS_SHARE

const talliesOf = (answers: LevelAnswer[]) =>
  BANDS.map((band) => tallyOf(answers, band))

const highestPassed = (tallies: Tally[]) =>
  tallies.map(passes).lastIndexOf(true)

/** How far from the pass mark one more known word would leave a band, against chance. */
const certaintyOf = ({ asked, known }: Tally) =>
  asked === 0
    ? 0
    : Math.abs(known + 1 - (asked + 1) * PASS_SHARE) / Math.sqrt(asked)

/** Two bands decide the result: the highest passed and the one above. This is the less certain. */
function bandInDoubt(tallies: Tally[]) {
  const passed = highestPassed(tallies)
  if (passed < 0) return 0
  if (passed === tallies.length - 1) return passed
  return certaintyOf(tallies[passed]) < certaintyOf(tallies[passed + 1])
    ? passed
    : passed + 1
}

/** Undefined once the check is over. */
export function nextLevelItem(
  drawn: ReturnType<typeof drawLevelCheck>,
  answers: LevelAnswer[],
): LevelItem | undefined {
  if (answers.length === CHECK_LENGTH) return undefined
  if (drawn.fakePlaces.includes(answers.length))
    return { word: drawn.fakes[tallyOf(answers, undefined).asked] }
  const tallies = talliesOf(answers)
  const index = bandInDoubt(tallies)
  return { word: drawn.bands[index][tallies[index].asked], band: BANDS[index] }
}

export function scoreLevelCheck(answers: LevelAnswer[]) {
  const highest = highestPassed(talliesOf(answers))
  const guessed = tallyOf(answers, undefined).known >= FAKES_THAT_LOWER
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
  const tally = { asked: 0, known: 0 }
  words.forEach(({ lemma, frequencyRank, state, stage }) => {
    if (frequencyRank <= levelRank || frequencyRank > next) return
    if (isExpression(lemma)) return
    tally.asked++
    // A word that became known through reviews has left stage 0.
    if (state === 'known' && stage === 0) tally.known++
  })
  return tally.asked >= ANSWERS_TO_JUDGE && passes(tally) ? next : undefined
}
