import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { strFromU8, unzipSync, zipSync } from 'fflate'

import { type EpubFile, makeEpub } from '@/__tests__/support/make-epub'

import {
  bytesOf,
  failureOf,
  prose,
  read,
  textOf,
  textsOf,
  times,
  titlesOf,
  wrapped,
} from './helpers'

const link = (title: string, href: string) => ({ title, href })
const section = (title: string, text: string, id = '') =>
  `<h2 id="${id}">${title}</h2><p>${text}</p>`
const page = (title: string, text: string): EpubFile => ({
  title,
  body: section(title, text),
})

describe.each([
  ['one-sentence', 1],
  ['long', 40],
])('with %s chapters', (_, length) => {
  const story = ['miller', 'heron', 'otter'].map((subject) =>
    prose(subject, length),
  )
  const [miller, heron, otter] = story
  const essay = prose('murderer', length)
  const chapters = story.map((text, i) => ({ title: `Chapter ${i + 1}`, text }))
  const files = chapters.map(({ title, text }) => page(title, text))
  const inOneFile = [
    {
      body: chapters
        .map(({ title, text }, i) => section(title, text, `n${i + 1}`))
        .join(''),
    },
  ]

  it.each([2, 3] as const)('reads an EPUB %d', async (version) => {
    expect(
      await read(makeEpub({ title: '1984', files, version })),
    ).toMatchObject({
      format: 'epub',
      title: '1984',
      author: 'Ann Pell',
      chapters,
      division: 'chapters',
      leftOut: [],
    })
  })

  it.each(
    Object.entries({
      'chapters that share a file': {
        files: inOneFile,
        contents: times(3, (n) => link(`Chapter ${n}`, `c1.xhtml#n${n}`)),
      },
      'no contents': { files, contents: [] },
      'contents too thin to use': {
        files: inOneFile,
        contents: [link('Start', 'c1.xhtml')],
      },
      'contents that skip a chapter': {
        files,
        contents: [1, 3].map((n) => link(`Chapter ${n}`, `c${n}.xhtml`)),
      },
      'contents whose anchors are gone': {
        files: inOneFile,
        contents: times(3, (n) => link(`Chapter ${n}`, `c1.xhtml#gone${n}`)),
      },
      'contents whose files were renamed': {
        files,
        contents: times(3, (n) => link(`Chapter ${n}`, `old${n}.xhtml`)),
      },
      'a converter’s labels for its files': {
        files: [{ body: '<p>The Mill</p>' }, ...files],
        contents: times(4, (n) => link(`Section ${n}`, `c${n}.xhtml`)),
      },
      'pictures for headings, and no contents': {
        files: chapters.map(({ title, text }) => ({
          body: section(`<img alt="${title}"/>`, text),
        })),
      },
      'an unlisted chapter whose heading is a plain paragraph': {
        files: [
          {
            ...files[0],
            body: `${files[0].body}<p>Chapter 2</p><p>${heron}</p>`,
          },
          files[2],
        ],
      },
      'contents that also list the printed contents': {
        files: [
          { body: '<p>Contents</p><p>Chapter 1</p>' },
          page('Chapter 2', ''),
          {
            title: 'Chapter 3',
            body: section('Chapter 3', '') + files[0].body,
          },
          ...files.slice(1),
        ],
      },
      'encoded paths': {
        files: files.map((file, i) => ({
          ...file,
          path: ['text/the mill.xhtml', '100%.xhtml', '第三.xhtml'][i],
        })),
      },
      'links in the wrong case': {
        files,
        contents: times(3, (n) =>
          link(`Chapter ${n}`, `..\\OEBPS\\C${n}.XHTML`),
        ),
      },
    }),
  )('finds the chapters of a book with %s', async (_, options) => {
    expect((await read(makeEpub(options))).chapters).toEqual(chapters)
  })

  it('goes by the spine where there are no headings either', async () => {
    const book = await read(
      makeEpub({ files: story.map((text) => ({ body: `<p>${text}</p>` })) }),
    )
    expect(textsOf(book)).toEqual(story)
  })

  it('labels the spine’s files with the titles that they open with', async () => {
    const titles = ['The River', 'The Ford', 'The Sea']
    const book = await read(
      makeEpub({
        files: story.map((text, i) => ({
          body: `<p>${titles[i]}</p><p>${text}</p>`,
        })),
      }),
    )
    expect(titlesOf(book)).toEqual(titles)
  })

  it('does not take the running heads of a converted PDF for chapters', async () => {
    const book = await read(
      makeEpub({
        files: ['The River', 'The Sea'].map((title, i) =>
          page(
            title,
            story.join(
              `</p><p>CHAPTER ${i + 1}. ${title.toUpperCase()}</p><p>`,
            ),
          ),
        ),
      }),
    )
    expect(textsOf(book)).toEqual(times(2, () => story.join('\n')))
  })

  it('joins a chapter that spans files', async () => {
    const book = await read(
      makeEpub({
        files: [
          files[0],
          { body: `<p>${heron}</p>` },
          page('Chapter 2', otter),
        ],
      }),
    )
    expect(textsOf(book)).toEqual([`${miller}\n${heron}`, otter])
  })

  it.each([2, 3] as const)(
    'labels nested chapters with their part in EPUB %d',
    async (version) => {
      const part = (title: string, href: string) => ({
        title,
        href,
        children: [link('Chapter 1', href)],
      })
      const book = await read(
        makeEpub({
          version,
          files: [
            page('Prologue', miller),
            page('Chapter 1', heron),
            page('Chapter 1', otter),
          ],
          contents: [
            link('Prologue', 'c1.xhtml'),
            part('Part One', 'c2.xhtml'),
            part('Part Two', 'c3.xhtml'),
          ],
        }),
      )
      expect(titlesOf(book)).toEqual([
        'Prologue',
        'Part One / Chapter 1',
        'Part Two / Chapter 1',
      ])
      expect(textsOf(book)).toEqual(story)
    },
  )

  it.each([
    ['Part One', 'Part Two'],
    ['The River', 'The Sea'],
  ])('sees that "%s" in flat contents is a group', async (first, second) => {
    const book = await read(
      makeEpub({
        files: [
          page(first, ''),
          files[0],
          files[1],
          page(second, 'As told by the otter.'),
          page('Chapter 1', otter),
        ],
      }),
    )
    expect(titlesOf(book)).toEqual([
      `${first} / Chapter 1`,
      `${first} / Chapter 2`,
      `${second} / Chapter 1`,
    ])
  })

  it('keeps a chapter that the contents put under the preface', async () => {
    const book = await read(
      makeEpub({
        files: [page('Preface', essay), ...files],
        contents: [
          {
            ...link('Preface', 'c1.xhtml'),
            children: [link('Chapter 1', 'c2.xhtml')],
          },
          link('Chapter 2', 'c3.xhtml'),
          link('Chapter 3', 'c4.xhtml'),
        ],
      }),
    )
    expect(book.chapters).toEqual(chapters)
  })

  it('folds listed sub-sections into their chapter', async () => {
    const book = await read(
      makeEpub({
        files: [
          { body: files[0].body + section('Evening', heron, 'evening') },
          page('Chapter 2', otter),
        ],
        contents: [
          {
            ...link('Chapter 1', 'c1.xhtml'),
            children: [link('Evening', 'c1.xhtml#evening')],
          },
          link('Chapter 2', 'c2.xhtml'),
        ],
      }),
    )
    expect(textsOf(book)).toEqual([`${miller}\n${heron}`, otter])
  })

  it('leaves out matter by its title, and lists it', async () => {
    const front = [
      'Praise for The Mill',
      'Dedication',
      'The Publisher to the Reader',
      'Introduction',
    ]
    const back = ['Acknowledgments', 'Also by Ann Pell']
    const pages = (titles: string[]) =>
      titles.map((title) => page(title, essay))
    expect(
      await read(
        makeEpub({ files: [...pages(front), ...files, ...pages(back)] }),
      ),
    ).toMatchObject({
      chapters,
      leftOut: [...front, ...back].map((title) => ({ title })),
    })
  })

  it.each(
    Object.entries<EpubFile[]>({
      'what the markup calls front matter': [
        {
          title: 'A Life by Water',
          body: `<section epub:type="frontmatter">${essay}</section>`,
        },
        ...files,
      ],
      'a page outside the reading order': [
        ...files,
        { body: essay, linear: false },
      ],
      'an unlisted page of the publisher’s at the end': [
        ...files,
        {
          body: '<p>Did you like this book?</p><p>Find more at www.example.com.</p>',
        },
      ],
    }),
  )('leaves out %s', async (_, all) => {
    const book = await read(makeEpub({ files: all }))
    expect(book.chapters).toEqual(chapters)
    expect(book.leftOut).not.toEqual([])
  })

  it('keeps a chapter whose title sounds like matter', async () => {
    const book = await read(
      makeEpub({
        files: [
          page('The River', miller),
          page('A Note from Home', heron),
          page('The Sea', otter),
        ],
      }),
    )
    expect(textsOf(book)).toEqual(story)
  })
})

