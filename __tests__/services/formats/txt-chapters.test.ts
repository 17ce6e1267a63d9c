import {
  leftOutOf,
  paragraphs,
  prose,
  read,
  sentence,
  textsOf,
  times,
  titlesOf,
  wrapped,
} from './helpers'

const SUBJECTS = ['miller', 'heron', 'otter', 'ferryman', 'swan', 'pedlar']

describe.each([
  ['one-sentence', 1],
  ['long', 40],
])('with %s chapters', (_, length) => {
  const bodies = SUBJECTS.map((subject) => prose(subject, length))
  const bookOf = (headings: string[]) =>
    paragraphs(
      ...headings.flatMap((heading, i) => [
        heading,
        wrapped(bodies[i]).join('\n'),
      ]),
    )

  async function expectChapters(file: string, titles: string[]) {
    const book = await read(file)
    expect(titlesOf(book)).toEqual(titles)
    expect(textsOf(book)).toEqual(bodies.slice(0, titles.length))
    expect(book.division).toBe('chapters')
    return book
  }

  describe.each([
    ['Chapter 1', 'Chapter 2', 'Chapter 3'],
    ['CHAPTER I.', 'CHAPTER II.', 'CHAPTER THE LAST'],
    ['chapter 1', 'chapter 2', 'chapter 3'],
    ['Chapter1', 'Chapter2', 'Chapter3'],
    ['Chapter Nineteen', 'Chapter Twenty', 'Chapter Twenty-One'],
    ['CHAPTER THE FIRST', 'CHAPTER THE SECOND', 'CHAPTER THE THIRD'],
    ['The First Chapter', 'The Second Chapter', 'The Third Chapter'],
    ['Chapter 1: The old mill', 'Chapter 2 - Who is there?', 'Chapter 3 Home'],
    ['CHAP. I.', 'CHAP. II.', 'CHAP. III.'],
    ['STAVE ONE', 'STAVE TWO', 'STAVE THREE'],
    ['Part 1', 'Part 2', 'Part 3'],
    ['Letter 1', 'Letter 2', 'Chapter 1', 'Chapter 2'],
    ['ADVENTURE I. THE MILL', 'ADVENTURE II. THE FORD', 'III. THE SEA'],
    ['I', 'II', 'III'],
    ['I.', 'II.', 'III.'],
    ['1', '2', '3'],
    ['- 1 -', '- 2 -', '- 3 -'],
    ['ONE', 'TWO', 'THREE'],
    ['1. The Mill', '2. The Ford', '3. The Sea'],
    ['1 The old mill', '2 How it Ended', '3 Who is there?'],

    ['第1章', '第2章', '第3章'],
    ['Prologue', 'Chapter 1', 'Chapter 2', 'Epilogue'],
    ['I.', 'II.', 'VIII.', 'IV.', 'V.'],
  ])('headed "%s", "%s", "%s"', (...headings) => {
    it('finds them between blank lines', () =>
      expectChapters(bookOf(headings), headings))

    it('finds them in a file with one paragraph a line', () =>
      expectChapters(
        headings.flatMap((heading, i) => [heading, bodies[i]]).join('\n'),
        headings,
      ))
  })

  it.each([
    ['indented', '\t   Chapter N'],
    ['underlined', 'Chapter N\n========='],
    ['in Markdown', '## Chapter N'],
    ['in bold', '**Chapter N**'],
    ['in full-width letters', 'Ｃｈａｐｔｅｒ\u3000N'],
  ])('finds headings that are %s', (_, pattern) =>
    expectChapters(
      bookOf(['1', '2'].map((number) => pattern.replace('N', number))),
      ['Chapter 1', 'Chapter 2'],
    ),
  )

  it('takes "I" before a title for a number when "II" follows', () => {
    const headings = ['I THE MILL', 'II THE FORD', 'III THE SEA']
    return expectChapters(bookOf(headings), headings)
  })

  it('takes the title from the line under the number', () =>
    expectChapters(
      bookOf(['CHAPTER I\nThe old mill', 'CHAPTER II\n\nThe Ford']),
      ['CHAPTER I The old mill', 'CHAPTER II The Ford'],
    ))

  const restarting = [
    'BOOK ONE\n\nChapter 1',
    'Chapter 2',
    'BOOK TWO\n\nChapter 1',
    'Chapter 2',
  ]
  const restartingTitles = [
    'BOOK ONE / Chapter 1',
    'BOOK ONE / Chapter 2',
    'BOOK TWO / Chapter 1',
    'BOOK TWO / Chapter 2',
  ]

  it('adds the parent heading where numbering restarts', () =>
    expectChapters(
      bookOf(['PROLOGUE\n\nTHE WELL', ...restarting, 'EPILOGUE\n\nTHE SEA']),
      ['PROLOGUE THE WELL', ...restartingTitles, 'EPILOGUE THE SEA'],
    ))

  it('adds no parent heading where numbering runs on', () =>
    expectChapters(bookOf(['PART ONE\n\nChapter 1', 'PART TWO\n\nChapter 2']), [
      'Chapter 1',
      'Chapter 2',
    ]))

  const titled = [
    'Chapter 1 The Mill',
    'Chapter 2 The Ford',
    'Chapter 3 The Sea',
  ]

  it.each([
    ['under a heading', `Contents\n\n${titled.join('\n')}`],
    ['with no heading', titled.join('\n')],
    ['with blank lines', paragraphs('CONTENTS', ...titled)],
    [
      'with page numbers',
      titled.map((title, i) => `${title} . . . . ${i + 1}0`).join('\n'),
    ],
  ])('leaves out a contents list %s', async (_, list) => {
    const book = await expectChapters(paragraphs(list, bookOf(titled)), titled)
    expect(book.layout.verdicts[0].isStory).toBe(false)
  })

  it('leaves out a contents list that ends with "Chapter the Last"', () => {
    const headings = [...titled, 'Chapter the Last']
    return expectChapters(
      paragraphs('Contents', ...headings, bookOf(headings)),
      headings,
    )
  })

  it('leaves out a contents list at the end', () =>
    expectChapters(
      paragraphs(bookOf(titled), 'Contents', titled.join('\n')),
      titled,
    ))

  it('tells a listed prologue and epilogue from the real ones', () => {
    const headings = ['Prologue', ...titled, 'Epilogue']
    return expectChapters(
      paragraphs('Contents', headings.join('\n'), bookOf(headings)),
      headings,
    )
  })

  it('leaves out a contents list whose numbering restarts', () =>
    expectChapters(
      paragraphs('Contents', ...restarting, bookOf(restarting)),
      restartingTitles,
    ))

  it('leaves out front and back matter, and lists it', async () => {
    const essay = prose('murderer', length)
    const book = await expectChapters(
      paragraphs(
        'THE MILL',
        'by Ann Pell',
        'Introduction',
        essay,
        'PREFACE TO THE SECOND EDITION',
        essay,
        bookOf(titled),
        'THE END',
        'Endnotes',
        essay,
        'About the Author',
        essay,
      ),
      titled,
    )
    expect(leftOutOf(book)).toEqual([
      '扉・前付け',
      'Introduction',
      'PREFACE TO THE SECOND EDITION',
      'Endnotes',
      'About the Author',
    ])
  })

  it.each([
    [
      '*** START OF THE PROJECT GUTENBERG EBOOK THE MILL ***',
      '*** END OF THE PROJECT GUTENBERG EBOOK THE MILL ***',
    ],
    [
      '*END*THE SMALL PRINT! FOR PUBLIC DOMAIN ETEXTS*END*',
      'The end of Project Gutenberg Etext of The Mill',
    ],
  ])('leaves out the wrapper that closes with "%s"', async (start, end) => {
    const book = await expectChapters(
      paragraphs(
        'The Project Gutenberg eBook of The Mill, by Ann Pell',
        'Title: The Mill\n       A Tale of the River',
        start,
        'Produced by Tom Roe',
        bookOf(titled),
        end,
        'Section 1. General Terms of Use',
        prose('licence'),
      ),
      titled,
    )
    expect(book).toMatchObject({
      title: 'The Mill',
      author: 'Ann Pell',
      leftOut: [{ title: 'Project Gutenberg の案内・ライセンス' }],
    })
  })
})

