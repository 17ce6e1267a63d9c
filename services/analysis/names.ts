import { kindsOf } from '@/services/grammar/word-kinds'

import { type BookNames, noNames, type Verdict, verdictIn } from './book-names'
import {
  BARE,
  type Capital,
  DETERMINED,
  OPENING,
  type Survey,
  TITLED,
} from './capitals'
import { FIRST_LEMMA_ID, NAME, NUMBER } from './lemma-table'
import {
  type Form,
  formAt,
  HYPHEN,
  SPACE,
  type WordStream,
} from './word-stream'

/** Zipf's law: a word's share of a text is about this, divided by its rank. */
const ZIPF_SHARE = 0.1
/** A name opens sentences about this much more readily than a word does. */
const NAME_OPENS_MORE = 10
/** But a name seldom opens more than this many for each use in mid-sentence. */
const MOST_OPENINGS = 3
/** The Grange and the Rainbow are names once this much of their use suits a place. */
const PLACE = { uses: 3, share: 0.33 }

/** Will you, Mark my words: a common verb is followed by these, and a name is not. */
const AFTER_VERB = kindsOf('i you thou he it me my his the a this there')
const LAST_COMMON_RANK = 2000

/** Tells whether the book has some form of a lemma in lower case. */
function lowerCaseOfBook({ forms, dictionary, unrecognised }: WordStream) {
  const seen = new Uint8Array(dictionary.size + unrecognised.lemmas.length + 1)
  for (let id = 0, { length } = forms; id < length; id++) {
    const { capitalised, lemmaId, rank } = forms[id]
    if (capitalised) continue
    if (lemmaId >= FIRST_LEMMA_ID) seen[lemmaId] = 1
    // A shared spelling vouches for its own headword too: rose, for Roses.
    if (rank !== undefined && rank !== lemmaId) seen[rank] = 1
  }
  return ({ lemmaId }: Form) => lemmaId === NUMBER || seen[lemmaId] === 1
}

/** The same for one sentence, whose forms are not all its own. */
const hasLowerCase = ({ forms, formIds }: WordStream, { lemmaId }: Form) =>
  lemmaId !== NAME &&
  formIds.some((id) => forms[id].lemmaId === lemmaId && !forms[id].capitalised)

/** For a spelling that is also a word. */
function weighUses(capital: Capital, wordCount: number): Verdict {
  const { counts, asPlace, form, isWordWhenBare } = capital
  if (capital.isGrammar) return 'word'
  const asName = counts[TITLED] + (isWordWhenBare ? 0 : counts[BARE])
  if (counts[DETERMINED] > 0 && counts[DETERMINED] >= asName) {
    const isPlace =
      !isWordWhenBare &&
      asPlace >= Math.max(PLACE.uses, counts[DETERMINED] * PLACE.share)
    return isPlace ? 'mostlyName' : 'role'
  }
  const asWord = form.rank ? (wordCount * ZIPF_SHARE) / form.rank : 0
  const unproven = counts[OPENING] + (isWordWhenBare ? counts[BARE] : 0)
  return asName * NAME_OPENS_MORE > asWord &&
    (asName + 1) * MOST_OPENINGS > unproven
    ? 'mostlyName'
    : 'word'
}

/** A plural follows its singular: the Reeds after Mrs. Reed, Witches after the Witch. */
function verdictAsPlural(
  { spelling, verdict, counts }: Capital,
  survey: Survey,
) {
  if (verdict === 'name' || verdict === 'opener' || !spelling.endsWith('s'))
    return verdict
  const singular =
    survey.bySpelling.get(spelling.slice(0, -1)) ??
    survey.bySpelling.get(spelling.replace(/es$/, ''))
  if (singular?.verdict === 'mostlyName') return 'mostlyName'
  return singular?.verdict === 'role' && counts[TITLED] === 0 ? 'role' : verdict
}

/**
 * Gives each capitalised spelling its verdict: the `known` one, or else this
 * text's own. One sentence is too short to have its words in lower case too.
 */
export function judgeCapitals(
  stream: WordStream,
  survey: Survey,
  known: BookNames | undefined,
  isSentence: boolean,
) {
  const capitals = [...survey.bySpelling.values()]
  const isAlsoWord = isSentence
    ? (form: Form) => form.rank !== undefined || hasLowerCase(stream, form)
    : lowerCaseOfBook(stream)
  for (let i = 0; i < capitals.length; i++) {
    const capital = capitals[i]
    const { form, counts } = capital
    const isListed = form.rank !== undefined
    if (isAlsoWord(form))
      capital.verdict = weighUses(capital, stream.gaps.length)
    else
      capital.verdict =
        isListed && counts[TITLED] + counts[DETERMINED] + counts[BARE] === 0
          ? 'opener'
          : 'name'
  }

  const names = noNames()
  for (let i = 0; i < capitals.length; i++) {
    const capital = capitals[i]
    const verdict =
      (known && verdictIn(known, capital.spelling)) ??
      verdictAsPlural(capital, survey)
    // Only the counts need proof in lower case. A reader who asks is told the word.
    capital.verdict = isSentence && verdict === 'opener' ? 'word' : verdict
    names[verdict].push(capital.spelling)
  }
  return names
}

const opensAsVerb = (stream: WordStream, { form }: Capital, position: number) =>
  form.rank !== undefined &&
  form.rank <= LAST_COMMON_RANK &&
  stream.gaps[position + 1] === SPACE &&
  AFTER_VERB[formAt(stream, position + 1).kind]

/** Thrushcross Grange, Ellen Dean; but not the title in "on Monday Captain Roe". */
const endsName = (stream: WordStream, position: number) =>
  stream.gaps[position] <= HYPHEN &&
  stream.lemmaIds[position - 1] === NAME &&
  formAt(stream, position - 1).clitic === '' &&
  !(
    stream.gaps[position + 1] === SPACE &&
    formAt(stream, position + 1).capitalised
  )

/** Whether this use is a name. The words before it must have been decided. */
export function isName(
  stream: WordStream,
  capital: Capital,
  place: number,
  position: number,
) {
  const { verdict } = capital
  if (verdict === 'name' || verdict === 'opener' || place === TITLED)
    return true
  if (verdict === 'mostlyName')
    return place !== OPENING || !opensAsVerb(stream, capital, position)
  if (place !== BARE || capital.isGrammar) return false
  return verdict === 'role' || capital.isWordWhenBare
    ? endsName(stream, position)
    : true
}