it.each([
  [
    'the sections of an introduction in flat contents',
    ['Introduction', 'Early Years', 'Dedication'],
    [],
  ],
  [
    'the opening of the next book',
    [],
    ['Read on for an excerpt from The Ford', 'Chapter 1'],
  ],
  [
    'the prologue of the next book',
    [],
    ['The Ford Teaser', 'Prologue', 'Chapter 1'],
  ],
  ['the next book under its own title', [], ['Also by Ann Pell', 'The Ford']],
  [
    'a reading-group guide',
    [],
    ['Reading-Group Guide', 'Enhance Your Book Club'],
  ],
  [
    'a blurb before the title page',
    ['Who Killed the Miller?', 'Title Page'],
    [],
  ],
  ['words to the reader', ['Dear Reader', 'Content Warning'], []],
])('leaves out %s', async (_, front, back) => {
  const matter = (title: string) =>
    page(
      title,
      `${prose('murderer', 15)} Readers love the novel and its author.`,
    )
  const story = times(3, (n) => page(`Chapter ${n}`, prose('miller', 100)))
  const book = await read(
    makeEpub({ files: [...front.map(matter), ...story, ...back.map(matter)] }),
  )
  expect(titlesOf(book)).toEqual(['Chapter 1', 'Chapter 2', 'Chapter 3'])
})

