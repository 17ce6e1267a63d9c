import { POS_OF_ROLE, roleBits, ROLES } from '@/services/dictionary/entry'
import { classBit, NOUN_CLASSES } from '@/services/dictionary/sense-cues'
import * as kinds from '@/services/grammar/word-kinds'

import type { Lexicon } from './lexicon'

/** What may stand in one place of a pattern. Any one of its tests is enough. */
export type Piece = {
  spellings?: string[]
  /** Lemmas in any inflection, if used in one of `lemmaRoles`. */
  ranks?: number[]
  /** These two are bits, in the order of ROLES. */
  lemmaRoles?: number
  roles?: number
  traits?: number
  /** Punctuation, or the edge of the sentence. */
  edge?: true
  clause?: true
  /** A noun phrase: the one that starts here, or the subject of the verb. */
  phrase?: Heads
  /** Some modifiers, or any words, in place of the tests above. */
  stretch?: 'modifiers' | 'gap'

  isOptional?: true
  /** It must hold, but is no part of the expression. */
  isContext?: true
  /** Context that must not hold, and that takes no place. */
  isExcluded?: true
  /** Adverbs may part it from the piece nearer the lead, since the first of the two is a verb. */
  mayFollowAside?: true
  /** Another word of the expression vouches for it, so a fair chance of its role is enough. */
  isVouchedFor?: true
  isBeforeOwnWord?: true
}

/** With neither, any head will do. */
export type Heads = { classes?: number; ranks?: number[] }

const rolesOfPos = (pos: string) =>
  roleBits(
    ...ROLES.filter(
      (role) =>
        POS_OF_ROLE[role] === pos || (pos === 'v' && role === 'auxiliary'),
    ),
  )

const TRAIT_NAMES: Record<string, number> = {
  "one's": kinds.POSSESSIVE,
  oneself: kinds.REFLEXIVE,
  BE: kinds.BE,
  HAVE: kinds.HAVE,
  MODAL: kinds.MODAL,
  NEG: kinds.NEGATIVE,
  DET: kinds.DETERMINER,
  POSS: kinds.POSSESSIVE,
  PRON: kinds.PRONOUN,
  PREP: kinds.PREPOSITION,
  NUM: kinds.NUMERAL,
}

const ROLE_NAMES: Record<string, number> = {
  NOUN: roleBits('noun', 'plural'),
  ADJ: roleBits('adjective'),
  ADV: roleBits('adverb'),
  VERB: roleBits('verb'),
  ING: roleBits('gerund'),
  PP: roleBits('participle'),
}

const unique = <Item>(items: Item[]) => [...new Set(items)]

/** A noun's plural may be counted under an entry of its own: woods, troops. */
const pluralRanks = (noun: string, lexicon: Lexicon) =>
  lexicon.isHeadwordIn(`${noun}s`, roleBits('plural'))
    ? [lexicon.rankOf(`${noun}s`)]
    : []

function parseHeads(names: string[], lexicon: Lexicon): Heads {
  const heads: Heads = {}
  for (const name of names) {
    const nounClass = NOUN_CLASSES.find((own) => `@${own}` === name)
    if (nounClass) heads.classes = (heads.classes ?? 0) | classBit(nounClass)
    else
      heads.ranks = [
        ...(heads.ranks ?? []),
        ...lexicon.ranksOf(name),
        ...pluralRanks(name, lexicon),
      ]
  }
  return heads
}

/** A part of speech also holds for the headwords before it that have it: get,grow/v. */
function addChoices(piece: Piece, choices: string[], lexicon: Lexicon) {
  const lastPos = /\/(\w+)$/.exec(choices[choices.length - 1] ?? '')?.[1]
  for (const choice of choices) {
    const [word, ownPos] = choice.split('/')
    const takesLast = lastPos && lexicon.isHeadwordIn(word, rolesOfPos(lastPos))
    const pos = ownPos ?? (takesLast ? lastPos : undefined)
    if (Object.hasOwn(TRAIT_NAMES, word))
      piece.traits = (piece.traits ?? 0) | TRAIT_NAMES[word]
    else if (Object.hasOwn(ROLE_NAMES, word))
      piece.roles = (piece.roles ?? 0) | ROLE_NAMES[word]
    else if (word === 'START' || word === 'END') piece.edge = true
    else if (word === 'CLAUSE') piece.clause = true
    else if (word === 'OBJ') piece.phrase = {}
    else if (pos === undefined) {
      const spelling = word === 'I' ? 'i' : word
      lexicon.ranksOf(spelling)
      const variants = lexicon.variantsOf(spelling)
      piece.spellings = unique([...(piece.spellings ?? []), ...variants])
    } else {
      if (!rolesOfPos(pos)) throw new Error(`Unknown part of speech "${pos}"`)
      piece.ranks = unique([
        ...(piece.ranks ?? []),
        lexicon.rankOf(word),
        ...(pos === 'n' ? pluralRanks(word, lexicon) : []),
      ])
      piece.lemmaRoles = (piece.lemmaRoles ?? 0) | rolesOfPos(pos)
    }
  }
}

/** One piece of a pattern; docs/expressions.md gives the language. */
export function parsePiece(text: string, lexicon: Lexicon): Piece {
  if (text === '...') return { stretch: 'gap' }
  if (text === 'MOD') return { stretch: 'modifiers' }
  const parts = /^(\[!?)?([^[\]?!]+)(\]?)(\??)$/.exec(text)
  if (!parts || !parts[1] !== !parts[3]) throw new Error(`Bad piece "${text}"`)
  const [, opening, body, , optional] = parts
  const piece: Piece = {}
  if (opening) piece.isContext = true
  if (opening === '[!') piece.isExcluded = true
  if (optional) piece.isOptional = true

  const [choices, heads] = body.split(/,?(?:OBJ|SUBJ):/)
  if (heads) piece.phrase = parseHeads(heads.split(','), lexicon)
  addChoices(piece, choices.split(',').filter(Boolean), lexicon)
  return piece
}

const VERB_ROLE = roleBits('verb')
const VERB_TRAITS = kinds.AUXILIARY | kinds.NEGATIVE

export const isVerb = ({ lemmaRoles = 0, traits = 0, spellings }: Piece) =>
  (lemmaRoles & VERB_ROLE) !== 0 ||
  (traits & VERB_TRAITS) !== 0 ||
  spellings?.some(
    (word) => kinds.TRAITS[kinds.kindOfListed(word) ?? 0] & kinds.AUXILIARY,
  ) === true
