import { makeEpub } from '../../__tests__/support/make-epub'
import { makePdf } from '../../__tests__/support/make-pdf'
import { SAMPLE } from './app'

export const CHAPTERS = `${SAMPLE.bytes}`
  .split(/Chapter \d/)
  .slice(1)
  .map((text, index) => ({ title: `Chapter ${index + 1}`, text: text.trim() }))

export const SAMPLE_EPUB = {
  name: 'lantern.epub',
  bytes: makeEpub({
    title: 'The Lantern Keeper',
    author: 'Sample Story',
    files: [
      { title: 'Preface', text: 'In the end her uncle is nearly blind.' },
      ...CHAPTERS,
    ].map(({ title, text }) => ({
      title,
      body: `<h1>${title}</h1>${text.replace(/.+/g, '<p>$&</p>')}`,
    })),
  }),
}

export const SAMPLE_PDF = {
  name: 'lantern.pdf',
  bytes: makePdf({
    pages: CHAPTERS.map(({ title, text }) => [
      title,
      ...text.match(/\S.{0,71}(?=\s|$)/g),
    ]),
    bookmarks: CHAPTERS.map(({ title }, index) => ({ title, page: index + 1 })),
  }),
}

export const SCAN = { name: 'scan.pdf', bytes: makePdf({ pages: [[], []] }) }

/** Takes seconds to import. */
export const LONG_BOOK = {
  name: 'long.txt',
  bytes: Array.from(
    { length: 300 },
    (_, i) => `Chapter ${i + 1}\n\n${`${CHAPTERS[i % 3].text}\n\n`.repeat(20)}`,
  ).join(''),
}

const FILLER = 'It was late, and they all went home to bed. '.repeat(6)

/** A chapter whose only hard words are in `sentences`. */
export const chapterOf = (heading, sentences) =>
  `${heading}\n\n${FILLER}${sentences.join(' ')}\n\n`