it('leaves out a preview that the contents do not list', async () => {
  const story = times(3, (n) => page(`Chapter ${n}`, prose('miller', 100)))
  const invitation = {
    body: '<p>If you liked it, turn the page for a sneak peek at her next novel.</p>',
  }
  const book = await read(
    makeEpub({
      files: [
        ...story,
        invitation,
        { body: section('One', prose('murderer')) },
      ],
    }),
  )
  expect(textsOf(book)).toEqual(times(3, () => prose('miller', 100)))
})

it.each([
  ['Six Months Later', 8],
  ['Bonus Epilogue', 8],
  ['The End', 100],
])('keeps a closing chapter called "%s"', async (title, length) => {
  const story = times(12, (n) => page(`Chapter ${n}`, prose('miller', 100)))
  const text = prose('heron', length)
  const book = await read(makeEpub({ files: [...story, page(title, text)] }))
  expect(book.chapters.pop()).toEqual({ title, text })
})

it('keeps the short pieces of a collection in numbered books', async () => {
  const songs = [...'ABCDEFGHIJ'].map((letter, i) =>
    page(`Song of ${letter}`, prose('heron', i < 8 ? 20 : 6)),
  )
  const files = [
    page('Book I', ''),
    ...songs.slice(0, 5),
    page('Book II', ''),
    ...songs.slice(5),
  ]
  expect(titlesOf(await read(makeEpub({ files })))).toEqual(
    songs.map(({ title }) => title),
  )
})

it('keeps each story of an anthology that has matter between them', async () => {
  const titles = [...'ABCDEFGH'].map((letter) => `Song of ${letter}`)
  const files = titles.flatMap((title) => [
    page('Introduction', prose('editor', 3)),
    page(title, prose('miller')),
    page('About the Author', prose('author', 3)),
  ])
  expect(titlesOf(await read(makeEpub({ files })))).toEqual(titles)
})

it.each([
  ['short pieces at both ends', [1, 2, 200, 200, 1]],
  ['one piece that fills most of it', [200, 20, 20]],
])('keeps a collection with %s', async (_, lengths) => {
  const pieces = lengths.map((length) => prose('heron', length))
  const book = await read(
    makeEpub({
      files: pieces.map((text, i) => page(`Song of ${'ABCDE'[i]}`, text)),
    }),
  )
  expect(textsOf(book)).toEqual(pieces)
})