const [miller, heron, otter] = SUBJECTS.map((subject) => prose(subject))

it('finds the wrapper of a file that has lost its blank lines', async () => {
  const book = await read(
    [
      'Title: The Mill',
      'Author: Ann Pell',
      'Language: English',
      '*** START OF THE PROJECT GUTENBERG EBOOK THE MILL ***',
      'Chapter 1',
      ...wrapped(miller),
      'Chapter 2',
      ...wrapped(heron),
      '*** END OF THE PROJECT GUTENBERG EBOOK THE MILL ***',
      ...wrapped(prose('licence')),
    ].join('\n'),
  )
  expect(textsOf(book)).toEqual([miller, heron])
  expect(book).toMatchObject({ title: 'The Mill', author: 'Ann Pell' })
})

it.each([
  'He said that he had read as far as\nChapter 3\nand could go no further.',
  'It was in the manual. He had read\nChapter 3. Then he had slept.',
  'Chapter 3 of the manual was missing.',
  'Nobody was more surprised than\nI.',
  'Part two, she said, was dull.',
])('keeps %j as prose', async (text) => {
  const book = await read(
    paragraphs('Chapter 1', miller, 'Chapter 2', heron, text, otter),
  )
  expect(textsOf(book)).toEqual([
    miller,
    [heron, text.replace(/\n/g, ' '), otter].join('\n'),
  ])
})

