import type { Block } from '@/services/formats/draft'
import {
  isPlainlyNumbered,
  MAX_HEADING_LENGTH,
  needsNoSeries,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { englishOf, hasJapanese } from '@/services/formats/text/japanese'
import { MAX_PARAGRAPH_LENGTH } from '@/services/formats/text/long-paragraph'
import {
  comparable,
  endsSentence,
  isProse,
  isUpperCase,
  looksLikeTitle,
  opensWithQuote,
  startsLowerCase,
} from '@/services/formats/text/shape'

/** What follows is quoted, whatever it looks like: The door said: 42. */
const LEADS_IN = /:$/
const MAX_SUB_HEADING = 60
const MIN_WRAPPED_LINE = 45
const MAX_VERSE_LINE = 70

/** The English paragraphs under a title, without its heading lines and sub-headings. */
export function paragraphsOf(title: string, blocks: Block[]): Block[] {
  const kept: Block[] = []
  let lastLine = ''
  for (const block of blocks.slice(headingLength(title, blocks))) {
    const text = hasJapanese(block.text) ? englishOf(block.text) : block.text
    if (text === '' || (isSubHeading(block) && !LEADS_IN.test(lastLine)))
      continue
    const previous = kept[kept.length - 1]
    if (
      previous &&
      previous.text.length < MAX_PARAGRAPH_LENGTH &&
      isCutMidSentence(lastLine, text, previous)
    )
      kept[kept.length - 1] = {
        ...previous,
        text: `${previous.text} ${text}`,
        foreign: [...(previous.foreign ?? []), ...(block.foreign ?? [])],
      }
    else kept.push({ ...block, text })
    lastLine = text
  }
  return kept
}

/** How many blocks at the start repeat the title or its number. */
export function headingLength(title: string, blocks: Block[]): number {
  let unmatched = comparable(title)
  let length = 0
  for (const { text, headingLevel } of blocks) {
    const numbered = parseNumberedHeading(text)
    const key = text.length > MAX_HEADING_LENGTH ? text : comparable(text)
    // A contents entry may quote the first words of a chapter that has no title.
    const words = isPlainlyNumbered(numbered) ? numbered!.rest : text
    const repeatsTitle = isProse(text)
      ? unmatched.startsWith(key)
      : (length === 0 && headingLevel) || unmatched.includes(comparable(words))
    if (!repeatsTitle) break
    unmatched = unmatched.replace(key, '')
    length++
  }
  return length
}

/** A number, or Title Case in a heading tag. Capitals may be a sign or a shout. */
function isSubHeading({ text, headingLevel }: Block): boolean {
  if (
    headingLevel &&
    looksLikeTitle(text) &&
    !isUpperCase(text) &&
    !endsSentence(text)
  )
    return true
  if (text.length > MAX_SUB_HEADING) return false
  const numbered = parseNumberedHeading(text)
  if (!numbered) return false
  return needsNoSeries(numbered)
    ? !/[a-z]/.test(numbered.rest)
    : numbered.word + numbered.rest === '' && numbered.notation !== 'words'
}

/** A picture, a page break, double spacing or a line of verse can end mid-sentence. */
function isCutMidSentence(
  before: string,
  after: string,
  { headingLevel }: Block,
): boolean {
  if (before.length >= MIN_WRAPPED_LINE && startsLowerCase(after))
    return !endsSentence(before)
  return (
    before.length < MAX_VERSE_LINE &&
    after.length < MAX_VERSE_LINE &&
    /[a-z,;]$/.test(before) &&
    !looksLikeTitle(before) &&
    (headingLevel ? startsLowerCase(after) : !opensWithQuote(after)) &&
    !looksLikeTitle(after)
  )
}
