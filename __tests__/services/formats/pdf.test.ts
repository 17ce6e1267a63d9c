import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { makePdf, PDF_LAYOUT, type PdfLine } from '@/__tests__/support/make-pdf'

import {
  failureOf,
  prose,
  read,
  textOf,
  textsOf,
  times,
  titlesOf,
  wrapped,
} from './helpers'

// The first PDF waits for Babel to compile pdf.js when Jest's cache is empty.
jest.setTimeout(120_000)

const { left, top, leading } = PDF_LAYOUT
const SUBJECTS = ['miller', 'heron', 'otter', 'ferryman', 'swan', 'pedlar']
const story = SUBJECTS.map((subject) => prose(subject, 6))
const textOfPages = (...pages: (string | PdfLine)[][]) =>
  textOf(makePdf({ pages }))

describe('chapters', () => {
  const chapters = times(3, (n) => ({ title: `Chapter ${n}`, text: story[n] }))
  const pages = chapters.map(({ title, text }) => [
    title,
    '',
    ...wrapped(text),
    '',
  ])
  const bookmarks = times(3, (page) => ({ title: `Chapter ${page}`, page }))

  it('come from bookmarks', async () => {
    expect(
      await read(
        makePdf({ title: 'The Mill', author: 'Ann Pell', pages, bookmarks }),
      ),
    ).toMatchObject({
      format: 'pdf',
      title: 'The Mill',
      author: 'Ann Pell',
      chapters,
      division: 'chapters',
      leftOut: [],
    })
  })

  it.each(['its heading', 'the top of the page'])(
    'may start mid-page, with a bookmark that leads to %s',
    async (target) => {
      const lines = pages.flat()
      const onOnePage = chapters.map(({ title }) => ({
        title,
        page: 1,
        y:
          target === 'its heading'
            ? top - leading * (lines.indexOf(title) - 1)
            : undefined,
      }))
      expect(
        (await read(makePdf({ pages: [lines], bookmarks: onOnePage })))
          .chapters,
      ).toEqual(chapters)
    },
  )

  it.each(
    Object.entries({
      'under the book’s title': [
        { title: 'The Mill', page: 1, children: bookmarks },
      ],
      'out of order': [...bookmarks].reverse(),
      'mixed with blank and dangling ones': [
        ...bookmarks,
        { title: ' ', page: 2 },
        { title: 'Chapter 4', page: 99 },
      ],
    }),
  )('survive bookmarks that are %s', async (_, odd) => {
    expect((await read(makePdf({ pages, bookmarks: odd }))).chapters).toEqual(
      chapters,
    )
  })

  it('take one label from a bookmark for the number and one for the title', async () => {
    const headings = [
      ['Chapter I', 'The Mill'],
      ['Chapter II', 'The Ford'],
    ]
    const book = await read(
      makePdf({
        pages: headings.map((lines, i) => [...lines, '', ...wrapped(story[i])]),
        bookmarks: headings.flatMap((lines, i) =>
          lines.map((title) => ({ title, page: i + 1 })),
        ),
      }),
    )
    expect(book.chapters).toEqual(
      headings.map((lines, i) => ({ title: lines.join(' '), text: story[i] })),
    )
  })

  it('may start in a page’s second column', async () => {
    const column = (x: number, ...texts: string[]) =>
      texts.map((text, row) => ({ text, x, y: top - leading * row }))
    const book = await read(
      makePdf({
        pages: [
          [
            ...column(
              left,
              'Chapter 1',
              'The miller went down',
              'to the river and did',
            ),
            ...column(
              320,
              'not come home.',
              'Chapter 2',
              'The heron flew away.',
            ),
          ],
        ],
        bookmarks: [
          bookmarks[0],
          { title: 'Chapter 2', page: 1, x: 320, y: top - leading },
        ],
      }),
    )
    expect(textsOf(book)).toEqual([
      'The miller went down to the river and did not come home.',
      'The heron flew away.',
    ])
  })

  it('start after the front matter', async () => {
    const book = await read(
      makePdf({
        pages: [['Introduction', '', ...wrapped(story[0])], ...pages],
        bookmarks: [
          { title: 'Introduction', page: 1 },
          ...bookmarks.map(({ title, page }) => ({ title, page: page + 1 })),
        ],
      }),
    )
    expect(book).toMatchObject({
      chapters,
      leftOut: [{ title: 'Introduction' }],
    })
  })

  it('give way to parts, labelled with their pages, without bookmarks', async () => {
    const texts = times(20, (page) => prose(SUBJECTS[page % 6], 25))
    const book = await read(
      makePdf({
        title: 'Microsoft Word - mill.doc',
        pages: texts.map((text) =>
          wrapped(text).map((line, i) => ({
            text: line,
            x: i === 0 ? left + 20 : left,
          })),
        ),
      }),
      'The Mill.pdf',
    )
    expect(book).toMatchObject({ title: 'The Mill', division: 'parts' })
    expect(titlesOf(book)).toEqual(['パート1（p.1–10）', 'パート2（p.11–20）'])
    expect(textsOf(book).join('\n')).toBe(texts.join('\n'))
  })
})

