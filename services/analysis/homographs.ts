import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Reading, Role } from '@/services/dictionary/entry'

/** How much a neighbour adds to each role's log-likelihood. */
export type Cue = Partial<Record<Role, number>>

/** What a word says about the word after it, and about the word before it. */
export type Cues = { forNext: Cue; forPrevious: Cue }

const NO_CUE: Cue = {}

const cueTable = (groups: [string, Cue][]) =>
  new Map(
    groups.flatMap(([words, cue]) =>
      words.split(' ').map((word) => [word, cue] as const),
    ),
  )

const IN_NOUN_PHRASE: Cue = {
  noun: 2,
  plural: 2,
  adjective: 2,
  other: 0,
  verb: -4,
  third: -5,
  past: -4,
  gerund: -2,
}

const AFTER_WORD = cueTable([
  ['the my your his its our their thy whose no some any', IN_NOUN_PHRASE],
  ['a an every each another', { ...IN_NOUN_PHRASE, plural: -2 }],
  [
    'these those many several few two three four both',
    { plural: 3, adjective: 1, third: -2 },
  ],
  ['her this', { noun: 1.5, plural: 1.5, adjective: 1, gerund: -1 }],
  [
    'he she',
    { past: 4, third: 4, verb: -3, noun: -3, plural: -3, adjective: -2 },
  ],
  ['it who which that there', { past: 2, third: 2, verb: -1 }],
  [
    'i we they you thou',
    { past: 3, verb: 2, noun: -3, plural: -2, adjective: -2 },
  ],
  ['to', { verb: 3, noun: 0.5, past: -5, third: -4 }],
  [
    'will would shall should can could may might must do does did let cannot',
    { verb: 4, past: -4, noun: -1, third: -3 },
  ],
  ['not never', { verb: 1.5, past: 1, gerund: 1, noun: -2 }],
  ['have has had having', { past: 3, verb: -3 }],
  [
    'am is are was were be been being',
    { gerund: 1.5, adjective: 1.5, past: 0.5, verb: -4, third: -3, noun: -1 },
  ],
  [
    'very so too quite rather more most less as how',
    { adjective: 3, other: 1.5, verb: -2 },
  ],
  [
    'of in on at by for with from into without upon through under',
    {
      noun: 1.5,
      plural: 2,
      gerund: 1,
      adjective: 0.5,
      verb: -4,
      past: -3,
      third: -4,
    },
  ],
  [
    'began begun start started stop stopped keep kept while when',
    { gerund: 2 },
  ],
  ['turn turns turned turning', { other: 2, adjective: 2, past: -2 }],
])

const BEFORE_WORD = cueTable([
  [
    'the a an my your his her its our their me him us them it himself herself myself themselves',
    {
      verb: 1.5,
      third: 1.5,
      past: 1.5,
      gerund: 2,
      adjective: -1.5,
      noun: -1,
      plural: -1,
    },
  ],
  [
    'up down out off away back over',
    { verb: 1, third: 1, past: 1, gerund: 1.5 },
  ],
  ['of', { noun: 1.5, plural: 1.5, adjective: 0.5 }],
  ['is was are were has had', { noun: 2, plural: 2, past: -1, third: -2 }],
  ['than', { adjective: 4, other: 4 }],
])

const AFTER_ADJECTIVE: Cue = {
  noun: 2,
  plural: 2,
  adjective: 0.5,
  verb: -2,
  past: -2,
  third: -2,
  gerund: -1,
}
const AFTER_NOUN: Cue = { past: 1, third: 0.5, gerund: 0.7, verb: -1 }
const AFTER_ADVERB: Cue = {
  past: 1,
  gerund: 1,
  adjective: 1,
  noun: -1.5,
  plural: -1.5,
}
const AFTER_PAUSE: Cue = { gerund: 1.5 }
const BEFORE_NOUN: Cue = { adjective: 1 }
const BEFORE_PAUSE: Cue = { noun: 0.5, plural: 0.5 }

const AFTER_PART_OF_SPEECH = new Map([
  ['adj', AFTER_ADJECTIVE],
  ['n', AFTER_NOUN],
  ['adv', AFTER_ADVERB],
])

const NEIGHBOUR = /^([^A-Za-z]*)([A-Za-z]+?)(n['’]t|['’][a-z]+)?([^A-Za-z]*)$/

/** The cues of a run of text between two spaces. Punctuation cuts a cue off. */
export function cuesOf(run: string, dictionary: Dictionary): Cues {
  const match = NEIGHBOUR.exec(run)
  if (match === null) return { forNext: NO_CUE, forPrevious: NO_CUE }
  const [, opening, written, clitic, closing] = match
  const word = written.toLowerCase()
  const pos = dictionary.mainPosOf(dictionary.lemmaOf(word) ?? '')
  const isName = written !== word && !AFTER_WORD.has(word)
  const plain =
    AFTER_WORD.get(word) ??
    (isName ? AFTER_NOUN : AFTER_PART_OF_SPEECH.get(pos ?? ''))
  return {
    forNext: closing
      ? AFTER_PAUSE
      : ((clitic ? cueOfClitic(word, clitic) : plain) ?? NO_CUE),
    forPrevious: opening
      ? BEFORE_PAUSE
      : (BEFORE_WORD.get(word) ?? (pos === 'n' ? BEFORE_NOUN : NO_CUE)),
  }
}

function cueOfClitic(word: string, clitic: string) {
  if (clitic[0] === 'n')
    return AFTER_WORD.get(AFTER_WORD.has(word) ? word : 'will')
  const ending = clitic.slice(1)
  if (ending === 'll') return AFTER_WORD.get('will')
  if (ending === 've' || ending === 'd') return AFTER_WORD.get('have')
  // After a pronoun ’s is a verb; after anything else, most likely a possessive.
  return AFTER_WORD.has(word) ? AFTER_WORD.get('is') : IN_NOUN_PHRASE
}

/** The index of the likeliest reading; undefined cues stand for a pause. */
export function chooseReading(
  readings: Reading[],
  before: Cues | undefined,
  after: Cues | undefined,
) {
  const fromBefore = before === undefined ? AFTER_PAUSE : before.forNext
  const fromAfter = after === undefined ? BEFORE_PAUSE : after.forPrevious
  let best = 0
  let bestScore = -Infinity
  for (let i = 0; i < readings.length; i++) {
    const { role, weight } = readings[i]
    const score = weight + (fromBefore[role] ?? 0) + (fromAfter[role] ?? 0)
    if (score > bestScore) {
      best = i
      bestScore = score
    }
  }
  return best
}
