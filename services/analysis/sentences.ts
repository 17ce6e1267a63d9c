import { LETTERS } from './words'

/** End marks, any closing quotes or brackets, and the space after them. */
const STOP = /([.!?…]+(?: \.)*|[—–]+(?=[”’"']))([”’"')\]]*) /g
const OPENS_SENTENCE = /^[“‘"'’([—–…. ]*[A-ZÀ-ÖØ-Þ0-9]/
const LAST_WORD = new RegExp(`[${LETTERS}.]*$`)

const wordSet = (words: string) => new Set(words.split(' '))

/** These stand before a name, so they never end a sentence. */
const TITLES = wordSet(
  'mr mrs ms messrs mme mlle mm dr prof rev hon st ste mt ft capt col gen lt lieut maj sgt cpl pvt adm cmdr gov sen rep pres supt insp det fr wm chas geo thos jas vs viz cf e.g i.e',
)
const BEFORE_NUMBERS = wordSet(
  'no nos vol ch chap p pp fig art jan feb mar apr aug sep sept oct nov dec',
)
/** These may end one, which shows in the word that follows. */
const ABBREVIATIONS = wordSet('jr sr esq co inc ltd bros etc')
const USUAL_OPENERS =
  /^(?:[“‘"]|(?:I|He|She|It|We|They|You|The|A|An|But|And|Then|There|This|That|When|What|In|At|On|If|So|As|My|His|Her|No|Now|Yet)\b(?!\.))/

const SPEECH_VERBS =
  'said|says|asked|asks|cried|cries|replied|answered|exclaimed|shouted|shouts|called|whispered|whispers|muttered|murmured|demanded|inquired|enquired|repeated|added|continued|screamed|yelled|gasped|snapped|thought|wondered|began|interrupted|echoed|sighed|laughed|groaned|roared|growled|begged|pleaded|suggested|remarked|protested|hissed|told'
/** “Why?” Alice asked. The speaker's capital does not open a sentence. */
const SPEECH_TAG = new RegExp(
  `^(?!(?:He|She|They|We|It|You|The|A|And|But|Then|When|So|His|Her|My)\\b)(?:[A-Z][${LETTERS}.’'-]* ){1,3}(?:had |would |[a-z]+ly )?(?:${SPEECH_VERBS})\\b`,
)

/** Characters that decide whether a stop ends a sentence. */
const CONTEXT = 80

function endsSentence(
  before: string,
  marks: string,
  closers: string,
  after: string,
) {
  if (!OPENS_SENTENCE.test(after)) return false
  if (closers !== '') return marks === '.' || !SPEECH_TAG.test(after)
  if (marks.includes('…') || marks.replace(/ /g, '') === '...')
    return USUAL_OPENERS.test(after) && !/^I\b/.test(after)
  if (marks !== '.') return true

  const word = LAST_WORD.exec(before)?.[0] ?? ''
  const lower = word.toLowerCase()
  if (TITLES.has(lower)) return false
  if (BEFORE_NUMBERS.has(lower) && /^\d/.test(after)) return false
  if (word === 'I') return !/^[A-Z]\./.test(after)
  const isInitial = /^(?:[A-Za-z]{1,2}\.)+[A-Za-z]$|^[A-Z]$/.test(word)
  return isInitial || ABBREVIATIONS.has(lower)
    ? USUAL_OPENERS.test(after)
    : true
}

/** The bounds of the sentence that holds the character at `offset`. */
export function sentenceAround(text: string, offset: number) {
  const paragraphStart = text.lastIndexOf('\n', offset) + 1
  const lineEnd = text.indexOf('\n', offset)
  const paragraph = text.slice(
    paragraphStart,
    lineEnd < 0 ? text.length : lineEnd,
  )

  let start = 0
  let end = paragraph.length
  STOP.lastIndex = 0
  for (let stop; (stop = STOP.exec(paragraph));) {
    const next = STOP.lastIndex
    const before = paragraph.slice(
      Math.max(0, stop.index - CONTEXT / 4),
      stop.index,
    )
    if (
      !endsSentence(
        before,
        stop[1],
        stop[2],
        paragraph.slice(next, next + CONTEXT),
      )
    )
      continue
    if (paragraphStart + next > offset) {
      end = next - 1
      break
    }
    start = next
  }
  return { start: paragraphStart + start, end: paragraphStart + end }
}