describe('page furniture', () => {
  const texts = story.map((text, i) => `${text} So said the ${SUBJECTS[i]}.`)
  const header = (text: string) => ({ text, y: top + 40 })
  const footer = (text: string) => ({ text, y: 40 })

  it.each(
    Object.entries<(page: number) => PdfLine[]>({
      'a header and a page number': (page) => [
        header('THE MILL'),
        footer(`${page}`),
      ],
      'headers that alternate': (page) => [
        header(page % 2 ? `The Mill ${page}` : `${page} Ann Pell`),
      ],
      'a page count': (page) => [footer(`Page ${page} of 6`)],
      'a browser’s header, close above the text': (page) => [
        { text: '1/7/25, 9:30 AM The Mill', y: top + leading, size: 8 },
        { ...footer(`https://example.com/mill ${page}/6`), size: 8 },
      ],
      'a stamp on some pages': (page) =>
        page % 2
          ? [{ ...footer('Download the free trial version.'), size: 7 }]
          : [],
    }),
  )('goes: %s', async (_, furniture) => {
    const text = await textOfPages(
      ...texts.map((text, i) => [...wrapped(text), ...furniture(i + 1)]),
    )
    expect(text.replace(/\n/g, ' ')).toBe(texts.join(' '))
  })

  it.each([
    [
      'raised',
      [
        { text: 'He came home.', y: top },
        { text: '1', x: left + 78, y: top + 4, size: 6 },
      ],
    ],
    ['on the line', ['He came home.1']],
  ])('includes a footnote whose mark is %s, and lists it', async (_, lines) => {
    const note = { text: '1 The heron dies.', y: 80, size: 8 }
    const book = await read(
      makePdf({ pages: [wrapped(story[0]), [...lines, note]] }),
    )
    expect(textsOf(book).join()).not.toContain('heron')
    expect(book.leftOut).toMatchObject([{ title: '注', words: 4 }])
  })

  it('is not small type that no mark refers to', async () => {
    const list = { text: '1 kettle, and a heron.', y: 80, size: 8 }
    expect(await textOfPages([...wrapped(story[0]), list])).toContain('heron')
  })

  it('is not small type that only an abbreviation’s number matches', async () => {
    const list = { text: '2 eggs, and a heron.', y: 80, size: 8 }
    expect(
      await textOfPages([...wrapped(story[0]), 'He lived at no.2 then.', list]),
    ).toContain('heron')
  })

  it('does not hide the line that opens a licence in small type', async () => {
    const licence = [
      '*** END OF THE PROJECT GUTENBERG EBOOK THE MILL ***',
      '',
      ...wrapped(prose('licence', 2)),
    ].map((text) => ({ text, size: 8 }))
    expect(
      await textOfPages(
        [...wrapped(story[0]), '', ...licence],
        licence.slice(2),
      ),
    ).toBe(story[0])
  })

  it('is not a line of the story that happens to recur', async () => {
    const text = await textOfPages(
      ...texts.map((text, i) => [
        ...(i % 2 ? ['“No,” he said.', ''] : []),
        ...wrapped(text),
      ]),
    )
    expect(text.match(/he said/g)).toHaveLength(3)
  })
})

