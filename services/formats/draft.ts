import type { Checkpoint } from '@/services/pacing'

/** Text that is known to be no story wherever it stands. */
export type Aside = 'note' | 'japanese' | 'gutenberg'

/** A paragraph or a heading, as one tidy line. */
export type Block = {
  text: string
  aside?: Aside
  /** 1 to 6 where markup or type size says that this is a heading. */
  headingLevel?: number
  /** TXT: the blank lines above it. */
  gapAbove?: number
  /** EPUB: the first block of its file. */
  opensFile?: boolean
  /** EPUB: the markup calls this front or back matter. */
  isMatter?: boolean
  /** EPUB: in an item of a list, whose number or bullet is not in the text. */
  isListItem?: boolean
  /** EPUB: the phrases that the markup gives another language, in order. */
  foreign?: string[]
  /** PDF: the page that it starts on. */
  page?: number
}

/** A heading and the index of the block where its text starts. */
export type OutlineEntry = { title: string; depth: number; at: number }

/** What a format's reader extracts, before chapters are worked out. */
export type Draft = {
  title?: string
  author?: string
  blocks: Block[]
  /** The file's own contents or bookmarks, in reading order. */
  outline: OutlineEntry[]
  /** PDF: given when many pages are pictures or blank. */
  pagesWithoutText?: { count: number; of: number }
}

export type DraftReader = (
  bytes: Uint8Array,
  checkpoint: Checkpoint,
) => Promise<Draft>
