export type BookFormat = 'txt' | 'epub' | 'pdf'

export type ChapterText = {
  /** The book's own heading, or パート1（p.1–18） for a part that we cut. */
  title: string
  /**
   * The story alone, without headings: one paragraph a line, single spaces,
   * composed accents, and no ligatures, invisible characters or _emphasis_ marks.
   */
  text: string
}

/** The one shape that every format is read into. */
export type BookText = {
  format: BookFormat
  title: string
  author?: string
  chapters: ChapterText[]
  /** 'parts' when the book has no usable chapters and we cut it ourselves. */
  division: 'chapters' | 'parts'
  /** Short labels of the front and back matter that was left out. */
  leftOut: string[]
}

export type ReadFailure =
  | 'unsupported'
  | 'corrupt'
  | 'drm'
  | 'password'
  | 'no-text'
  | 'no-english'
  | 'too-many-words'
  | 'file-too-large'
