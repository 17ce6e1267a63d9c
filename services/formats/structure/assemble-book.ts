import { formatsCopy } from '@/constants/copy/formats'
import type { BookFormat, BookText } from '@/services/formats/book-text'
import type { Draft } from '@/services/formats/draft'
import { Refusal } from '@/services/formats/refusal'
import { gatherChapters } from '@/services/formats/structure/chapters'
import { chooseOutline } from '@/services/formats/structure/choose-outline'
import { findStory } from '@/services/formats/structure/find-story'
import { withoutGutenbergWrapper } from '@/services/formats/structure/gutenberg'
import { measureBlocks } from '@/services/formats/structure/measure'
import { cutIntoParts } from '@/services/formats/structure/parts'
import {
  refuseOtherScripts,
  refuseTooLong,
} from '@/services/formats/structure/refuse-unfit'
import { cutSections } from '@/services/formats/structure/sections'
import { type Checkpoint, stage } from '@/services/pacing'

/** Works out the story and its chapters, the same way for every format. */
export async function assembleBook(
  extracted: Draft,
  format: BookFormat,
  checkpoint: Checkpoint,
): Promise<BookText> {
  const draft = withoutGutenbergWrapper(extracted)
  const { title = '', author, blocks } = draft
  refuseOtherScripts(blocks)
  const measure = measureBlocks(blocks)
  const { headings, source } = await chooseOutline(
    draft,
    measure,
    stage(checkpoint, 0, 0.4),
  )
  await checkpoint(0.4)
  const sections = cutSections(blocks, headings, measure)
  await checkpoint(0.4)
  const { story, leftOut } = findStory(sections, title)
  if (draft !== extracted) leftOut.push(formatsCopy.gutenberg)
  if (draft.hadNotes) leftOut.push(formatsCopy.notes)
  const ownChapters = await gatherChapters(
    story,
    title,
    stage(checkpoint, 0.4, 0.7),
  )

  const paragraphs = ownChapters.flatMap((chapter) => chapter.blocks)
  if (paragraphs.length === 0) throw new Refusal('no-text')
  await refuseTooLong(paragraphs, stage(checkpoint, 0.7, 0.8))

  // A PDF's headings are a guess from its layout, so only bookmarks give chapters.
  const hasChapters =
    source === 'listed' || (source === 'inferred' && format !== 'pdf')
  const chapters = hasChapters
    ? ownChapters
    : await cutIntoParts(paragraphs, stage(checkpoint, 0.8, 1))
  return {
    format,
    title,
    ...(author && { author }),
    chapters: chapters.map((chapter) => ({
      title: chapter.title,
      text: chapter.blocks.map(({ text }) => text).join('\n'),
    })),
    division: hasChapters ? 'chapters' : 'parts',
    leftOut: [...new Set(leftOut)],
  }
}
