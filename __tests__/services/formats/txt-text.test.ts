import {
  bytesOf,
  paragraphs,
  prose,
  read,
  sentence,
  textOf,
  times,
  wrapped,
} from './helpers'

describe('encodings', () => {
  const SIGNS = '“”’—'
  const legacy = (signs: string[]) => (text: string) =>
    bytesOf(
      text.replace(/[“”’—]/g, (sign) => signs[SIGNS.indexOf(sign)]),
      'latin1',
    )
  const ENCODERS = {
    'UTF-8': (text: string) => bytesOf(text),
    'UTF-8 with a BOM': (text: string) => bytesOf(`\ufeff${text}`),
    'UTF-16LE': (text: string) => bytesOf(`\ufeff${text}`, 'utf16le'),
    'UTF-16LE with no BOM': (text: string) => bytesOf(text, 'utf16le'),
    'UTF-16BE': (text: string) =>
      new Uint8Array(Buffer.from(`\ufeff${text}`, 'utf16le').swap16()),
    'Windows-1252': legacy(['\x93', '\x94', '\x92', '\x97']),
    Shift_JIS: legacy(['\x81\x67', '\x81\x68', '\x81\x66', '\x81\x5c']),
  }
  const speech = '“It’s a long way—too long,” said the miller.'

  describe.each(Object.entries(ENCODERS))('%s', (_, encode) => {
    it.each(['\n', '\r\n', '\r'])('reads lines that end in %j', async (end) => {
      const text = paragraphs(
        'Chapter 1',
        speech,
        'Chapter 2',
        'The heron\nflew away.',
      )
      expect((await read(encode(text.replace(/\n/g, end)))).chapters).toEqual([
        { title: 'Chapter 1', text: speech },
        { title: 'Chapter 2', text: 'The heron flew away.' },
      ])
    })

    it('reads a book of over a megabyte that is ASCII until its last line', async () => {
      const text = await textOf(
        encode(paragraphs(...times(300, () => prose('heron')), speech)),
      )
      expect(text.split('\n').pop()).toBe(speech)
    })
  })

  it.each([
    ['didn\x92t', 'didn’t'],
    ['caf\xe9s', 'cafés'],
  ])('reads the one %j of a long Windows-1252 file', async (raw, word) => {
    const file = paragraphs(
      ...times(300, () => prose('heron')),
      `He ${raw} go.`,
    )
    expect((await textOf(bytesOf(file, 'latin1'))).slice(-20)).toContain(word)
  })

  it('does not split a paragraph where one step of decoding ends', async () => {
    // One of the three offsets puts a step's end inside a CRLF.
    for (const indent of ['', ' ', '  '])
      expect(
        await textOf(indent + `${'a\r\n'.repeat(50)}b\r\n \r\n`.repeat(1_800)),
      ).not.toMatch(/a\n/)
  })
})

it.each([
  ['emphasis marks', 'He _never_ came, *ever*.', 'He never came, ever.'],
  [
    'soft hyphens and joiners',
    'A lan\u00adtern\u2060—a lan\u00ad\ntern.',
    'A lantern—a lantern.',
  ],
  ['ligatures', 'The ﬂame was ﬁne.', 'The flame was fine.'],
  ['loose accents', 'A cafe\u0301 stood there.', 'A café stood there.'],
  ['odd spaces', 'He\u00a0came \u200a home\u3000\tlate.', 'He came home late.'],
  [
    'mistyped apostrophes',
    'It‘s ‘small’, isn`t it?',
    'It’s ‘small’, isn’t it?',
  ],
  [
    'note and page marks',
    'He came[1] home² [Pg 12] late.[*]',
    'He came home late.',
  ],
  [
    'marks that touch two words',
    'He took bread{12}and butter.[3]Then he left the har[Pg 13]bour.',
    'He took bread and butter. Then he left the harbour.',
  ],
  [
    'page marks of any form between two words',
    'He came[Pg 12]home<13>and sat <14> by[Pg 15]Ann.',
    'He came home and sat by Ann.',
  ],
  [
    'marks inside a word',
    "The har{12}bour at Pem<13>berley was Ann[3]'s, and 1 < 2 > 0.",
    "The harbour at Pemberley was Ann's, and 1 < 2 > 0.",
  ],
  [
    'a note mark between words that would spell another',
    'He went in[3]to see it, in[Pg 4]to the mill.',
    'He went in to see it, into the mill.',
  ],
  [
    'a mark inside a name that the book spells elsewhere',
    'She left Nether[Pg 9]field. Netherfield was let.',
    'She left Netherfield. Netherfield was let.',
  ],
  [
    'a page mark in round brackets, if it touches a word',
    'He saw the(p. 12)wall (p. 3) fall.',
    'He saw the wall (p. 3) fall.',
  ],
  [
    'rarer marks',
    'He¹took†the[^1]old{xii}road[pg 3]to[4a]town※1.',
    'He took the old road to town.',
  ],
  [
    'a star between words',
    'He sat by the*wall. It was un*believ*able.',
    'He sat by the wall. It was unbelievable.',
  ],
  [
    'ruby in Aozora Bunko’s form',
    'He walked down to the ｜harbour《みなと》 at dawn.',
    'He walked down to the harbour at dawn.',
  ],
  [
    'the hyphens of lines that were joined',
    'The har- bour was well- known- no more.',
    'The harbour was well- known- no more.',
  ],
  [
    'such a hyphen between two words, if the book has others',
    'The har- bour had a sauce- pan.',
    'The harbour had a saucepan.',
  ],
  [
    'nothing at a hyphen typed for a dash',
    'Just go- on and- well.',
    'Just go- on and- well.',
  ],
  [
    'page marks that touch a word',
    'He took bread and\n{12}butter, and the [13]kettle.',
    'He took bread and butter, and the kettle.',
  ],
  [
    'a compound at the end of a line',
    'It was a moss-\ngrown wall.',
    'It was a moss-grown wall.',
  ],
  ['scene breaks', 'He left.\n\n* * *\n\nShe came.', 'He left.\nShe came.'],
  [
    'captions',
    'He left.\n\n[Illustration: The miller\n\nleaves [p. 3].]\n\nShe came.',
    'He left.\nShe came.',
  ],
  [
    'a caption that never closes',
    'He left.\n\n[Illustration: The miller\n\nShe came.',
    'He left.\nShe came.',
  ],
])('cleans up %s', async (_, raw, clean) => {
  expect(await textOf(raw)).toBe(clean)
})

