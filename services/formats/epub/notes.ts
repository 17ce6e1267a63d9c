import type { Block } from '@/services/formats/draft'
import { sizeOf, sum } from '@/services/formats/structure/measure'
import { isProse } from '@/services/formats/text/shape'

/** What a book's documents have shown of its notes so far. */
export type NoteEvidence = {
  marks: number
  /** The ids that the marks link to. */
  targets: Set<string>
  /** Blocks under a note's class, and whether each opens with a mark of its own. */
  noteLike: Map<Block, boolean>
  /** The sentences under pictures. */
  captions: Block[]
}

const PARAGRAPHS_PER_NOTE = 3
const NOTE_OPENING =
  /^(?:[[(]?\d{1,4}\b|[[(][A-Za-z]{1,4}[\])]|\[?[*†‡§※¹²³⁴-⁹]|\[?(?:foot)?note\b)|transcriber/i

export const opensLikeNote = (raw: string) => NOTE_OPENING.test(raw)

export const noNotes = (): NoteEvidence => ({
  marks: 0,
  targets: new Set(),
  noteLike: new Map(),
  captions: [],
})

/** Gives back to the story what only looks like a note or a caption. */
export function keepStory(
  blocks: Block[],
  { marks, noteLike, captions }: NoteEvidence,
) {
  // A picture book tells its story in captions.
  const restored =
    captions.length > 0 &&
    sum(captions.map(({ text }) => text.length)) > sizeOf(blocks)
      ? captions
      : []

  const unmarked: Block[] = []
  let unanswered = marks
  let isInNote = false
  if (noteLike.size > 0)
    blocks.forEach((block, i) => {
      const isMarked = noteLike.get(block)
      isInNote = isMarked !== undefined && (isMarked || isInNote)
      const headsNotes = noteLike.get(blocks[i + 1]) && !isProse(block.text)
      if (isMarked) unanswered--
      else if (isMarked === false && !isInNote && !headsNotes)
        unmarked.push(block)
    })
  // Converters give a note's class to letters and stage directions, which no mark refers to.
  const isStory = unmarked.length > unanswered * PARAGRAPHS_PER_NOTE
  for (const block of restored.concat(isStory ? unmarked : []))
    block.aside = undefined
}
