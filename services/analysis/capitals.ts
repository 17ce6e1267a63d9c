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

/** A spelling that a text capitalises, with what its uses have shown. */
export type Capital = {
  spelling: string
  /** Any one of its forms. */
  form: Form
  /** By place. */
  counts: number[]
  /** The uses that suit a place: Thrushcross Grange, at the Rainbow. */
  asPlace: number
  isHonorific: boolean
  isTitle: boolean
  /** A title or an initial, whose stop ends no sentence. */
  isShortened: boolean
  /** Its capital proves nothing, even in mid-sentence. */
  isWordWhenBare: boolean
  isGrammar: boolean
  verdict: Verdict
}

/** A text's capitalised words. The two lists are of their uses, in order. */
export type Survey = {
  bySpelling: Map<string, Capital>
  byFormId: Map<number, Capital>
  positions: number[]
  places: number[]
}

const ARTICLES = wordSet('the a an')
const DETERMINERS = wordSet(
  'the a an my your his her its our their thy this these those every another',
)
const LOCATING = wordSet('at in aboard board')
const MOST_ADJECTIVES = 2
const GRAMMAR = wordSet('det pron prep conj')
/** The rarer words of these kinds are often names too: Pooh, Early. */
const GRAMMAR_IF_COMMON = wordSet('adv aux int num')
const LAST_COMMON_RANK = 1000
/** The auxiliaries that are also names. */
const AUXILIARY_NAMES = wordSet('will may')

/** The, And, When: a capital on one of these is no sign of a name. */
export function isGrammarWord(
  { rank, spelling }: Form,
  { dictionary }: WordStream,
) {
  if (rank === undefined || AUXILIARY_NAMES.has(spelling)) return false
  const pos = dictionary.mainPosAt(rank)
  return (
    GRAMMAR.has(pos) || (rank <= LAST_COMMON_RANK && GRAMMAR_IF_COMMON.has(pos))
  )
}

function addCapital(stream: WordStream, survey: Survey, formId: number) {
  const form = stream.forms[formId]
  const { spelling } = form
  let capital = survey.bySpelling.get(spelling)
  if (capital === undefined) {
    const isGrammar = isGrammarWord(form, stream)
    const isShortened = SHORTENED_TITLES.has(spelling)
    const isHonorific = HONORIFICS.has(spelling)
    const isTitle = isShortened || isHonorific || TITLES.has(spelling)
    capital = {
      spelling,
      form,
      counts: [0, 0, 0, 0],
      asPlace: 0,
      isHonorific,
      isTitle,
      isShortened: isShortened || spelling === 'st' || spelling.length === 1,
      isWordWhenBare: isGrammar || isTitle || INSTITUTIONS.has(spelling),
      isGrammar,
      verdict: 'word',
    }
    survey.bySpelling.set(spelling, capital)
  }
  survey.byFormId.set(formId, capital)
  return capital
}

function followsDeterminer(stream: WordStream, position: number) {
  const { forms, formIds, gaps, dictionary } = stream
  for (let at = position; gaps[at] <= HYPHEN; at--) {
    const { spelling, rank, clitic } = forms[formIds[at - 1]]
    // "My dear Rose" is a name, so only an article reaches past adjectives.
    if ((at === position ? DETERMINERS : ARTICLES).has(spelling))
      return clitic === ''
    if (position - at === MOST_ADJECTIVES || rank === undefined) break
    if (dictionary.mainPosAt(rank) !== 'adj') break
  }
  return false
}

const isAllCapitals = ({ written }: Form) =>
  written.length > 1 && written[1] < 'a' && written === written.toUpperCase()

const isLocated = (stream: WordStream, position: number) =>
  stream.gaps[position - 1] === SPACE &&
  LOCATING.has(formAt(stream, position - 2).spelling)

/** The place of a capitalised word that directly follows another. */
function placeAfter(before: Capital, placeBefore: number, capital: Capital) {
  if (before.isHonorific) return TITLED
  // Major General, the Lord Mayor.
  if (before.isTitle && !capital.isTitle) return TITLED
  return placeBefore === OPENING ? BARE : placeBefore
}

/** Notes the place of a capitalised word. Call it in book order. */
export function surveyCapital(
  stream: WordStream,
  survey: Survey,
  form: Form,
  position: number,
) {
  const { gaps, formIds } = stream
  const formId = formIds[position]
  const { positions, places, byFormId } = survey
  const capital = byFormId.get(formId) ?? addCapital(stream, survey, formId)
  const index = positions.length
  let gap = gaps[position]
  let place = OPENING

  const mayContinue = gap <= HYPHEN || (gap === STOP && !capital.isGrammar)
  if (mayContinue && positions[index - 1] === position - 1) {
    const formBefore = stream.forms[stream.formIds[position - 1]]
    const before = byFormId.get(formIds[position - 1]) as Capital
    if (gap === STOP && before.isShortened) gap = gaps[position] = SPACE
    if (gap <= HYPHEN && formBefore.clitic === '' && !before.isGrammar) {
      place = placeAfter(before, places[index - 1], capital)
      if (place === BARE && places[index - 1] === BARE) capital.asPlace++
    }
  }
  if (place === OPENING && gap < QUOTE) {
    place = followsDeterminer(stream, position) ? DETERMINED : BARE
    if (place === DETERMINED && isLocated(stream, position)) capital.asPlace++
  }

  // A word in capitals may only be stressed.
  if (place !== TITLED && isAllCapitals(form)) place = OPENING
  else capital.counts[place]++
  positions[index] = position
  places[index] = place
}
