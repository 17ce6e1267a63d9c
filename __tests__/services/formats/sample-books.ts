import { makeEpub } from '@/__tests__/support/make-epub'
import { makePdf } from '@/__tests__/support/make-pdf'

import { bytesOf, paragraphs, prose, times, wrapped } from './helpers'

/** One book in each format, as `[file name, bytes]`. */
export function sampleBooks(chapterCount: number): [string, Uint8Array][] {
  const titles = times(chapterCount, (number) => `Chapter ${number}`)
  const text = prose('miller', 4)
  return [
    [
      'book.txt',
      bytesOf(paragraphs(...titles.flatMap((title) => [title, text]))),
    ],
    [
      'book.epub',
      makeEpub({
        files: titles.map((title) => ({
          title,
          body: `<h1>${title}</h1><p>${text}</p>`,
        })),
      }),
    ],
    [
      'book.pdf',
      makePdf({
        pages: titles.map((title) => [title, '', ...wrapped(text)]),
        bookmarks: titles.map((title, i) => ({ title, page: i + 1 })),
      }),
    ],
  ]
}