describe('lines', () => {
  const LEAD = 'Long before the sun was up the miller had gone down to see the'

  it.each([
    ['har-', 'bour', 'harbour'],
    ['moss-', 'grown wall', 'moss-grown wall'],
    ['well-', 'known bird', 'well-known bird'],
    ['Anglo-', 'Saxon', 'Anglo-Saxon'],
    ['sister-in-', 'law', 'sister-in-law'],
    ['boat—', 'his own', 'boat—his own'],
    ['boat', '—his own', 'boat—his own'],
  ])('joins "%s" and "%s"', async (end, start, joined) => {
    expect(await textOfPages([`${LEAD} ${end}`, `${start}.`])).toBe(
      `${LEAD} ${joined}.`,
    )
  })

  it('spells a broken word as the book does elsewhere', async () => {
    expect(
      await textOfPages([`${LEAD} wind-`, 'mill, his own wind-mill.']),
    ).toContain('the wind-mill,')
  })

  it.each([
    ['har-', 'bour.', 'harbour.'],
    ['old', 'Squire.', 'old Squire.'],
    ['Rev. Mr.', 'Pell.', 'Rev. Mr. Pell.'],
  ])('carries "%s" over a page break to "%s"', async (end, start, joined) => {
    expect(
      await textOfPages(
        [`${LEAD} ${end}`, { text: '1', y: 40 }],
        [start, { text: '2', y: 40 }],
      ),
    ).toBe(`${LEAD} ${joined}`)
  })

  it.each([
    ['M', 'orning came', 'Morning came'],
    ['A', 'nother day came', 'Another day came'],
    ['A', 'week went by', 'A week went by'],
  ])('joins the drop cap "%s" to "%s"', async (initial, rest, joined) => {
    const ending = 'and the miller had still not come home'
    expect(
      await textOfPages([
        { text: initial, size: 30, y: top - leading },
        { text: `${rest} ${ending}`, x: left + 20 },
        { text: 'from the river.', x: left + 20 },
      ]),
    ).toBe(`${joined} ${ending} from the river.`)
  })

  it.each([
    ['THE LANTERN SWUNG', 'THE LANTERN SWUNG'],
    ['never,', 'never,'],
    ['Zorbik', 'Zorbik'],
    ['I am a very old man', 'I am a very old man'],
  ])('closes up the letter-spaced "%s"', async (text, closed) => {
    expect(
      await textOfPages([LEAD, { text, spacing: 1.5 }, 'over the door.']),
    ).toBe(`${LEAD} ${closed} over the door.`)
  })

  it('leaves letters that the author set apart', async () => {
    expect(await textOfPages([`${LEAD} x y z of it.`])).toContain('x y z')
  })

  it('reads a word once that is printed twice for bold', async () => {
    expect(
      await textOfPages([
        { text: 'It said danger', y: top },
        { text: 'danger in red.', x: left + 48.2, y: top },
      ]),
    ).toBe('It said danger in red.')
  })

  it('reads once what is printed again later, as a line or a word', async () => {
    expect(
      await textOfPages([
        { text: 'It said danger in red, and that', y: top },
        { text: 'that was all.', y: top - 12 },
        { text: 'danger', x: left + 48.3, y: top },
        { text: 'that was all.', x: left + 0.4, y: top - 12.4 },
      ]),
    ).toBe('It said danger in red, and that that was all.')
  })

  it.each([1.5, 3])(
    'keeps a name apart from the words beside it, at a spacing of %d',
    async (spacing) => {
      expect(
        await textOfPages([
          LEAD,
          { text: 'Zorvath came to the har-', spacing },
          'bour.',
        ]),
      ).toBe(`${LEAD} Zorvath came to the harbour.`)
    },
  )

  it('leaves out the numbers of lines', async () => {
    const lines = wrapped(prose('miller', 3))
    expect(
      await textOfPages(
        lines.flatMap((text, i) => [
          { text: `${5 * (i + 1)}`, x: left - 30, y: top - 12 * i, size: 7 },
          { text, y: top - 12 * i },
        ]),
      ),
    ).toBe(prose('miller', 3))
  })

  it('starts a paragraph at an indent or a gap', async () => {
    const lines = ['mill.', 'ford.', 'weir.', 'boat.'].map(
      (end) => `${LEAD} ${end}`,
    )
    expect(
      await textOfPages([
        LEAD,
        `river. ${lines[0]}`,
        { text: lines[1], x: left + 20 },
        lines[2],
        '',
        lines[3],
      ]),
    ).toBe(`${LEAD} river. ${lines[0]}\n${lines[1]} ${lines[2]}\n${lines[3]}`)
  })
})

it('reads a file whose password only restricts copying', async () => {
  const file = readFileSync(join(__dirname, 'fixtures/owner-locked.pdf'))
  expect(await textOf(new Uint8Array(file))).toContain('heron')
})

it('reads English set in a Japanese font that is not embedded', async () => {
  expect(
    await textOf(makePdf({ pages: [['He came home.']], mincho: true })),
  ).toBe('He came home.')
})

it.each([
  [1, undefined],
  [4, { count: 4, of: 10 }],
])('says so only when many pages have no text: %d', async (blank, said) => {
  const pages = [...story.map(wrapped), ...times(blank, () => [])]
  expect((await read(makePdf({ pages }))).pagesWithoutText).toEqual(said)
})

describe('refusals', () => {
  const pages = story.map(wrapped)

  it.each([
    ['a scan', 'no-text', { pages: times(6, () => []) }],
    [
      'a scan with a stamp on each page',
      'no-text',
      { pages: times(6, () => [{ text: 'Scanned with a phone', y: 20 }]) },
    ],
    [
      'a scan with text on its first page only',
      'no-text',
      { pages: [pages[0], ...times(20, () => [])] },
    ],
    [
      'a file that needs a password',
      'password',
      { pages, lock: 'password' as const },
    ],
    ['a file locked by a shop', 'drm', { pages, lock: 'drm' as const }],
  ])('%s is %s', async (_, failure, options) => {
    expect(await failureOf(makePdf(options))).toBe(failure)
  })
})
