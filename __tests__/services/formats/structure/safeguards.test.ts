// Each case is the smallest book that needs one of the lesser conditions.
import { makeEpub } from '@/__tests__/support/make-epub'

import { leftOutOf, read, textOf, textsOf, times } from '../helpers'
import { epub, gives, listed, txt } from './books'

const TEXT = '^Chapter 1|a|^Chapter 2|b|^Chapter 3|c'
const CHAPTERS = 'Chapter 1=a|Chapter 2=b|Chapter 3=c'
const TITLED = [...'ABDEFGHJKMN'].map((key) => `Song ${key}:a`).join('|')

const START = '*** START OF THE PROJECT GUTENBERG EBOOK THE MILL ***'
const asChapters = (sketch: string) => sketch.replace(/:/g, '=')

describe('chapters:', () => {
  it.each([
    [
      'titles that stand apart outrank more frequent signatures',
      txt('^Rain|a|^Sun|b/2|Judy|b/2|Tom|b/2|^Fog|c/2|Ann|c/2|Sam|c/2|Bob|c/2'),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'a listed one may open with a list',
      epub('# Rain|a|@1. Milk|2. Eggs|3. Tea|b|@# Fog|c', 'Rain=1|Sun=2|Fog=3'),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'a short one before a part stays its own',
      listed('Book 1|>1:a|>2:b|Rest:z/6|Book 2|>3:c'),
      '1=a|2=b|Rest=z|3=c',
    ],
    [
      'an interlude is not folded into one',
      listed('Chapter 1:a|>Rain:b|>Interlude:z|Chapter 2:c'),
      'Chapter 1=ab|Interlude=z|Chapter 2=c',
    ],
    [
      'one with only matter under it has no sub-sections',
      listed('Part 1:a/6|>Notes:x/12|Part 2:b'),
      'Part 1=a|Part 2=b',
    ],
    [
      'one with only an epilogue under it has none either',
      listed('Rain:a|Sun:b/6|>Epilogue:c'),
      'Rain=a|Sun=b|Epilogue=c',
    ],
    [
      'parts are not the outermost count',
      txt('Part 1|a|1|b|2|c|Part 2|d|3|e|4|f'),
      'Part 1=a|1=b|2=c|Part 2=d|3=e|4=f',
    ],
    [
      'a number out of order is not one',
      txt('Day 1|a|Day 2|b|Day 40|c|Day 3|d'),
      'Day 1=a|Day 2=bc|Day 3=d',
    ],
    [
      'nor is a bare number far ahead',
      txt('1|a|2|b|3|c|404|d'),
      '1=a|2=b|3=cd',
    ],
    [
      'a title over the second is no group',
      txt('1|a|Judy|2|b|1|c|2|d'),
      '1=a|2=b|1=c|2=d',
    ],
    [
      'a wide gap over a sign is none',
      txt('^^^^1|a|^^^^2|b|^^^^Keep Out:|c'),
      '1=a|2=bc',
    ],
    [
      'a title under the last one’s first title is one',
      txt('^1|a|^2|b|Judy|^Later|c'),
      '1=a|2=b|Later=c',
    ],
    [
      'a list in a later one is not the contents',
      txt(
        'Chapter 1|a|1. Rain|2. Sun|3. Fog|b|Chapter 2|c|Chapter 7|Chapter 8|Chapter 9|He left.',
      ),
      'Chapter 1=ab|Chapter 2=c',
    ],
    [
      'a line of matter that follows another is no heading',
      txt(`${TEXT}|Summary|Notes|z/2`),
      `${CHAPTERS}z`,
    ],
    [
      'a footnote’s address does not make a notice',
      epub(
        '# Rain|a|@# Sun|b|@# Fog|c/6|<aside epub:type="footnote">See www.example.com.</aside>',
        'Rain=1|Sun=2|Fog=3',
      ),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'a short one may be a list',
      listed('Rain:a|Sun:1. Feed the b-man.:2. Wait.|Fog:c'),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'a short one may hold two questions',
      listed(
        'Rain:a|Sun:1. Who?:2. Why?:The b-man never found out the answer.|Fog:c',
      ),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'a paragraph is not dropped with the questions above it',
      listed(
        `Rain:a|Sun:${times(12, (n) => `${n}. Who went down to the river that day?`).join(':')}:b/12|Fog:c`,
      ),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'an index of a chapter’s size is none',
      listed(
        `${TITLED}|Index:${times(200, () => 'Pell (x-man), 12.').join(':')}`,
      ),
      asChapters(TITLED),
    ],
    [
      'nor are numbered notes',
      listed(
        `${TITLED}|Notes:${times(75, (n) => `${n}. The x-man was a ferryman of the north.`).join(':')}`,
      ),
      asChapters(TITLED),
    ],
    [
      'a spelled number may have a full stop',
      txt('One.|a|Two.|b|Three.|c'),
      'One.=a|Two.=b|Three.=c',
    ],
    [
      'one with only questions under it has no sub-sections',
      listed('Part 1:a/6|>Think:1. Who?:2. Why?:3. How?|Part 2:b'),
      'Part 1=a|Part 2=b',
    ],
    [
      'one with no text is none',
      listed('Chapter 1:a|Chapter 2|>1|>2|Chapter 3:c'),
      'Chapter 1=a|Chapter 3=c',
    ],
    [
      'a short last one may hold an address',
      listed('Chapter 1:a|Chapter 2:b|Chapter 3:c/6:He typed www.example.com.'),
      CHAPTERS,
    ],
    [
      'a foreword set like them does not take the story after the contents',
      txt(
        'The Mill|^^^Foreword|x|Contents|Chapter 1|Chapter 2|Chapter 3|z*2|^^^Chapter 1|a|^^^Chapter 2|b|^^^Chapter 3|c',
      ),
      `冒頭=z|${CHAPTERS}`,
    ],
  ])('%s', gives)
})

