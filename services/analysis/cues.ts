import type { Dictionary } from '@/services/dictionary/dictionary'
import type { Role } from '@/services/dictionary/entry'

import type { Form } from './word-stream'

/** How much a neighbour adds to each role's log-likelihood. */
type Cue = Partial<Record<Role, number>>

/** What a word says about the word after it, and about the word before it. */
export type Cues = {
  forNext: Cue
  forPrevious: Cue
  /** An adverb, past which the word before it still speaks: had never left. */
  isAside: boolean
}

const NO_CUE: Cue = {}

const cueTable = (groups: [string, Cue][]) =>
  new Map(
    groups.flatMap(([words, cue]) =>
      words.split(' ').map((word) => [word, cue] as const),
    ),
  )

const NOT_FINITE: Cue = { verb: -4, third: -5, past: -5 }
const NOT_NOUN: Cue = { noun: -3, plural: -3 }
const IN_NOUN_PHRASE: Cue = {
  ...NOT_FINITE,
  noun: 2,
  plural: 2,
  adjective: 2,
  participle: -2,
  gerund: -2,
}
/** Excuse my saying so. */
const AFTER_POSSESSIVE: Cue = { ...IN_NOUN_PHRASE, gerund: -0.5 }
const AFTER_MODAL: Cue = {
  verb: 4,
  past: -4,
  participle: -4,
  noun: -1,
  third: -3,
}
const AFTER_HAVE: Cue = { participle: 4, verb: -3, past: -1 }
const AFTER_BE: Cue = {
  ...NOT_FINITE,
  gerund: 2,
  participle: 1.5,
  adjective: 1.5,
  noun: -1,
}

const AFTER_WORD = cueTable([
  ['the whose no', IN_NOUN_PHRASE],
  ['my your his its our their thy', AFTER_POSSESSIVE],
  ['a an every another', { ...IN_NOUN_PHRASE, plural: -2 }],
  [
    'these those many several few two three four both',
    { plural: 3, adjective: 1, third: -2 },
  ],
  [
    'her this some any each',
    {
      noun: 1.5,
      plural: 1.5,
      adjective: 1.5,
      past: -1.5,
      participle: -1,
      gerund: -1,
    },
  ],
  ['he she', { ...NOT_NOUN, past: 4, third: 4, verb: -3, adjective: -2 }],
  ['it who which that there', { past: 2, third: 2, verb: -1 }],
  ['i we they you thou', { ...NOT_NOUN, past: 3, verb: 2, adjective: -2 }],
  ['me him us them', { ...NOT_NOUN, gerund: 1 }],
  ['to', { verb: 3, noun: 0.5, past: -5, participle: -4, third: -4 }],
  [
    "will would shall should can could may might must do does did let cannot 'll",
    AFTER_MODAL,
  ],
  ["have has had having 've", AFTER_HAVE],
  ["'d", { ...AFTER_MODAL, participle: 4 }],
  ["am is are was were be been being ain't 'm 're", AFTER_BE],
  [
    'seem seems seemed look looks looked feel feels felt become became grow grew get got',
    { ...NOT_FINITE, adjective: 2 },
  ],
  [
    'very so too quite rather more most less how',
    { adjective: 3, adverb: 1.5, verb: -2, past: -1 },
  ],
  [
    'of in on at by for with from into without upon through under',
    {
      ...NOT_FINITE,
      noun: 1.5,
      plural: 2,
      gerund: 1.5,
      adjective: 1,
      participle: -1.5,
    },
  ],
  [
    'began begun start started stop stopped keep kept while when after before',
    { gerund: 2 },
  ],
  ['and or but then', { past: 0.5, gerund: 0.5 }],
  ['turn turns turned turning', { adverb: 2, adjective: 2, past: -2 }],
])

const BEFORE_WORD = cueTable([
  [
    'the a an my your his her its our their me him us them it himself herself myself themselves',
    {
      verb: 2.5,
      third: 1.5,
      past: 1.5,
      participle: 1.5,
      gerund: 2,
      adjective: -1.5,
      noun: -1,
      plural: -1,
    },
  ],
  [
    'up down out off away back over',
    { verb: 1, third: 1, past: 1, participle: 1.5, gerund: 1.5 },
  ],
  ['by', { participle: 2 }],
  ['of', { noun: 1.5, plural: 1.5, adjective: 0.5 }],
  ['is was are were has had', { noun: 2, plural: 2, past: -1, third: -2 }],
  ['than', { adjective: 4, adverb: 4 }],
])

const AFTER_PART_OF_SPEECH = cueTable([
  [
    'adj',
    {
      noun: 2,
      plural: 2,
      adjective: 0.5,
      verb: -2,
      past: -2,
      participle: -2,
      third: -2,
      gerund: -2,
    },
  ],
  ['n', { past: 1.5, third: 0.5, gerund: 0.7, verb: -1, adjective: -0.5 }],
  ['adv', { noun: -1.5, plural: -1.5 }],
])

const BEFORE_PART_OF_SPEECH = cueTable([
  ['n', { adjective: 1, gerund: 0.7, noun: -0.5 }],
])

/** In a consoling thought, no verb follows. */
const AFTER_PARTICIPLE: Cue = { verb: -2, past: -3, participle: -1, third: -2 }

const mark = (forNext: Cue, forPrevious: Cue) => ({
  forNext,
  forPrevious,
  isAside: false,
})

export const PAUSE_CUES = mark({ gerund: 1.5 }, { noun: 0.5, plural: 0.5 })
export const HYPHEN_CUES = mark(
  { ...NOT_FINITE, noun: 1, plural: 1, adjective: 1 },
  IN_NOUN_PHRASE,
)
export const NUMBER_CUES = mark({ plural: 3 }, NO_CUE)

export function cuesOf(word: Form, dictionary: Dictionary): Cues {
  const { spelling, clitic, rank, capitalised } = word
  const listed = AFTER_WORD.get(spelling)
  const pos = rank === undefined ? 'n' : dictionary.mainPosAt(rank)
  const isParticiple =
    /(ed|ing)$/.test(spelling) && !dictionary.rankOf(spelling)
  const ofPos = isParticiple ? AFTER_PARTICIPLE : AFTER_PART_OF_SPEECH.get(pos)
  // After a pronoun ’s is a verb; after anything else, most likely a possessive.
  const ofClitic =
    clitic === "'s"
      ? listed
        ? AFTER_BE
        : AFTER_POSSESSIVE
      : AFTER_WORD.get(clitic)
  return {
    forNext: ofClitic ?? listed ?? ofPos ?? NO_CUE,
    forPrevious:
      BEFORE_WORD.get(spelling) ??
      (capitalised ? undefined : BEFORE_PART_OF_SPEECH.get(pos)) ??
      NO_CUE,
    isAside: pos === 'adv' && !listed && !clitic,
  }
}
