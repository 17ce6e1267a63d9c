import { deflateSync } from 'node:zlib'

import { type EpubLink, makeEpub } from '@/__tests__/support/make-epub'
import { makePdf, type PdfBookmark } from '@/__tests__/support/make-pdf'
import type { ReadFailure } from '@/services/formats/book-text'
import * as limits from '@/services/formats/limits'

import { bytesOf, times } from './helpers'

const epubOf = (body: string) => makeEpub({ files: [{ body }] })
const words = (count: number) =>
  `${'go '.repeat(99)}on.\n\n`.repeat(count / 100)

/** Rewrites the unzipped size that the zip's directory gives for an entry. */
function declaring(size: number, path: string, epub = epubOf('He came.')) {
  const zip = Buffer.from(epub)
  zip.writeUInt32LE(size, zip.lastIndexOf(path) - 22)
  return new Uint8Array(zip)
}

const PAGE_TEXT = '\nBT /F1 10 Tf 90 700 Td (He came.) Tj ET'
const LARGE_PAGE = 3 * limits.MAX_PDF_INFLATION.fromBytes
/** Too long to repeat within deflate's window, so it packs as a real page does. */
const COMMENTS = Buffer.from(times(20_000, (n) => `% ${n * n}\n`).join(''))

/** Its cross-reference table is wrong, which pdf.js mends. */
function inflatingPdf(
  filters: number,
  size: number,
  fill: string | Buffer = ' ',
) {
  let data = Buffer.concat([Buffer.alloc(size, fill), Buffer.from(PAGE_TEXT)])
  for (let i = 0; i < filters; i++) data = deflateSync(data)
  const stream = `/Filter [${'/FlateDecode '.repeat(filters)}] /Length ${data.length} >>\nstream\n${data.toString('latin1')}`
  const pdf = Buffer.from(makePdf({ pages: [[]] })).toString('latin1')
  return bytesOf(
    pdf.replace('/Length 0 >>\nstream\n', () => stream),
    'latin1',
  )
}

const nested = <Entry extends { children?: Entry[] }>(
  entry: Entry,
  depth = limits.MAX_OUTLINE_DEPTH + 1,
): Entry[] =>
  depth === 0 ? [] : [{ ...entry, children: nested(entry, depth - 1) }]

const epubWith = (contents: EpubLink[], version: 2 | 3 = 3) =>
  makeEpub({ files: [{ body: 'He came.' }], contents, version })
const LINK: EpubLink = { title: 'Mill', href: 'c1.xhtml' }

/** Each file is built only when needed, since some are large. */
export const OVERSIZED: [
  what: string,
  outcome: ReadFailure | 'read',
  build: () => string | Uint8Array,
][] = [
  ['a book of 1,500,000 words', 'read', () => words(limits.MAX_WORDS)],
  [
    'a book of one word more',
    'too-many-words',
    () => `${words(limits.MAX_WORDS)}Stop.`,
  ],
  [
    'a text file that is one endless word',
    'too-many-words',
    () => 'a'.repeat(2 * limits.MAX_CHARACTERS),
  ],
  [
    'an EPUB that is one endless paragraph',
    'too-many-words',
    () => epubOf('lantern '.repeat(limits.MAX_CHARACTERS / 7)),
  ],
  [
    'a file over the size limit',
    'file-too-large',
    () => new Uint8Array(limits.MAX_FILE_BYTES + 1),
  ],
  [
    'a text file over its own limit',
    'file-too-large',
    () => new Uint8Array(limits.MAX_TEXT_BYTES + 1),
  ],
  ['too many lines', 'file-too-large', () => '\n'.repeat(limits.MAX_LINES + 1)],
  [
    'too many paragraphs',
    'file-too-large',
    () => epubOf('<p>a</p>'.repeat(limits.MAX_PARAGRAPHS + 1)),
  ],
  [
    'too many headings',
    'file-too-large',
    () => 'Chapter 1\n\nHe came.\n\n'.repeat(limits.MAX_HEADINGS + 1),
  ],
  [
    'too many contents entries',
    'file-too-large',
    () => epubWith(times(limits.MAX_HEADINGS + 1, () => LINK)),
  ],
  [
    'too many files in the zip',
    'file-too-large',
    () =>
      makeEpub({
        files: [{ body: 'He came.' }],
        entries: Object.fromEntries(
          times(limits.MAX_ZIP_ENTRIES, (n) => [`${n}.jpg`, '']),
        ),
      }),
  ],
  [
    'a chapter that unzips to 4 GB',
    'file-too-large',
    () => declaring(4e9, 'OEBPS/c1.xhtml'),
  ],
  [
    'a package file over its limit',
    'file-too-large',
    () => declaring(limits.MAX_XML_BYTES + 1, 'OEBPS/book.opf'),
  ],
  [
    'a chapter that outgrows its declared size',
    'corrupt',
    () => declaring(100, 'OEBPS/c1.xhtml', epubOf(' '.repeat(1e6))),
  ],
  [
    'markup nested too deeply',
    'file-too-large',
    () => epubOf('<div>'.repeat(limits.MAX_MARKUP_DEPTH + 1)),
  ],
  [
    'a navigation document nested too deeply',
    'file-too-large',
    () => epubWith(nested(LINK)),
  ],
  [
    'an NCX nested too deeply',
    'file-too-large',
    () => epubWith(nested(LINK), 2),
  ],
  [
    'bookmarks nested too deeply',
    'file-too-large',
    () =>
      makePdf({
        pages: [['He came.']],
        bookmarks: nested<PdfBookmark>({ title: 'Mill', page: 1 }),
      }),
  ],
  [
    'too much text on one page',
    'file-too-large',
    () =>
      makePdf({
        pages: [
          times(limits.MAX_PAGE_PIECES + 1, (n) => ({
            text: 'a',
            y: 100 + (n % 2) * 100,
          })),
        ],
      }),
  ],
  [
    'a page that inflates past the limit',
    'file-too-large',
    () => inflatingPdf(1, limits.MAX_PDF_STREAM_BYTES, COMMENTS),
  ],
  [
    'a large page that packs as usual',
    'read',
    () => inflatingPdf(1, LARGE_PAGE, COMMENTS),
  ],
  [
    'one that packs a thousandfold',
    'file-too-large',
    () => inflatingPdf(1, LARGE_PAGE),
  ],
  [
    'the same, deflated twice',
    'file-too-large',
    () => inflatingPdf(2, LARGE_PAGE),
  ],
  [
    'too many pages',
    'file-too-large',
    () => makePdf({ pages: times(limits.MAX_PDF_PAGES + 1, () => []) }),
  ],
]