it.each([
  [
    'a first sentence that the contents quote',
    epub('He came home.|a|@b', '1. He came home.=1|2. Rain=2'),
    'He came home.',
  ],
  ['a signature above a second chapter', txt('1|a|Judy|2|b|1|c|2|d'), 'Judy'],
  [
    'numbered steps inside a chapter, which are not the contents',
    txt('Chapter 1|a|Chapter 2|b|Step 1: Dig|Step 2: Sow|Step 3: Reap|c'),
    'Step 1: Dig',
  ],
  [
    'a last section’s few words',
    listed('1:a|2:b|3:Home At Last'),
    'Home At Last',
  ],
  ['a sign over the only count', txt('z|The Sign|1|a|2|b'), 'The Sign'],
  [
    'a sign that stands apart over nothing',
    txt('^Rain|a|^Sun|b|^Exit|^Fog|c'),
    'Exit',
  ],
  [
    'a sign that the story names, far from the contents',
    txt(
      `Contents|^Rain|${times(400, () => 'It rained all day.').join('|')}|He saw the exit.|^Sun|a|Exit|b|^Fog|c*2`,
    ),
    'Exit',
  ],
  [
    'a list under a lower-case line at a chapter’s end',
    txt('Chapter 1|a|she packed these|1. Milk|2. Eggs|Chapter 2|b'),
    '2. Eggs',
  ],
  [
    'a long first paragraph that names Project Gutenberg',
    txt(
      `${START}|Chapter 1|${'She read it at Project Gutenberg one day. '.repeat(20)}|a|Chapter 2|b`,
    ),
    'She read it',
  ],
  [
    'questions that no label heads',
    txt(
      'Chapter 1|a|And these were the things that the miller wanted so much to know|1. Who came?|2. Why?|b|Chapter 2|c',
    ),
    '1. Who came?',
  ],
  [
    'questions in dialogue after a sign',
    txt('Chapter 1|a|Keep Out|Who came?|Why?|1. Milk|b|Chapter 2|c'),
    'Who came?',
  ],
  [
    'a credit in a file that is not Gutenberg’s',
    txt('Chapter 1|Produced by the mill, it was good flour.|a'),
    'good flour',
  ],
  [
    'all of a file whose chapter has only a list',
    txt('Chapter 1|Vocabulary|1. Who saw it?|^Copyright|He came home.'),
    'He came home.',
  ],
  [
    'all of a file whose chapter has only a note',
    epub(
      '# Chapter 1|<aside epub:type="footnote">It is so.</aside>|@# Copyright|He came home.',
      'Chapter 1=1|Copyright=2',
    ),
    'He came home.',
  ],
  [
    'all of a file whose chapter has only a title',
    listed('Chapter 1|Copyright:He came home.'),
    'He came home.',
  ],
])('keeps %s', async (_, file, text) => {
  expect(await textOf(file)).toContain(text)
})

it.each([
  [
    'a Gutenberg header with no licence',
    txt(`Title: The Mill|${START}|He came.|She left.`),
  ],
  [
    'a sub-heading in a heading tag',
    txt('Chapter 1|He came.|#### The Old Mill|She left.'),
  ],
])('drops %s', async (_, file) => {
  expect(await textOf(file)).toBe('He came.\nShe left.')
})

it('drops a page whose title is a lone number', async () => {
  expect(await textOf(listed(`${TITLED}|42:ISBN 1.`))).not.toContain('ISBN')
})

it('repeats no story in a long notice that has no prose', async () => {
  const notice = times(300, () => 'All rights reserved by the miller.')
  const book = await read(listed(`${TITLED}|Copyright:${notice.join(':')}`))
  expect(textsOf(book).join().match(/a-man/g)).toEqual(
    (await textOf(listed(TITLED))).match(/a-man/g),
  )
})

it('drops a title in a heading tag, though lower case follows', async () => {
  expect(await textOf(txt('Chapter 1|He came.|#### The Mill|and left.'))).toBe(
    'He came.\nand left.',
  )
})

it('counts a sentence that begins with its piece’s title', async () => {
  const book = await read(listed('1:a|2:b|Notes:Notes were lost.'))
  expect(leftOutOf(book)).toEqual(['Notes'])
})

it('reads a heading that is a picture of a name', async () => {
  const book = await read(
    makeEpub({
      files: [
        {
          body: '<h1>Chapter 1</h1><p>He came.</p><h1>Chapter 2</h1><p>She left.</p><h1><img alt="Epilogue"/></h1><p>It rained.</p>',
        },
      ],
    }),
  )
  expect(textsOf(book)).toEqual(['He came.', 'She left.', 'It rained.'])
})