it('finds a heading under a byline in a file with no blank lines', async () => {
  const book = await read(
    [
      'The Mill',
      'by Ann Pell',
      'Chapter 1',
      'A Dance and other Matters',
      miller,
      'Chapter 2',
      'The Ford',
      heron,
    ].join('\n'),
  )
  expect(book.chapters[0]).toEqual({
    title: 'Chapter 1 A Dance and other Matters',
    text: miller,
  })
})

it('finds a heading that has lost the blank line above it', async () => {
  const ending = 'The miller was out by the river before the sun had risen.'
  const book = await read(
    paragraphs('Chapter 1', `_${ending}_\nChapter 2`, heron),
  )
  expect(textsOf(book)).toEqual([ending, heron])
})

it('takes titles that are all in quotation marks', async () => {
  const book = await read(
    paragraphs(
      'Chapter 1',
      '“A Long Way”',
      miller,
      'Chapter 2',
      '“Home”',
      heron,
    ),
  )
  expect(titlesOf(book)).toEqual(['Chapter 1 “A Long Way”', 'Chapter 2 “Home”'])
})

it('leaves out a preface that stands inside the first volume', async () => {
  const story = prose('miller', 100)
  const book = await read(
    paragraphs(
      'Volume I',
      'Preface',
      prose('murderer', 70),
      'Chapter 1',
      story,
      'Volume II',
      'Chapter 2',
      story,
    ),
  )
  expect(textsOf(book)).toEqual([story, story])
})

it('does not take a short first chapter for a contents list', async () => {
  const texts = [prose('swan', 3), miller, heron, otter]
  const headings = ['BOOK ONE\n\nI', 'II', 'BOOK TWO\n\nI', 'II']
  expect(
    textsOf(
      await read(
        paragraphs(...texts.flatMap((text, i) => [headings[i], text])),
      ),
    ),
  ).toEqual(texts)
})

