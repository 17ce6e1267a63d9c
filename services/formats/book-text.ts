import type { Draft } from '@/services/formats/draft'
import type { BookLayout } from '@/services/formats/structure/assemble-book'

export type BookFormat = 'txt' | 'epub' | 'pdf'

export type ChapterText = {
  /** The book's own heading, or パート1（p.1–18） for a part that we cut. */
  title: string
  /**
   * The story alone, without headings: one paragraph a line, single spaces,
   * composed accents, and no ligatures, invisible characters or _emphasis_ marks.
   */
  text: string
  /** Start and end offsets, in turn, of what the markup gives another language. */
  foreignSpans?: number[]
}

/** Text that is not in the chapters. The reader can put it back, by its title. */
export type LeftOutPiece = {
  title: string
  /** The English words that putting it back would add. */
  words: number
  japaneseCharacters: number
}

/** The one shape that every format is read into. */
export type BookText = {
  format: BookFormat
  title: string
  author?: string
  chapters: ChapterText[]
  /** 'parts' when the book has no usable chapters and we cut it ourselves. */
  division: 'chapters' | 'parts'
  leftOut: LeftOutPiece[]
  pagesWithoutText?: Draft['pagesWithoutText']
  /** Each section and its verdict, from which the chapters can be bound again. */
  layout: BookLayout
}

export type ReadFailure =
  | 'unsupported'
  | 'corrupt'
  | 'drm'
  | 'password'
  | 'empty'
  | 'no-text'
  | 'no-english'
  | 'too-many-words'
  | 'file-too-large'
