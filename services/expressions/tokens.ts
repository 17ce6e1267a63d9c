import { NAME } from '@/services/analysis/lemma-table'
import {
  type Form,
  HYPHEN,
  QUOTE,
  type WordStream,
} from '@/services/analysis/word-stream'
import { NOUN_ROLES } from '@/services/grammar/phrases'
import { closingTraitsOf, CONTRACTED, traitsAt } from '@/services/grammar/usage'
import {
  ASIDE,
  AUXILIARY,
  BE,
  FIRST_OPEN_KIND,
  HAVE,
  NEGATIVE,
  POSSESSIVE,
  PREPOSITION,
  TRAITS,
} from '@/services/grammar/word-kinds'

/**
 * A token's classes are all that it might be, as bits: its traits, then its
 * roles, then the flags below. One test on them rules out most steps.
 */
const TRAIT_BITS = 15
const ROLE_BITS = 13
const TRAIT_CLASSES = ((1 << TRAIT_BITS) - 1) & ~ASIDE
export const OPENS_PHRASE = 1 << (TRAIT_BITS + ROLE_BITS)
export const CONTRACTION = OPENS_PHRASE << 1
/** Punctuation, or the edge of the sentence. */
export const EDGE = CONTRACTION << 1
export const ANY_CLASS = -1

export const classesOfRoles = (roles: number) =>
  (roles & ((1 << ROLE_BITS) - 1)) << TRAIT_BITS

/** In place of a lemma's id, these follow those of what is not counted. */
export const STRONG_EDGE = -3
/** A comma or dash, which a gap may cross. */
export const WEAK_EDGE = -4
export const CONTRACTION_IDS = new Map(
  [...CONTRACTED.keys()].map((contraction, index) => [contraction, -5 - index]),
)

/** Adverbs that leave a verb's meaning alone, unlike forth or aside: went right on. */
const PLAIN_ADVERBS = new Set(
  'right straight clean almost however soon once again indeed therefore thus somewhat altogether seldom sometimes perhaps'.split(
    ' ',
  ),
)

const isAside = ({ kind, spelling }: Form) =>
  PLAIN_ADVERBS.has(spelling) ||
  (TRAITS[kind] & ASIDE && (kind < FIRST_OPEN_KIND || spelling.endsWith('ly')))

/** CONTRACTION here says that one follows. */
const classesOfForm = (form: Form) =>
  (TRAITS[form.kind] & TRAIT_CLASSES) |
  (TRAITS[form.closingKind] & POSSESSIVE) |
  classesOfRoles(form.roles) |
  (isAside(form) ? ASIDE : 0) |
  (TRAITS[form.kind] & (PREPOSITION | AUXILIARY) ? 0 : OPENS_PHRASE) |
  (form.contraction ? CONTRACTION : 0)

/** Any word is a noun as a name, and keeps few of its traits. */
const classesOfName = (stream: WordStream, position: number, own: number) =>
  (own & (POSSESSIVE | CONTRACTION | traitsAt(stream, position))) |
  classesOfRoles(NOUN_ROLES) |
  OPENS_PHRASE

const classesOfContraction = (form: Form) =>
  CONTRACTION |
  (form.contraction === "n't"
    ? NEGATIVE | ASIDE
    : (closingTraitsOf(form) & TRAIT_CLASSES) |
      (form.contraction === "'s" ? BE | HAVE : 0))

/** Sentences share their forms, and so these. */
const classesByForms = new WeakMap<Form[], number[]>()

/** The most words that are read at once. */
export const LONGEST_STRETCH = 3000
/** How far beyond them a pattern can reach. */
const MARGIN = 32
/** A word may bring an edge and a contraction. */
const CAPACITY = (LONGEST_STRETCH + 2 * MARGIN) * 3 + 2

/**
 * A stretch of words as patterns see it, where punctuation and contractions are
 * tokens of their own. Each stretch overwrites the last.
 */
export const tokens = {
  ids: new Int32Array(CAPACITY),
  classes: new Int32Array(CAPACITY),
  /** In the stream. An edge has none. */
  positions: new Int32Array(CAPACITY),
}

function addTokens(
  stream: WordStream,
  byForm: number[],
  from: number,
  to: number,
  count: number,
) {
  const { forms, formIds, lemmaIds, gaps } = stream
  const { ids, classes, positions } = tokens
  // Hermes keeps only a function's own variables in registers.
  const joined = HYPHEN
  const name = NAME
  const contraction = CONTRACTION
  let at = count
  for (let position = from; position < to; position++) {
    const gap = gaps[position]
    if (gap > joined) {
      ids[at] = gap < QUOTE ? WEAK_EDGE : STRONG_EDGE
      classes[at++] = EDGE
    }
    const id = lemmaIds[position]
    const formId = formIds[position]
    let own = (byForm[formId] ||= classesOfForm(forms[formId]))
    if (id === name) own = classesOfName(stream, position, own)
    ids[at] = id
    classes[at] = own & ~contraction
    positions[at++] = position
    if (own & contraction) {
      const form = forms[formId]
      ids[at] = CONTRACTION_IDS.get(form.contraction) ?? name
      classes[at] = classesOfContraction(form)
      positions[at++] = position
    }
  }
  return at
}

/** Fills `tokens` around a stretch of positions, and returns where that stretch stands in them. */
export function readTokens(stream: WordStream, from: number, to: number) {
  const { forms, lemmaIds } = stream
  const byForm = classesByForms.get(forms) ?? []
  classesByForms.set(forms, byForm)
  while (byForm.length < forms.length) byForm[byForm.length] = 0

  const last = Math.min(to + MARGIN, lemmaIds.length)
  const start = addTokens(stream, byForm, Math.max(0, from - MARGIN), from, 1)
  const end = addTokens(stream, byForm, from, to, start)
  const count = addTokens(stream, byForm, to, last, end)
  tokens.ids[0] = tokens.ids[count] = STRONG_EDGE
  tokens.classes[0] = tokens.classes[count] = EDGE
  return { start, end }
}