it.each([
  ['inline tags', '<p>He <i>never</i> ca<b>me</b>.</p>', 'He never came.'],
  [
    'entities',
    '<p>It&rsquo;s salt&nbsp;&amp; fog&#8212;again.</p>',
    'It’s salt & fog—again.',
  ],
  [
    'unclosed tags',
    '<p>He had salt & <b>fog.<p>She had none.</i>',
    'He had salt & fog.\nShe had none.',
  ],
  [
    'self-closed tags',
    '<script/><title/><a id="x"/><p>He came.</p>',
    'He came.',
  ],
  [
    'line breaks',
    'He came<br/>home.<br/><br/>She left.',
    'He came home.\nShe left.',
  ],
  [
    'preformatted text',
    '<pre>He came\r\nhome.\r\n\r\nShe left.</pre>',
    'He came home.\nShe left.',
  ],
  [
    'a drop cap',
    '<p><span class="cap">T</span>he rain fell.</p>',
    'The rain fell.',
  ],
  ['a drop cap in a box', '<div>T</div><p>he rain fell.</p>', 'The rain fell.'],
  [
    'a drop cap as a picture',
    '<div><img alt="T"/></div><p>he rain fell.</p>',
    'The rain fell.',
  ],
  [
    'ruby',
    '<p>A <ruby>ford<rp>(</rp><rt>浅瀬</rt><rp>)</rp></ruby> lay ahead.</p>',
    'A ford lay ahead.',
  ],
  [
    'notes',
    '<p>He came.<a epub:type="noteref" href="#n">1</a></p><aside epub:type="footnote" id="n">He dies.</aside>',
    'He came.',
  ],
  [
    'notes without types',
    '<p>He came<sup><a href="#n">2</a></sup> home.</p><div class="footnote">He dies.</div>',
    'He came home.',
  ],
  [
    'page numbers',
    '<p>He came <span class="pagenum">12</span>home.</p>',
    'He came home.',
  ],
  [
    'a page number that holds the space',
    '<p>He came<span class="pagenum"> 12 </span>home.</p>',
    'He came home.',
  ],
  ...[
    '<span class="pagenum">[Pg 12]</span>',
    '<span epub:type="pagebreak" title="12"/>',
    '<a epub:type="noteref" href="#n">1</a>',
    '<sup>1</sup><sup>2</sup>',
  ].map((mark) => [
    `${mark} between words and inside one`,
    `<p>He came${mark}home.${mark}She left the har${mark}bour${mark}.</p>`,
    'He came home. She left the harbour.',
  ]),
  ...['caption', 'sidenote', 'pagenum'].map((name) => [
    `a sentence, but no label, under the class "${name}"`,
    `<p>He came.</p><p class="${name}">The old mill</p><p class="${name}">p. 12.</p><div class="${name}"><p>She <i>never</i><br/>left it.</p><p>Nor did he.</p></div>`,
    'He came.\nShe never left it.\nNor did he.',
  ]),
  [
    'a note mark between words that would spell another',
    '<p>He went in<sup>3</sup>to see it, in<span epub:type="pagebreak"/>to the mill.</p>',
    'He went in to see it, into the mill.',
  ],
  [
    'a page mark inside a name',
    '<p>She left Nether<span epub:type="pagebreak"/>field. Netherfield was let.</p>',
    'She left Netherfield. Netherfield was let.',
  ],
  [
    'a page number under any class',
    '<p>He came <span id="page5">5</span>home <span id="page6">a</span> day late.</p>',
    'He came home a day late.',
  ],
  [
    'a paragraph that is marked as a page break',
    '<p>He came.</p><p epub:type="pagebreak">She had left it.</p>',
    'He came.\nShe had left it.',
  ],
  [
    'words that link to their notes',
    '<p>He saw <a href="#a">a</a> <a epub:type="noteref" href="#n">heron</a>.</p><aside epub:type="footnote" id="n">A bird.</aside>',
    'He saw a heron.',
  ],
  [
    'a note that only its links mark',
    '<p>He came.<a id="r" href="#n">[1]</a></p><p><a id="n" href="#r">[1]</a> He dies.</p><p><a href="#toc">[2]</a> She left.</p>',
    'He came.\nShe left.',
  ],
  ...['class="footnote"', 'epub:type="note"'].map((attribute) => [
    `one letter under ${attribute}, beside a real note`,
    `<p ${attribute}>Come at once.</p><p>He came.<sup>1</sup></p><div ${attribute}><p>FOOTNOTES</p><p>1. He dies.</p><p>So does she.</p></div>`,
    'Come at once.\nHe came.',
  ]),
  [
    'a story that is told in captions',
    '<figure><figcaption>The heron flew home.</figcaption></figure>',
    'The heron flew home.',
  ],
  [
    'a picture’s sentence in a longer story',
    '<p>He came to the mill at night.</p><figure><figcaption>He dies at last.</figcaption></figure>',
    'He came to the mill at night.',
  ],
  [
    'words that printed lines broke, inside a paragraph or at its end',
    '<p>The har-<br/>bour was full of sail- or steam-driven boats, and the cap-</p><p>tain was late.</p>' +
      '<p>So.</p>'.repeat(5),
    'The harbour was full of sail- or steam-driven boats, and the captain was late.' +
      '\nSo.'.repeat(5),
  ],
  [
    'a note inside its paragraph',
    '<p>He came<span epub:type="footnote">He dies.</span> home.</p>',
    'He came home.',
  ],
  [
    'stage directions under a note’s class',
    '<p class="transnote">She sits.</p>'.repeat(4),
    times(4, () => 'She sits.').join('\n'),
  ],
  [
    'as many notes as there are marks',
    '<p>He came.<sup>1</sup></p><p class="footnote">He dies.</p>'.repeat(4),
    times(4, () => 'He came.').join('\n'),
  ],
  [
    'captions, styles and hidden text',
    '<style>p { margin: 0 }</style><figure><figcaption>A mill.</figcaption></figure><p hidden="">No.</p><p>He came.</p>',
    'He came.',
  ],
])('reads %s', async (_, body, text) => {
  expect(await textOf(makeEpub({ files: [{ body }] }))).toBe(text)
})