it.each([
  'He said adieu.\n\n[Footnote 1: Goodbye.]',
  'He said adieu.[1]\n\n[1] Goodbye.',
  'He said adieu. *\n\n  * Goodbye.',
])('leaves out the note in %j', async (text) => {
  expect(await read(text)).toMatchObject({
    chapters: [{ text: 'He said adieu.' }],
    leftOut: [{ title: '注', words: 1 }],
  })
})

it('loses only the note or caption in a file with one paragraph a line', async () => {
  const story = [prose('miller', 3), prose('heron', 3)]
  expect(
    await textOf(
      ['[1] A note.', story[0], '[Illustration: The mill.', story[1]].join(
        '\n',
      ),
    ),
  ).toBe(story.join('\n'))
})

it('takes a line between two rules for a title', async () => {
  const titles = ['The Mill', 'A Letter from Town', 'Home']
  const { chapters } = await read(
    paragraphs(
      ...titles.flatMap((title) => [`-----\n${title}\n-----`, prose('miller')]),
    ),
  )
  expect(chapters.map(({ title }) => title)).toEqual(titles)
})

it('joins the lines of a double-spaced file', async () => {
  expect(await textOf(paragraphs(...wrapped(sentence('miller'))))).toBe(
    sentence('miller'),
  )
})

it.each([
  [
    'beside',
    (chapter: number, page: number) =>
      `\n\fCHAPTER ${chapter}. THE MILL     ${page}\n\n`,
  ],
  [
    'apart from',
    (_: number, page: number) => `\n\n${page}\n\n\fA Tale of the River\n\n`,
  ],
])('removes running heads with a page number %s them', async (_, pageBreak) => {
  const [before, after] = [
    'The miller went down to the old har',
    'bour at dawn.',
  ]
  const chapter = (number: number) =>
    paragraphs(
      `Chapter ${number}`,
      ...times(
        3,
        (page) => `${before}-${pageBreak(number, number * 3 + page)}${after}`,
      ),
    )
  expect((await read(paragraphs(...times(2, chapter)))).chapters).toEqual(
    times(2, (number) => ({
      title: `Chapter ${number}`,
      text: times(3, () => before + after).join('\n'),
    })),
  )
})

describe('text saved from a printed web page', () => {
  const story = [...'abcdefghijkl']
    .map((letter, i) => sentence(letter.repeat(i + 2)))
    .join(' ')
  const lines = wrapped(story)
  const pages = times(4, (page) =>
    lines.slice((page - 1) * 5, page * 5).join('\n'),
  )

  it.each([
    [
      'form feeds',
      (page: number, text: string) =>
        `3/4/24, 9:15 PM\n\nWhy ferries matter | News\n\n${text}\nhttps://example.com/a.html\n\n${page}/4\n\n\f`,
    ],
    [
      'page counts alone',
      (page: number, text: string) =>
        `3/4/24, 9:15 PM   The Mill\n${text}\nfile:///C:/mill.html   ${page}/4\n\n`,
    ],
    [
      'no blank line between pages',
      (page: number, text: string) =>
        `2024/05/03 21:14 The Mill\n${text}\nhttps://example.com/a ${page}/4\n`,
    ],
    [
      'the page count in the header',
      (page: number, text: string) =>
        `The Mill   Page ${page} of 4\n\n${text}\n\nfile:///C:/mill.htm  2024/05/03\n`,
    ],
    [
      'the page count first in the footer',
      (page: number, text: string) =>
        `The Mill   https://example.com/a\n\n${text}\n\n${page} of 4    5/3/24, 9:14 PM\n`,
    ],
    [
      'a Japanese browser’s page count',
      (page: number, text: string) =>
        `The Mill   ${page}/4 ページ\n\n${text}\n\nhttp://example.com/a  2024/05/03\n`,
    ],
    [
      'a line that names each page',
      (page: number, text: string) => `--- Page ${page} ---\n${text}\n`,
    ],
    [
      'a publisher’s footer',
      (page: number, text: string) => `${text}\n© Mill Press   ${page}\n\f`,
    ],
  ])('loses its headers and footers, given %s', async (_, print) => {
    expect(
      await textOf(pages.map((text, i) => print(i + 1, text)).join('')),
    ).toBe(story)
  })

  it('loses heads that alternate from page to page', async () => {
    const file = [...pages, ...pages]
      .map((text, i) => `${i + 1}\n\n${i % 2 ? 'Rain' : 'The Mill'}\n\n${text}`)
      .join('\n\n\f')
    expect(await textOf(file)).not.toMatch(/Rain|Mill/)
  })

  it('keeps the headings and closing lines of chapters that form feeds divide', async () => {
    const book = await read(
      times(3, (n) =>
        paragraphs(`Chapter ${n}`, prose('miller', 2), 'So it was.'),
      ).join('\n\f'),
    )
    expect(book.chapters.map(({ text }) => text.slice(-10))).toEqual(
      times(3, () => 'So it was.'),
    )
  })
})
