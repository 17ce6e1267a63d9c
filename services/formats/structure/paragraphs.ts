import type { Block } from '@/services/formats/draft'
import {
  isPlainlyNumbered,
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

const MAX_SUB_HEADING = 60
const MIN_WRAPPED_LINE = 45
const MAX_VERSE_LINE = 70
/** A sentence ends inside the line, or goes on after it. */
const MID_SPEECH = / [a-z]+[.!?] |,['"’”]?$/

/** The English paragraphs under a title, without its heading lines and sub-headings. */
export function paragraphsOf(title: string, blocks: Block[]): Block[] {
  const kept: Block[] = []
  let lastLine = ''
  const body = blocks.slice(headingLength(title, blocks))
  for (const [i, block] of body.entries()) {
    const text = hasJapanese(block.text) ? englishOf(block.text) : block.text
    if (text === '' || isSubHeading(block, lastLine, body[i + 1])) continue
    const previous = kept[kept.length - 1]
    if (
      previous &&
      previous.text.length < MAX_PARAGRAPH_LENGTH &&
      isCutMidSentence(lastLine, text)
    )
      kept[kept.length - 1] = {
        ...previous,
        text: `${previous.text} ${text}`,
        foreign: [...(previous.foreign ?? []), ...(block.foreign ?? [])],
      }
    else kept.push(text === block.text ? block : { ...block, text })
    lastLine = text
  }
  return kept
}

/** How many blocks at the start repeat the title, or are a title page. */
function headingLength(title: string, blocks: Block[]): number {
  let unmatched = comparable(title)
  const length = blocks.findIndex(({ text }) => {
    if (title === '')
      return /^by\b/i.test(text)
        ? isProse(text)
        : !looksLikeTitle(text) || /[!?]/.test(text)
    const key = comparable(text)
    // A contents entry may quote the first words of a chapter that has no title.
    const repeatsTitle =
      unmatched.startsWith(key) || (unmatched.includes(key) && !isProse(text))
    if (repeatsTitle) unmatched = unmatched.replace(key, '')
    return (
      !repeatsTitle &&
      !(isPlainlyNumbered(parseNumberedHeading(text)) && !isProse(text))
    )
  })
  return length < 0 ? blocks.length : length
}

function isSubHeading(
  { text, headingLevel }: Block,
  above: string,
  next?: Block,
): boolean {
  // A sign or a telegram that the story quotes.
  if (above.endsWith(':')) return false
  // Converters give a heading's tag to any line in large type.
  if (headingLevel)
    return (
      looksLikeTitle(text) ||
      !(
        isProse(text) ||
        MID_SPEECH.test(text) ||
        startsLowerCase(next?.text ?? '')
      )
    )
  if (
    text.length > MAX_SUB_HEADING ||
    opensWithQuote(text) ||
    startsLowerCase(text)
  )
    return false
  // Capitals right under a heading are the rest of it. Later they may be a shout or a sign.
  if (above === '' && isUpperCase(text) && !/[.!?,:;—"”’'-]$/.test(text))
    return true
  const numbered = parseNumberedHeading(text)
  if (!numbered || !isPlainlyNumbered(numbered)) return false
  return numbered.notation === 'words'
    ? !endsSentence(text)
    : numbered.rest === '' || isUpperCase(text)
}

/** A picture, a page break, double spacing or a line of verse can end mid-sentence. */
function isCutMidSentence(before: string, after: string): boolean {
  if (before.length >= MIN_WRAPPED_LINE && startsLowerCase(after))
    return !endsSentence(before)
  return (
    before.length < MAX_VERSE_LINE &&
    after.length < MAX_VERSE_LINE &&
    /[a-z,;]$/.test(before) &&
    !looksLikeTitle(before) &&
    !opensWithQuote(after) &&
    !looksLikeTitle(after)
  )
}