it('lists a side note’s sentence that would break into a paragraph', async () => {
  const body = '<p>He came<span class="sidenote">He is late.</span>home.</p>'
  expect(await read(makeEpub({ files: [{ body }] }))).toMatchObject({
    chapters: [{ text: 'He came home.' }],
    leftOut: [{ title: '注', words: 3 }],
  })
})

it.each([
  ['Roman, as in each page’s title', ['I', 'II', 'III']],
  ['in brackets', ['[1]', '[2]', '[3]']],
])('keeps headings whose numbers are %s', async (_, titles) => {
  const files = titles.map((title) => ({
    head: `<title>${title}</title>`,
    body: `<h2>${title}</h2><p>${prose('miller')}</p>`,
  }))
  expect(titlesOf(await read(makeEpub({ files })))).toEqual(titles)
})

describe('a style sheet', () => {
  const body =
    '<p>He came.</p><div class="d"><p id="x" class="a b" epub:type="z w">She left.</p></div>'
  const textUnder = (css: string, media = '') =>
    textOf(
      makeEpub({
        files: [
          {
            body,
            head: `<link rel="stylesheet" media="${media}" href="s.css"/>`,
          },
        ],
        entries: {
          'OEBPS/s.css': css,
          'OEBPS/t.css': '@import "s.css"; .a { display: none }',
        },
      }),
    )

  it.each([
    '.b { display: none }',
    'div.d P.a { DISPLAY : NONE }',
    '.a.b { font-size: 0 }',
    '.a { opacity: 0 }',
    'body > p + div { visibility: hidden }',
    '[epub|type~="w"] { display: none }',
    '.a { display: none } p { display: block }',
    '.a { display: none !important } #x { display: block }',
    '.d { display: none } .a { display: block; visibility: visible }',
    '@media screen { .a { display: none } }',
    '@import url("t.css");',
    'h1, p.a { color: red; visibility: hidden }',
    '#x { position: absolute; left: -9999px }',
    '/* for readers */ .a { clip: rect(0, 0, 0, 0) }',
  ])('hides text by %s', async (css) => {
    expect(await textUnder(css)).toBe('He came.')
  })

  it.each([
    '@media amzn-mobi { .a { display: none } }',
    '.a { display: none } @media screen { .a { display: block } }',
    '.a { display: none } .b { display: block }',
    '.d .a { display: block } .a { display: none }',
    '.a { display: none; display: block }',
    '.a { display: none } .a:target { display: block }',
    '.d { visibility: hidden; font-size: 0 } .a { visibility: visible; font-size: 9pt }',
    'p:empty, p:last-child, .a.c, body, [ { display: none }',
    '.a { backface-visibility: hidden; font-size: 0.8em }',
    '.a::before, div.a, .c .a { display: none }',
    '.a { margin-left: -100px } /* .a { display: none } */',
  ])('hides nothing by %s', async (css) => {
    expect(await textUnder(css)).toBe('He came.\nShe left.')
  })

  it('hides nothing if it is for print', async () => {
    expect(await textUnder('.a { display: none }', 'print')).toContain('She')
  })

  it('hides nothing on a page of fixed layout, which is a picture of its text', async () => {
    const files = [
      {
        head: '<meta name="viewport" content="width=600, height=800"/>',
        body: '<img src="p.png"/><p style="opacity: 0">He came.</p>',
      },
    ]
    expect(await textOf(makeEpub({ files }))).toBe('He came.')
  })

  it('yields to an element’s own style', async () => {
    const files = [
      {
        head: '<style>p { display: none }</style>',
        body: '<p style="display: block">He came.</p><div style="display:none">No.</div>',
      },
    ]
    expect(await textOf(makeEpub({ files }))).toBe('He came.')
  })

  it('does not cost a hidden heading or initial', async () => {
    const files = times(2, (n) => ({
      head: '<style>.a { display: none }</style>',
      body: `<h1 class="a">Chapter ${n}</h1><p><span class="a">T</span>he rain fell.</p>`,
    }))
    expect((await read(makeEpub({ files }))).chapters[0]).toEqual({
      title: 'Chapter 1',
      text: 'The rain fell.',
    })
  })
})

