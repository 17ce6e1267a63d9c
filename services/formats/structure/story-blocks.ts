import type { Block } from '@/services/formats/draft'
import {
  MAX_HEADING_LENGTH,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import type { Section } from '@/services/formats/structure/sections'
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

/** A section's paragraphs, without its heading and sub-headings. */
export function storyBlocks(section: Section): Block[] {
  const kept: Block[] = []
  const { blocks } = section
  let lastLine = ''
  for (let i = headingLength(section); i < blocks.length; i++) {
    const block = blocks[i]
    if (block.text === '' || isSubHeading(block)) continue
    const previous = kept[kept.length - 1]
    if (
      previous &&
      previous.text.length < MAX_PARAGRAPH_LENGTH &&
      isCutMidSentence(lastLine, block.text)
    )
      kept[kept.length - 1] = {
        ...previous,
        text: `${previous.text} ${block.text}`,
      }
    else kept.push(block)
    lastLine = block.text
  }
  return kept
}

/** How many blocks at the section's start repeat its title, or are a title page. */
function headingLength({ title, blocks }: Section): number {
  if (title === '') {
    const length = blocks.findIndex(
      ({ text }) =>
        !(
          text === '' ||
          (/^by\b/i.test(text) && !isProse(text)) ||
          (looksLikeTitle(text) && !/[!?]/.test(text))
        ),
    )
    return Math.max(0, length)
  }
  let unmatched = comparable(title)
  const length = blocks.findIndex(({ text, headingLevel }) => {
    if (text.length > MAX_HEADING_LENGTH) return true
    const key = comparable(text)
    // A contents entry may quote the first words of a chapter that has no title.
    if (
      unmatched.includes(key) &&
      (unmatched.startsWith(key) || !isProse(text))
    ) {
      unmatched = unmatched.replace(key, '')
      return false
    }
    return !headingLevel && !(parseNumberedHeading(text) && !isProse(text))
  })
  return length < 0 ? blocks.length : length
}

function isSubHeading({ text, headingLevel }: Block): boolean {
  if (headingLevel) return text.length <= MAX_HEADING_LENGTH
  if (text.length > MAX_SUB_HEADING || opensWithQuote(text)) return false
  if (isUpperCase(text) && !/[.!?,:;—"”’'-]$/.test(text)) return true
  const numbered = parseNumberedHeading(text)
  return (
    numbered !== undefined &&
    (numbered.word === '' && numbered.notation === 'words'
      ? !endsSentence(text)
      : numbered.rest === '' || isUpperCase(text))
  )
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
