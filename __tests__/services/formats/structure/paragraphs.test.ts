import { makePdf } from '@/__tests__/support/make-pdf'

import { leftOutOf, read, textOf, times, wrapped } from '../helpers'
import { epub, listed, txt } from './books'

const inEach = (box: string) => `Chapter 1|a|${box}|Chapter 2|b|${box}`
const LONG =
  'He went down to the river before the sun had risen, and he saw the'

it.each([
  [
    'a numbered sub-heading in capitals',
    'Chapter 1|He came.|CHAPTER 1. THE INN.|Part 7|She left.',
    'He came.\nShe left.',
  ],
  [
    'no "The End" that the story holds',
    'Chapter 1|He wrote.|The End|He left.',
    'He wrote.\nThe End\nHe left.',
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

  [
    'no sign or cry in a heading tag',
    'Chapter 1|He came.|#### KEEP OUT|He sat.|#### Help!|She left.',
    'He came.\nKEEP OUT\nHe sat.\nHelp!\nShe left.',
  ],
  [
    'no sign in a heading tag under a heading',
    '## Chapter 1|### KEEP OUT|He came.',
    'KEEP OUT\nHe came.',
  ],
  [
    'no long sign that opens with a number',
    `Chapter 1|He came.|PART 7: ${'KEEP OUT '.repeat(7)}NOW`,
    `He came.\nPART 7: ${'KEEP OUT '.repeat(7)}NOW`,
  ],
  [
    'no label that stands once over no list',
    'Chapter 1|He came.|Exercises|She left.|Chapter 2|It rained.',
    'He came.\nExercises\nShe left.\nIt rained.',
  ],

  [
    'a title page',
    'The Mill|by Ann Pell|He came down to the river before the sun had risen and he sat there all day.',
    'He came down to the river before the sun had risen and he sat there all day.',
  ],
  ['no opening cry', 'Help!|He came.', 'Help!\nHe came.'],
  [
    'no sentence that is part of the title',
    'Chapter 1: When he came.|He came.',
    'He came.',
  ],
  [
    'numbers and numbered sub-headings',
    'Chapter 1|He came.|IV|Part Two|She left.',
    'He came.\nShe left.',
  ],
  [
    'no number that a sentence leads in to',
    'Chapter 1|The door said:|42|She left.',
    'The door said:\n42\nShe left.',
  ],
  [
    'no numbered line of the story',
    'Chapter 1|He came.|5. Buy Milk',
    'He came.\n5. Buy Milk',
  ],
  [
    'no shout or sign that opens a chapter',
    'Chapter 1|KEEP OUT|He came.|Chapter 2|She left.|Chapter 3|HELP|It rained.|Chapter 4|It froze.|Chapter 5|It thawed.',
    'KEEP OUT\nHe came.\nShe left.\nHELP\nIt rained.\nIt froze.\nIt thawed.',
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
    'no list in the middle of one, nor one item at its end',
    txt(
      'Chapter 1|a|Jobs|1. Buy milk.|2. Pay him.|b|Jobs|1. Buy milk.|Chapter 2|c',
    ),
    [],
  ],
  [
    'notes and then items under one label',
    txt(
      'Chapter 1|He came.|Footnotes|[1] On foot.|[2] By boat.|[3] By air.|4. By rail.|Chapter 2|a',
    ),
    ['Footnotes', '注'],
  ],

  [
    'a label that recurs with its list',
    txt(inEach('Notes|1. On foot.')),
    ['Notes'],
  ],
  [
    'questions under any label that recurs',
    txt(inEach('Think about it|1. Who came?')),
    ['Think about it'],
  ],
  [
    'no questions under a label that stands once',
    txt('Chapter 1|a|My Doubts|1. Who came?|2. Why?|Chapter 2|b'),
    [],
  ],
  [
    'none under a long line',
    txt(inEach(`${'And So '.repeat(9)}On|1. Who came?`)),
    [],
  ],
  [
    'no list past three lines',
    txt('Chapter 1|a|Exercises|He ran.|He sat.|He slept.|1. Rest.|Chapter 2|b'),
    [],
  ],
  [
    'no list past dialogue',
    txt('Chapter 1|a|Exercises|“Go.”|1. Rest.|Chapter 2|b'),
    [],
  ],
  [
    'no list past a paragraph',
    txt('Chapter 1|a|Exercises|z/12|1. Rest.|Chapter 2|b'),
    [],
  ],
  [
    'an untitled last page',
    epub('# 1|a|@# 2|b|@x?/6', '1=1|2=2'),
    ['巻末の案内'],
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
    'a piece under a title page by its own title',
    listed('The Mill|>Preface:x/6|Rain:a|Sun:b'),
    ['Preface'],
  ],
])('lists %s', async (_, file, titles) => {
  expect(leftOutOf(await read(file))).toEqual(titles)
})