it('joins printed lines that a converter made paragraphs, without their running heads', async () => {
  const lines = (page: number) => [
    'The tinker came down the lane with a bundle of kettles for Mr.',
    'Pell and a terrier at his heels. He stopped at the well, where',
    'Ann and the other women of the village brought their sauce-',
    `The Mill ${page}`,
    'pans to him, and he mended them all for a supper of bread and',
    'cheese.',
  ]
  const files = times(2, (n) =>
    page(`Chapter ${n}`, [...lines(n), '“Good night.”'].join('</p><p>')),
  )
  const text =
    'The tinker came down the lane with a bundle of kettles for Mr. Pell and a terrier at his heels. He stopped at the well, where Ann and the other women of the village brought their saucepans to him, and he mended them all for a supper of bread and cheese.\n“Good night.”'
  expect((await read(makeEpub({ files }))).chapters).toEqual(
    times(2, (n) => ({ title: `Chapter ${n}`, text })),
  )
})

it('gives the places of phrases in another language, unless the whole text claims one', async () => {
  const spansOf = async (body: string) =>
    (await read(makeEpub({ files: [{ body }] }))).chapters[0].foreignSpans
  expect(
    await spansOf(
      '<p>He came.</p><p>She said <i xml:lang="fr">bon <b>soir</b></i> and left.</p>',
    ),
  ).toEqual([18, 21, 22, 26])
  expect(await spansOf('<p lang="ja">He came.</p>')).toBeUndefined()
  expect(
    await spansOf('<p>He came home late. <span lang="ja">帰った。</span></p>'),
  ).toBeUndefined()
})

it('cuts parts where each file is a scanned page', async () => {
  const text = prose('miller', 6)
  const book = await read(
    makeEpub({ files: wrapped(text).map((body) => ({ body })) }),
  )
  expect(book).toMatchObject({ division: 'parts', chapters: [{ text }] })
})

