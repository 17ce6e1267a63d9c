// What the steps hand to one another.
import type { Block, OutlineEntry } from '@/services/formats/draft'
import type { Measure } from '@/services/formats/structure/measure'
import type { HeadingName } from '@/services/formats/structure/named-heading'
import type { NumberedHeading } from '@/services/formats/structure/numbered-heading'

/** A block that could be a heading. Its fellows decide whether it is one. */
export type Line = Block & {
  at: number
  numbered?: NumberedHeading
  name?: HeadingName
  /** An `entry` of the printed contents, or a line further on that they `announce`. */
  inContents?: 'entry' | 'announced'
}

export type NumberedLine = Line & { numbered: NumberedHeading }

/** A book as the search for headings sees it. */
export type Survey = {
  blocks: Block[]
  lines: Line[]
  /** Whether the book as a whole narrates, so that a section which does not stands out. */
  isNarrated: boolean
  size: Measure
  /** Counts sentences only, so a contents list measures nothing. */
  prose: Measure
  /** Whether markup, a new file or extra blank lines make a block stand out. */
  isSetApart: (block: Block) => boolean
}

/** `listed` by the file's contents, in a `series` in the text, or `named` there. */
export type Heading = OutlineEntry & { source: 'listed' | 'series' | 'named' }

/** The blocks from one heading to the next. */
export type Section = Heading & {
  /** If it is story, it is the rest of the chapter before it. */
  runsOn?: boolean
  blocks: Block[]
  size: number
  numbered?: NumberedHeading
  name?: HeadingName
  parent?: Section
  children: Section[]
}

export type Verdict = { isStory: boolean; reason: string }