it('does not take a shout for a chapter’s title', async () => {
  const book = await read(
    paragraphs('Chapter 1', '“ANN!”', miller, 'Chapter 2', heron),
  )
  expect(book.chapters[0]).toEqual({
    title: 'Chapter 1',
    text: `“ANN!”\n${miller}`,
  })
})

it('keeps numbered sections and lists inside their chapter', async () => {
  const list = ['1. Buy flour.', '2. Mend the wheel.']
  const book = await read(
    paragraphs(
      'Chapter 1',
      'I',
      miller,
      'II',
      heron,
      'Chapter 2',
      otter,
      ...list,
    ),
  )
  expect(textsOf(book)).toEqual([
    `${miller}\n${heron}`,
    [otter, ...list].join('\n'),
  ])
})

it('keeps a short opening section that follows the contents list', async () => {
  const opening = prose('swan', 3)
  const book = await read(
    paragraphs(
      'Contents',
      'PROLOGUE',
      'CHAPTER I\nCHAPTER II',
      'PROLOGUE',
      'I',
      opening,
      'II',
      miller,
      'CHAPTER I',
      heron,
      'CHAPTER II',
      otter,
    ),
  )
  expect(book.chapters[0]).toEqual({
    title: 'PROLOGUE',
    text: `${opening}\n${miller}`,
  })
})

it('keeps long prose before the first heading', async () => {
  const book = await read(
    paragraphs('THE MILL', 'by Ann Pell', miller, 'I', heron, 'II', otter),
  )
  expect(book.chapters[0]).toEqual({ title: '冒頭', text: miller })
})

it('finds unnumbered stories through their contents list', async () => {
  const book = await read(
    paragraphs(
      'Contents',
      'The Mill\nThe Ford\nThe Sea',
      'THE MILL',
      miller,
      'THE FORD',
      heron,
      'THE SEA',
      otter,
    ),
  )
  expect(titlesOf(book)).toEqual(['THE MILL', 'THE FORD', 'THE SEA'])
})

it('leaves out the numbered sections of an introduction', async () => {
  const essay = prose('murderer', 10)
  const book = await read(
    paragraphs(
      'INTRODUCTION',
      'I',
      essay,
      'II',
      essay,
      'I',
      miller,
      'II',
      heron,
      'III',
      otter,
    ),
  )
  expect(textsOf(book)).toEqual([miller, heron, otter])
})

it('starts an unheaded story after the copyright notices', async () => {
  const notice = `${prose('publisher', 3)} All rights reserved.`
  const book = await read(
    paragraphs('Copyright', notice, notice, miller, heron),
  )
  expect(textsOf(book)).toEqual([`${miller}\n${heron}`])
})

describe('without headings', () => {
  it('cuts parts of about 5,000 words at paragraphs, labelled as parts', async () => {
    const paragraph = prose('miller', 5)
    const book = await read(paragraphs(...times(150, () => paragraph)))
    expect(book.division).toBe('parts')
    expect(titlesOf(book)).toEqual([
      'パート1（0–33%）',
      'パート2（33–67%）',
      'パート3（67–100%）',
    ])
    expect(textsOf(book)).toEqual(
      times(3, () => times(50, () => paragraph).join('\n')),
    )
  })

  it('cuts a book that is all on one line between sentences', async () => {
    const whole = prose('miller', 750)
    const texts = textsOf(await read(whole))
    expect(texts).toEqual(times(3, () => expect.stringMatching(/dark\.$/)))
    expect(texts.join(' ').replace(/\n/g, ' ')).toBe(whole)
  })

  it('makes one part of a short text, under the name of its file', async () => {
    expect(await read(sentence('miller'), 'The Mill.TXT')).toMatchObject({
      format: 'txt',
      title: 'The Mill',
      division: 'parts',
      leftOut: [],
      chapters: [{ title: 'パート1（0–100%）', text: sentence('miller') }],
    })
  })
})
