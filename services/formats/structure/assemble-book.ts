import { groupBy } from '@/services/formats/add-to-group'
import type {
  BookText,
  ChapterText,
  LeftOutPiece,
} from '@/services/formats/book-text'
import type { Draft } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_WORDS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import {
  type Chapter,
  gatherChapters,
  type Passage,
} from '@/services/formats/structure/chapters'
import { setGutenbergAside } from '@/services/formats/structure/gutenberg'
import { findHeadings } from '@/services/formats/structure/headings'
import { survey } from '@/services/formats/structure/lines'
import { sizeOf, sum } from '@/services/formats/structure/measure'
import { paragraphsOf } from '@/services/formats/structure/paragraphs'
import { cutIntoParts } from '@/services/formats/structure/parts'
import { filePieces, type LeftOutIn } from '@/services/formats/structure/pieces'
import { cutSections } from '@/services/formats/structure/sections'
import type { Section, Verdict } from '@/services/formats/structure/shapes'
import { judgeSections } from '@/services/formats/structure/verdicts'
import { englishOf, hasJapanese } from '@/services/formats/text/japanese'
import { countWords, isProse } from '@/services/formats/text/shape'
import { type Checkpoint, stage } from '@/services/pacing'

export type BookLayout = Pick<BookText, 'title' | 'division'> & {
  sections: Section[]
  /** One for each section. */
  verdicts: Verdict[]
  leftOutIn: LeftOutIn
}

/** Finds the headings, judges each section and files what is left out, for any format. */
export async function layOut(
  draft: Draft,
  trustsText: boolean,
  checkpoint: Checkpoint,
): Promise<BookLayout> {
  if (draft.blocks.length === 0) throw new Refusal('no-text')
  setGutenbergAside(draft)
  await inSteps(draft.blocks, stage(checkpoint, 0, 0.2), (block) => {
    if (!hasJapanese(block.text)) return
    const english = englishOf(block.text)
    if (english) block.text = english
    else block.aside = 'japanese'
  })
  const { title = '' } = draft
  const book = await survey(draft.blocks, stage(checkpoint, 0.2, 0.7))
  const headings = findHeadings(draft.outline, book)
  await checkpoint(0.8)
  const sections = cutSections(headings, book, title)
  await checkpoint(0.8)
  const verdicts = judgeSections(sections, draft, book)
  await checkpoint(0.9)
  const headed = sections.filter(
    ({ source }, i) =>
      verdicts[i].isStory &&
      (source === 'listed' || (source === 'series' && trustsText)),
  )
  return {
    title,
    sections,
    verdicts,
    leftOutIn: filePieces(sections, verdicts),
    division: headed.length > 1 || headed[0]?.numbered ? 'chapters' : 'parts',
  }
}

/** The pieces that have anything to read, in the order of the book. */
export function listPieces({ leftOutIn }: BookLayout): LeftOutPiece[] {
  return groupBy([...leftOutIn], ([, title]) => title).flatMap((entries) => {
    const [[, title]] = entries
    const body = entries
      .map(([block]) => block)
      .filter(({ text }) => !text.startsWith(title) || isProse(text))
    const english = paragraphsOf(title, body)
    const japanese = body.filter(({ aside }) => aside === 'japanese')
    if (english.length + japanese.length === 0) return []
    return {
      title,
      words: sum(english.map(({ text }) => countWords(text))),
      japaneseCharacters: sum(japanese.map(({ text }) => text.length)),
    }
  })
}

/** The story's chapters, with the pieces named in `putBack` in their places. */
export async function bindChapters(
  { title, sections, verdicts, leftOutIn, division }: BookLayout,
  putBack: string[],
  checkpoint: Checkpoint,
): Promise<ChapterText[]> {
  const passages: Passage[] = []
  await inSteps(
    sections,
    stage(checkpoint, 0, 0.6),
    (section, i) => {
      const kept = section.blocks.filter((block) => {
        const piece = leftOutIn.get(block)
        return piece === undefined || putBack.includes(piece)
      })
      const isPutBack = !verdicts[i].isStory && kept.length > 0
      // A title with no text of its own still heads its sub-sections.
      const isGroup = !section.name && section.children.length > 0
      if (verdicts[i].isStory || isPutBack || isGroup)
        passages.push({
          section,
          isPutBack,
          blocks: paragraphsOf(section.title, kept),
        })
    },
    ({ blocks }) => blocks.length,
  )
  const chapters = gatherChapters(passages, title)
  const paragraphs = chapters.flatMap(({ blocks }) => blocks)
  if (paragraphs.length === 0)
    throw new Refusal(
      [...leftOutIn.keys()].some(({ aside }) => aside === 'japanese')
        ? 'no-english'
        : 'no-text',
    )
  // A word and its space take two characters, so most books need no count.
  if (sizeOf(paragraphs) + paragraphs.length > MAX_WORDS * 2) {
    let words = 0
    await inSteps(paragraphs, stage(checkpoint, 0.6, 0.7), ({ text }) => {
      if ((words += countWords(text)) > MAX_WORDS)
        throw new Refusal('too-many-words')
    })
  }
  return (
    division === 'chapters'
      ? chapters
      : await cutIntoParts(paragraphs, stage(checkpoint, 0.7, 1))
  ).map(toText)
}

function toText({ title, blocks }: Chapter): ChapterText {
  const foreignSpans: number[] = []
  let offset = 0
  for (const { text, foreign = [] } of blocks) {
    let from = 0
    for (const phrase of foreign) {
      const start = text.indexOf(phrase, from)
      if (start < 0) continue
      from = start + phrase.length
      foreignSpans.push(offset + start, offset + from)
    }
    offset += text.length + 1
  }
  return {
    title,
    text: blocks.map(({ text }) => text).join('\n'),
    ...(foreignSpans.length > 0 && { foreignSpans }),
  }
}
