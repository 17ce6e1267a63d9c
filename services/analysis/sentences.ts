import { SHORTENED_TITLES, wordSet } from './word-lists'
import { LETTERS } from './words'

/** End marks, any closing quotes or brackets, and the space or dash after them, if any. */
const STOP =
  /([.!?…]{1,8}(?: \.){0,8}|(?:[—–]|--)(?=[”’"']))([”’"')\]]{0,8})( |(?:—|--)(?![”’]|["']+(?: |$)) ?|(?=[“‘]|[A-Z][a-z]|[AI][ '’]))/g
const OPENS_SENTENCE = /^[“‘"'`’([—–…. -]*[A-ZÀ-ÖØ-Þ0-9]/
const LAST_WORD = new RegExp(`[0-9${LETTERS}.]*$`)

const CONNECTIVES = wordSet('vs viz cf e.g i.e')
const BEFORE_NUMBERS = wordSet(
  'no nos vol ch chap p pp fig art jan feb mar apr aug sep sept oct nov dec',
)
/** These may end one, which shows in the word that follows. */
const ABBREVIATIONS = wordSet('st jr sr esq co inc ltd bros')
const USUAL_OPENERS =
  /^(?:[“‘"]|(?:I|He|She|It|We|They|You|The|A|An|But|And|Then|There|This|That|When|What|In|At|On|If|So|As|My|His|Her|No|Now|Yet)\b(?!\.))/

const SPEECH_VERBS =
  'said|says|asked|asks|cried|cries|replied|answered|exclaimed|shouted|shouts|called|whispered|whispers|muttered|murmured|demanded|inquired|enquired|repeated|added|continued|screamed|yelled|gasped|snapped|thought|wondered|began|interrupted|echoed|sighed|laughed|groaned|roared|growled|begged|pleaded|suggested|remarked|protested|hissed|told|observed|returned|rejoined|retorted|responded|declared|insisted|explained|ejaculated|queried|urged|stammered|shrieked|sobbed|wailed|moaned|barked|bellowed|ordered|commanded|agreed|offered|blurted|breathed|went on|broke in|put in'
const NO_SPEAKER =
  'He|She|They|We|It|You|The|A|And|But|Then|When|So|His|Her|My|There|This|That|No|Nobody|Nothing|Everyone|Everybody|Silence'
const SPEAKER = `(?!(?:${NO_SPEAKER})\\b)(?:[A-Z][${LETTERS}.’'-]* ){1,3}(?:had |would |[a-z]+ly )?`
const ANY_VERB =
  '(?:[a-z]+(?:ed|[^su]s)|sang|spat|swore|wept|spoke|broke|burst|shot|flung|threw|cut|struck|rang|read|wrote|put|quoth)'
/** Any other verb tells of speech if no more follows than how or to whom it was said. */
const MANNER = `(?: back| out)?(?: [a-z]+ly)?(?:[.,;:]| (?:at|to|after) (?:him|her|them|me|us|[A-Z])| in an? [a-z, ]*(?:voice|tone|whisper))`
/** “Why?” Alice asked. The speaker's capital does not open a sentence. */
const SPEECH_TAG = new RegExp(
  `^${SPEAKER}(?:(?:${SPEECH_VERBS})\\b|${ANY_VERB}${MANNER})|^I [a-z]+${MANNER}`,
)

/** Characters that decide whether a stop ends a sentence. */
const CONTEXT = { before: 20, after: 80 }
/** Past this many characters either side of a word, the text is cut at a space. */
const REACH = 3000

function endsSentence(stop: RegExpExecArray) {
  const [whole, marks, closers, gap] = stop
  const next = stop.index + whole.length
  const after = stop.input.slice(next, next + CONTEXT.after)
  if (!OPENS_SENTENCE.test(after)) return false
  // A dash before a quotation opens it.
  if (gap === '' && /[—–-]/.test(marks)) return false
  // A dash may only interrupt, and I is a capital anywhere.
  if (gap.trim() !== '' && marks !== '.' && /^I\b/.test(after)) return false
  if (closers !== '') return marks === '.' || !SPEECH_TAG.test(after)
  if (marks.includes('…') || marks.replace(/ /g, '') === '...')
    return USUAL_OPENERS.test(after) && !/^I\b/.test(after)
  if (marks !== '.') return true

  const before = stop.input.substring(stop.index - CONTEXT.before, stop.index)
  const word = LAST_WORD.exec(before)?.[0] ?? ''
  const lower = word.toLowerCase()
  if (CONNECTIVES.has(lower) || (word !== lower && SHORTENED_TITLES.has(lower)))
    return false
  if (BEFORE_NUMBERS.has(lower) && /^\d/.test(after)) return false
  if (word === 'I') return !/^[A-Z]\./.test(after)
  const isInitial = /^(?:[A-Za-z]{1,2}\.)+[A-Za-z]$|^[A-Z]$/.test(word)
  return isInitial || ABBREVIATIONS.has(lower)
    ? gap !== '' && USUAL_OPENERS.test(after)
    : true
}

/** The paragraph that holds the character at `offset`, as far as REACH. */
function paragraphAround(text: string, offset: number) {
  const before = text.substring(offset - REACH, offset)
  const after = text.slice(offset, offset + REACH)
  let cutBefore = before.lastIndexOf('\n')
  if (cutBefore < 0 && offset > REACH) cutBefore = before.indexOf(' ')
  let cutAfter = after.indexOf('\n')
  if (cutAfter < 0 && offset + REACH < text.length)
    cutAfter = after.lastIndexOf(' ')
  return {
    start: offset - before.length + cutBefore + 1,
    end: offset + (cutAfter < 0 ? after.length : cutAfter),
  }
}

/** The bounds of the sentence that holds the character at `offset`. */
export function sentenceAround(text: string, offset: number) {
  const bounds = paragraphAround(text, offset)
  const paragraph = text.slice(bounds.start, bounds.end)
  let { start } = bounds
  STOP.lastIndex = 0
  for (let stop; (stop = STOP.exec(paragraph));) {
    if (!endsSentence(stop)) continue
    const next = bounds.start + STOP.lastIndex
    if (next > offset) return { start, end: next - stop[3].length }
    start = next
  }
  return { start, end: bounds.end }
}