describe('the container', () => {
  const files = [page('Chapter 1', 'He came.'), page('Chapter 2', 'She left.')]
  const whole = 'He came.\nShe left.'
  const unzipped = unzipSync(makeEpub({ files }))
  const encrypting = (path: string) => ({
    'META-INF/encryption.xml': `<encryption xmlns:enc="http://www.w3.org/2001/04/xmlenc#"><enc:EncryptedData><enc:CipherData><enc:CipherReference URI="${path}"/></enc:CipherData></enc:EncryptedData></encryption>`,
  })
  const scrambled = Uint8Array.from({ length: 400 }, (_, i) => i * 151 + 7)

  it('decodes a file as it declares', async () => {
    const latin1 = bytesOf(
      '<?xml version="1.0" encoding="ISO-8859-1"?><p>He saw a café.</p>',
      'latin1',
    )
    expect(
      await textOf(makeEpub({ files, entries: { 'OEBPS/c1.xhtml': latin1 } })),
    ).toContain('café')
  })

  it('reads a book that was zipped with its folder, uncompressed', async () => {
    const inFolder = Object.entries(unzipped).map(([path, bytes]) => [
      `The Mill.epub/${path}`,
      bytes,
    ])
    expect(
      await textOf(zipSync(Object.fromEntries(inFolder), { level: 0 })),
    ).toBe(whole)
  })

  it('names a book after its file when a converter left the fields empty', async () => {
    const book = await read(
      makeEpub({ files, title: 'Unknown', author: 'Unknown' }),
      'The Ford.epub',
    )
    expect([book.title, book.author]).toEqual(['The Ford', undefined])
  })

  it('refuses a zip that needs a password', async () => {
    const zip = Buffer.from(makeEpub({ files }))
    const flags = zip.lastIndexOf('META-INF/container.xml') - 38
    zip[flags] |= 1
    expect(await failureOf(new Uint8Array(zip))).toBe('password')
  })

  it('reads a book in the ZIP64 format', async () => {
    const file = readFileSync(join(__dirname, 'fixtures/zip64.epub'))
    expect(await textOf(new Uint8Array(file))).toBe(whole)
  })

  it('does not take an obfuscated font for DRM', async () => {
    const entries = {
      ...encrypting('OEBPS/font.otf'),
      'OEBPS/font.otf': scrambled,
    }
    expect(await textOf(makeEpub({ files, entries }))).toBe(whole)
  })

  it('reads an NCX with a doctype, a bare ampersand and many entities', async () => {
    const point = (label: string, n: number) =>
      `<navPoint><navLabel><text>${label}</text></navLabel><content src="c${n}.xhtml"/></navPoint>`
    const ncx = `<!DOCTYPE ncx PUBLIC "-//NISO//DTD ncx 2005-1//EN" "ncx-2005-1.dtd"><ncx><docTitle>${'<text>&#8217;&amp;</text>'.repeat(2_000)}</docTitle><navMap>${point('1. Salt & Fog', 1)}${point('2. Tom&#8217;s Boat', 2)}</navMap></ncx>`
    const book = await read(
      makeEpub({ files, version: 2, entries: { 'OEBPS/toc.ncx': ncx } }),
    )
    expect(titlesOf(book)).toEqual(['1. Salt & Fog', '2. Tom’s Boat'])
  })

  it.each([
    ['a chapter listed as encrypted', 'drm', encrypting('OEBPS/c2.xhtml')],
    [
      'a scrambled chapter and a licence',
      'drm',
      { 'OEBPS/c2.xhtml': scrambled, 'META-INF/rights.xml': '<rights/>' },
    ],
    ['a scrambled chapter', 'corrupt', { 'OEBPS/c2.xhtml': scrambled }],
    ['a missing chapter', 'corrupt', { 'OEBPS/c2.xhtml': null }],
    [
      'a chapter that only the contents still list',
      'corrupt',
      {
        'OEBPS/c2.xhtml': null,
        'OEBPS/book.opf': strFromU8(unzipped['OEBPS/book.opf']).replace(
          /<itemref idref="c2".*?>/,
          '',
        ),
      },
    ],
    ['no package file', 'corrupt', { 'OEBPS/book.opf': null }],
  ])('refuses a book with %s as %s', async (_, failure, entries) => {
    expect(await failureOf(makeEpub({ files, entries }))).toBe(failure)
  })
})
