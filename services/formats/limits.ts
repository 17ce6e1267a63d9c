const MB = 1024 * 1024

export const MAX_WORDS = 1_500_000

/** Pictures make most of a large file; the whole file is held in memory. */
export const MAX_FILE_BYTES = 200 * MB

/** A text file, or an EPUB's unzipped markup. MAX_WORDS in UTF-16 is 18 MB. */
export const MAX_TEXT_BYTES = 48 * MB

/** An EPUB's package and contents files, which are parsed in one step. */
export const MAX_XML_BYTES = 4 * MB

/** A larger style sheet is not read. */
export const MAX_STYLE_BYTES = MB / 2

export const MAX_ZIP_ENTRIES = 50_000

/** Open elements in an EPUB's markup. Tags left unclosed count too. */
export const MAX_MARKUP_DEPTH = 5_000

/** Levels of an EPUB's contents or a PDF's bookmarks. */
export const MAX_OUTLINE_DEPTH = 32

export const MAX_PARAGRAPHS = 500_000

/** In a text file, blank ones included. */
export const MAX_LINES = 2_000_000

/** Entries in the contents or bookmarks, or lines that read like headings. */
export const MAX_HEADINGS = 20_000

export const MAX_PDF_PAGES = 10_000

/** One page's contents or one font, inflated. Pictures are never inflated. */
export const MAX_PDF_STREAM_BYTES = 32 * MB

/**
 * A page's contents inflate some 3 to 30 times, so a large stream that goes past
 * this is refused early. A font may: its unused glyphs can be left as zeros.
 */
export const MAX_PDF_INFLATION = { times: 200, fromBytes: MB }

/** Runs of text on one page. A page that sets each letter alone has 5,000. */
export const MAX_PAGE_PIECES = 50_000

/** Stops a long book before its words are counted. English takes under six characters a word. */
export const MAX_CHARACTERS = 8 * MAX_WORDS
