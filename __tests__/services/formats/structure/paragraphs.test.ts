import { makePdf } from '@/__tests__/support/make-pdf'

import { leftOutOf, read, textOf, times, wrapped } from '../helpers'
import { epub, listed, txt } from './books'

const LONG =
  'He went down to the river before the sun had risen, and he saw the'

it.each([
  [
    'a numbered sub-heading in capitals',
    'Chapter 1|He came.|5. THE INN.|Part 7|She left.',
    'He came.\nShe left.',
  ],
  [
    'no "The End" that the story holds',
    'Chapter 1|He wrote.|The End|He left.',
    'He wrote.\nThe End\nHe left.',
  ],
  [
    'no numeral in lower case',
    'Chapter 1|He wrote.|mix|iv|He left.',
    'He wrote.\nmix iv He left.',
  ],
  [
    'no sign that the story quotes',
    'Chapter 1|It said:|KEEP OUT|He left.',
    'It said:\nKEEP OUT\nHe left.',
  ],
  [
    'no numbered sentence that opens a chapter',
    'Chapter 1|1. He came home.|She left.',
    '1. He came home.\nShe left.',
  ],
  [
    'no story in a heading tag',
    'Chapter 1|He came.|#### Come at once. Mother is ill|“Go!”|#### Then the cat|left.',
    'He came.\nCome at once. Mother is ill\n“Go!”\nThen the cat left.',
  ],
  ['a title page', 'The Mill|by Ann Pell|He came.', 'He came.'],
  ['no opening cry', 'Help!|He came.', 'Help!\nHe came.'],
  [
    'a title on two lines',
    'Chapter 1|The Mill|The Mill|He came.',
    'The Mill\nHe came.',
  ],
  [
    'no sentence that is part of the title',
    'Chapter 1: When he came.|He came.',
    'He came.',
  ],
  [
    'numbers and numbered sub-headings',
    'Chapter 1|He came.|IV|2. THE INN.|Three|Part Two|She left.',
    'He came.\nShe left.',
  ],
  [
    'no numbered line of the story',
    'Chapter 1|He came.|5. Buy Milk',
    'He came.\n5. Buy Milk',
  ],
  [
    'capitals under a heading, but no shout or sign after them',
    'Chapter 1|THE MILL|IN WINTER|He came.|KEEP OUT|She left.|HELP',
    'He came.\nKEEP OUT\nShe left.\nHELP',
  ],
  [
    'no shout, nor a long sign',
    `Chapter 1|He came.|“STOP” HE SAID|${'NO WAY '.repeat(9)}OUT`,
    `He came.\n“STOP” HE SAID\n${'NO WAY '.repeat(9)}OUT`,
  ],
])('drops %s', async (_, sketch, text) => {
  expect(await textOf(txt(sketch))).toBe(text)
})

it.each([
  [LONG, 'heron.', ' '],
  ['The sun is low,', 'The day is done.', ' '],
  [`${LONG} ${LONG}`, 'Heron was gone.', '\n'],
  ['It was so (or not)', 'and he left.', '\n'],
  ['He wrote,', `${LONG} heron.`, '\n'],
  ['He said,', '“come in.”', '\n'],
  ['Yours ever,', 'Ann Pell', '\n'],
  ['Ann Pell', 'He came.', '\n'],
])('joins "%s" and "%s" with %j', async (before, after, joint) => {
  expect(await textOf(txt(`It rained.|${before}|${after}`))).toBe(
    `It rained.\n${before}${joint}${after}`,
  )
})

it('cuts a PDF with headings and no bookmarks into parts', async () => {
  const pages = times(2, (n) => [
    `Chapter ${n}`,
    '',
    ...wrapped(`${LONG} heron. `.repeat(n * 3)),
  ])
  expect((await read(makePdf({ pages }))).division).toBe('parts')
})

it.each([
  [
    'a list that ends a chapter',
    txt('Chapter 1|a|Chapter 2|b|Key|1. The baker did.|2. At noon.'),
    ['Key'],
  ],
  [
    'no list in the middle of one, nor one item at its end',
    txt(
      'Chapter 1|a|Jobs|1. Buy milk.|2. Pay him.|b|Jobs|1. Buy milk.|Chapter 2|c',
    ),
    [],
  ],
  [
    'a label’s own line',
    txt(
      'Chapter 1|He came.|Notes:|1. On foot.|She left.|She sat.|She slept.|Footnotes|2. By boat.|Chapter 2|a',
    ),
    ['Notes', 'Footnotes'],
  ],
  [
    'notes and then items under one label',
    txt(
      'Chapter 1|He came.|Notes|[1] On foot.|[2] By boat.|[3] By air.|4. By rail.|Chapter 2|a',
    ),
    ['注', 'Notes'],
  ],
  [
    'nothing past the next heading',
    epub(
      '# Chapter 1|He came.|## Vocabulary|## Story|1. Buy milk.|# Chapter 2|a',
    ),
    [],
  ],
  [
    'nothing under a sentence or "The End"',
    txt(
      'Chapter 1|He came.|Exercises for all.|1. Run.|The End|2. Rest.|Chapter 2|a',
    ),
    [],
  ],
  [
    'Japanese under its own title',
    listed('Rain:a|Sun:b|付録:渡し守は箱を運んだ。'),
    ['付録'],
  ],
  [
    'a long title page as a title page',
    listed('The Mill:x/6|Rain:a|Sun:b'),
    ['扉・前付け'],
  ],
  [
    'a piece under a title page by its own title',
    listed('The Mill|>Preface:x/6|Rain:a|Sun:b'),
    ['Preface'],
  ],
])('lists %s', async (_, file, titles) => {
  expect(leftOutOf(await read(file))).toEqual(titles)
})
