import { kindsOf } from '@/services/grammar/word-kinds'

import type { Verdict } from './book-names'
import {
  HONORIFICS,
  INSTITUTIONS,
  SHORTENED_TITLES,
  TITLES,
  wordSet,
} from './word-lists'
import {
  type Form,
  formAt,
  HYPHEN,
  QUOTE,
  SPACE,
  STOP,
  type WordStream,
} from './word-stream'

/** Where a capitalised word stands. Capitals in a row share the first one's place. */
export const OPENING = 0
/** Mrs. Reed, Captain John Hook. */
export const TITLED = 1
/** The Hatter, your Ladyship, the old Mock Turtle. */
export const DETERMINED = 2
/** In mid-sentence with neither: and Buck ran. */
export const BARE = 3

/** A use is one number: its position, and then these bits for its place. */
export const PLACE_BITS = 2
export const PLACE_MASK = 3

/** A spelling that a text capitalises, with what its uses have shown. */
export type Capital = {
  verdict: Verdict
  isGrammar: boolean
  /** By place. */
  counts: number[]
  /** Any one of its forms. */
  form: Form
  /** Its capital proves nothing, even in mid-sentence. */
  isWordWhenBare: boolean
  spelling: string
  /** The uses that suit a place: Thrushcross Grange, at the Rainbow. */
  asPlace: number
  isHonorific: boolean
  isTitle: boolean
  /** A title or an initial, whose stop ends no sentence. */
  isShortened: boolean
}

/** A text's capitalised words. */
export type Survey = {
  bySpelling: Map<string, Capital>
  byFormId: Map<number, Capital>
  /** In order. */
  uses: number[]
  /** Where the last of them is. */
  lastPosition: number
}

const ARTICLES = kindsOf('the a')
const DETERMINERS = kindsOf('the a my his her this these every')
const LOCATING = wordSet('at in aboard board')
const MOST_ADJECTIVES = 2
const GRAMMAR = wordSet('det pron prep conj')
/** The rarer words of these kinds are often names too: Pooh, Early. */
const GRAMMAR_IF_COMMON = wordSet('adv aux int num')
const LAST_COMMON_RANK = 1000
/** The auxiliaries that are also names. */
const AUXILIARY_NAMES = wordSet('will may')
const TITLES_AND_INSTITUTIONS = new Set([
  ...SHORTENED_TITLES,
  ...HONORIFICS,
  ...TITLES,
  ...INSTITUTIONS,
])

/** The, And, When: a capital on one of these is no sign of a name. */
export function isGrammarWord(
  { rank, spelling }: Form,
  { dictionary }: WordStream,
) {
  if (rank === undefined) return false
  const pos = dictionary.mainPosAt(rank)
  return (
    (GRAMMAR.has(pos) ||
      (rank <= LAST_COMMON_RANK && GRAMMAR_IF_COMMON.has(pos))) &&
    !AUXILIARY_NAMES.has(spelling)
  )
}

function createCapital(stream: WordStream, form: Form) {
  const { spelling } = form
  const capital: Capital = {
    verdict: 'word',
    isGrammar: false,
    isWordWhenBare: false,
    isHonorific: false,
    isTitle: false,
    isShortened: false,
    asPlace: 0,
    counts: [0, 0, 0, 0],
    form,
    spelling,
  }
  capital.isWordWhenBare = capital.isGrammar = isGrammarWord(form, stream)
  if (TITLES_AND_INSTITUTIONS.has(spelling)) {
    capital.isWordWhenBare = true
    capital.isHonorific = HONORIFICS.has(spelling)
    capital.isShortened = SHORTENED_TITLES.has(spelling) || spelling === 'st'
    capital.isTitle =
      capital.isShortened || capital.isHonorific || TITLES.has(spelling)
  } else if (spelling.length === 1) capital.isShortened = true
  return capital
}

function addCapital(stream: WordStream, survey: Survey, formId: number) {
  const form = stream.forms[formId]
  let capital = survey.bySpelling.get(form.spelling)
  if (capital === undefined)
    survey.bySpelling.set(
      form.spelling,
      (capital = createCapital(stream, form)),
    )
  survey.byFormId.set(formId, capital)
  return capital
}

function followsDeterminer(stream: WordStream, position: number) {
  const { forms, formIds, gaps } = stream
  for (let at = position; gaps[at] <= HYPHEN; at--) {
    const form = forms[formIds[at - 1]]
    // "My dear Rose" is a name, so only an article reaches past adjectives.
    if ((at === position ? DETERMINERS : ARTICLES)[form.kind])
      return form.clitic === ''
    const { rank } = form
    if (position - at === MOST_ADJECTIVES || rank === undefined) break
    if (stream.dictionary.mainPosAt(rank) !== 'adj') break
  }
  return false
}

const isLocated = (stream: WordStream, position: number) =>
  stream.gaps[position - 1] === SPACE &&
  LOCATING.has(formAt(stream, position - 2).spelling)

/** The place of a capitalised word that directly follows another, if it joins that one. */
function placeInRow(
  stream: WordStream,
  { byFormId, uses }: Survey,
  capital: Capital,
  position: number,
) {
  const { gaps, forms, formIds } = stream
  const idBefore = formIds[position - 1]
  const before = byFormId.get(idBefore) as Capital
  if (gaps[position] === STOP && before.isShortened && !capital.isGrammar)
    gaps[position] = SPACE
  if (gaps[position] > HYPHEN || before.isGrammar) return OPENING
  if (forms[idBefore].clitic !== '') return OPENING

  if (before.isHonorific) return TITLED
  // Major General, the Lord Mayor.
  if (before.isTitle && !capital.isTitle) return TITLED
  const placeBefore = uses[uses.length - 1] & PLACE_MASK
  if (placeBefore === BARE) capital.asPlace++
  return placeBefore === OPENING ? BARE : placeBefore
}

/** Notes the place of a capitalised word. Call it in book order. */
export function surveyCapital(
  stream: WordStream,
  survey: Survey,
  formId: number,
  position: number,
  isAllCapitals: boolean,
) {
  const capital =
    survey.byFormId.get(formId) ?? addCapital(stream, survey, formId)
  let place =
    survey.lastPosition === position - 1
      ? placeInRow(stream, survey, capital, position)
      : OPENING
  if (place === OPENING && stream.gaps[position] < QUOTE) {
    place = followsDeterminer(stream, position) ? DETERMINED : BARE
    if (place === DETERMINED && isLocated(stream, position)) capital.asPlace++
  }

  // A word in capitals may only be stressed.
  if (isAllCapitals && place !== TITLED) place = OPENING
  else capital.counts[place] += 1
  const { uses } = survey
  uses[uses.length] = (position << PLACE_BITS) | place
  survey.lastPosition = position
}
