import { type Role, ROLES } from '@/services/dictionary/entry'

/** What the rules for phrases need to know of a kind, as flags. */
export const DETERMINER = 1
export const POSSESSIVE = 2
export const SUBJECT = 4
export const OBJECT = 8
export const REFLEXIVE = 16
export const PERSONAL = 32
export const PREPOSITION = 64
export const BE = 128
export const HAVE = 256
export const MODAL = 512
export const NEGATIVE = 1024
export const LINKING = 2048
export const NUMERAL = 4096
/** An adverb, past which the word before it still speaks: had never left. */
export const ASIDE = 8192
/** An adverb of degree, which belongs to the adjective after it. */
export const DEGREE = 16_384
/** It can be part of a noun phrase without opening it, or join two such parts. */
const FILLER = 32_768

export const PRONOUN = SUBJECT | OBJECT
export const AUXILIARY = BE | HAVE | MODAL

const OWNER = DETERMINER | POSSESSIVE

/** Words that say the same about their neighbours. A group is named by its first. */
const GROUPS: [traits: number, groups: string][] = [
  [DETERMINER, 'the, a an, every another, these those, such, whose'],
  [DETERMINER | NEGATIVE, 'no'],
  [
    DETERMINER | PRONOUN,
    'this, that, some any, each either neither, all both, many several few',
  ],
  [OWNER, "my your our their its thy, his, 's"],
  [OWNER | OBJECT | PERSONAL, 'her'],
  [SUBJECT | PERSONAL, 'i we they, he she, thou, who'],
  [PRONOUN | PERSONAL, 'you ye'],
  [
    PRONOUN | PERSONAL,
    'somebody someone anybody anyone everybody everyone nobody',
  ],
  [PRONOUN, 'it, something anything everything'],
  [PRONOUN | NEGATIVE, 'nothing none'],
  [OBJECT | PERSONAL, "me him us them thee em 'em"],
  [
    OBJECT | PERSONAL | REFLEXIVE,
    'myself yourself himself herself ourselves yourselves themselves oneself thyself',
  ],
  [OBJECT | REFLEXIVE, 'itself'],
  [
    PREPOSITION,
    'of, to, in, on upon, at, by, for, with, from, into onto toward towards unto, without, like, about, over, ' +
      'through across along round around, after before, under among amongst between against behind beside beneath beyond within during amid above below',
  ],
  [BE, "is am 'm tis ain't, are 're, was twas, were, be, been, being"],
  [HAVE, "have 've hast, has hath, had, having"],
  [HAVE | MODAL, "'d"],
  [MODAL, "will shall can may must cannot 'll shalt, would should could might"],
  [MODAL, 'do does did dost doth'],
  [NEGATIVE | ASIDE, 'not, never hardly scarcely'],
  [
    LINKING,
    'seem seems seemed appear appears appeared become becomes became becoming remain remained, ' +
      'look looks looked looking feel feels felt sound sounds sounded, grow grows grew grown growing get gets got getting',
  ],
  [NUMERAL | DETERMINER | PRONOUN, 'one'],
  [
    NUMERAL,
    'two three four five six seven eight nine ten eleven twelve twenty thirty forty fifty hundred thousand dozen',
  ],
  [DEGREE | ASIDE, 'very, so, too, quite rather, more less, most'],
  [ASIDE, 'then, now, still, just only, even, ever always often also'],
  [FILLER, 'and, or nor, own, other, little, much'],
  [
    0,
    'but, as, than, how, what, which, there, here, when while where, if because though although unless whether, until till since, ' +
      'up down, out, off away, back, let, make makes made making, keep keeps kept began begin begun stop stopped start started, ' +
      'go goes went gone going come comes came coming, stood sat lay stand sit, said says, turn turns turned turning, ' +
      'see saw seen hear heard watch watched find found, give gave given take took taken',
  ],
]

/** Kinds that no spelling has. */
const SPECIAL = [
  '(stop)',
  '(quote)',
  '(pause)',
  '(hyphen)',
  '(name)',
  '(unknown)',
]
export const STOP_KIND = 0
export const QUOTE_KIND = 1
export const PAUSE_KIND = 2
export const HYPHEN_KIND = 3
export const NAME_KIND = 4
export const UNKNOWN_KIND = 5

/** These two are by kind. */
export const KIND_NAMES = [...SPECIAL]
export const TRAITS = [0, 0, FILLER, FILLER, FILLER, FILLER]

const kindsByWord = new Map<string, number>()
for (const [traits, groups] of GROUPS)
  for (const group of groups.split(', ')) {
    const words = group.split(' ')
    for (const word of words) kindsByWord.set(word, KIND_NAMES.length)
    KIND_NAMES.push(words[0])
    TRAITS.push(traits)
  }

/** Undefined for a word that is in no group. */
export const kindOfListed = (word: string) => kindsByWord.get(word)

/** Any other word's kind is its likeliest role, with the runner-up if it has one. */
export const FIRST_OPEN_KIND = KIND_NAMES.length
const FILLING_ROLES: Role[] = ['noun', 'plural', 'adjective', 'adverb']
for (const first of ROLES)
  for (const second of ROLES) {
    KIND_NAMES.push(first === second ? `(${first})` : `(${first}/${second})`)
    TRAITS.push(
      (first === 'adverb' ? ASIDE : 0) |
        (first === 'preposition' ? PREPOSITION : 0) |
        (first === 'number' ? NUMERAL : 0) |
        (FILLING_ROLES.includes(first) ? FILLER : 0),
    )
  }

export const kindOfRoles = (first: Role, second = first) =>
  FIRST_OPEN_KIND + ROLES.indexOf(first) * ROLES.length + ROLES.indexOf(second)

/** The kinds that lie between a word and the one that governs it. */
export const PASSED_OVER = FILLER | ASIDE

/** By kind: whether it is that of one of these words. */
export function kindsOf(words: string) {
  const kinds = words.split(' ').map(kindOfListed)
  return KIND_NAMES.map((_, kind) => kinds.includes(kind))
}
