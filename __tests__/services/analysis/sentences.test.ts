import fc from 'fast-check'

import { sentenceAround } from '@/services/analysis/sentences'

/** The sentences that the text's words are found in. */
function sentencesOf(text: string) {
  const bounds = [...text.matchAll(/\p{L}+/gu)].map(({ index }) =>
    sentenceAround(text, index),
  )
  const ends = new Map(bounds.map(({ start, end }) => [start, end]))
  return [...ends].map(([start, end]) => text.slice(start, end))
}

it.each([
  [['It rained.', 'Did it?', 'Yes!', 'All day']],
  [['Mr. Pell gave Dr. Roe a lantern at St. Mary’s.', 'He left.']],
  [['J. R. Pell met Capt. A. Roe.', 'They sailed.']],
  [['He lived in Baker St.', 'The house was old.']],
  [['It came from the U.S.A.', 'He kept it.']],
  [['Come here, hon.', 'Dinner is ready.']],
  [['She lives in 5C.', 'Ramon knows.']],
  [['It was No. 7, i.e. Pell’s, at 3.50 a week.', 'No.', 'Never.']],
  [['“So do I.', 'Come along.”']],
  [['“Is that a heron?” asked Mrs. Pell.', 'He left.']],
  [['“Why?” Alice asked.', '“Go!” I cried.']],
  [['“Why?”', 'Alice sat down.']],
  [['“Drop it!” Owen thundered.', '“Never!” Aunt Tilda spat back, rising.']],
  [['“Who?” Mr. Roe piped in a thin, high voice.']],
  [['“Well?”', 'Above all, he was late.']],
  [['“Hello?”', 'Nobody answered.']],
  [['He said--"Come to the U.S.A or Mr.Pell will."']],
  [['“Stop!”', 'He said no more.']],
  [['"Good night, my--"', 'He stopped.']],
  [['She said, “It is ‘late.’”', '(Nobody heard.)', 'Night fell.']],
  [['I thought... I knew . . . Alice better…', 'Then she left.']],
  [['"May I ask?—"', 'But he stopped.']],
  [['"May I ask?--"']],
  [['She sent love, etc. to all, with thanks, etc.', 'Mrs. Pell wept.']],
  [['He nodded.', "`It is late.'"]],
  [['Oh! how cold it was.']],
])('keeps the sentences of %j', (sentences) => {
  expect(sentencesOf(sentences.join(' '))).toEqual(sentences)
})

it('ends a sentence at a stop before a dash', () => {
  expect(
    sentencesOf('Sit down!—Let me hear.--“No.” It is you!—I knew it.'),
  ).toEqual(['Sit down!', 'Let me hear.', '“No.”', 'It is you!—I knew it.'])
})

it('ends a sentence at a stop that has lost its space', () => {
  const sentences = [
    'It left at dawn.',
    'Did it?',
    '“Yes.”',
    'I saw it!',
    'A bell rang.',
  ]
  expect(sentencesOf(sentences.join(''))).toEqual(sentences)
})

it('never crosses a paragraph', () => {
  expect(sentencesOf('She said:\n“Go to Mr.\nPell')).toEqual([
    'She said:',
    '“Go to Mr.',
    'Pell',
  ])
})

it('cuts text that has no stops at spaces', () => {
  const text = 'lantern '.repeat(100_000)
  const { start, end } = sentenceAround(text, 400_000)
  expect(end - start).toBeLessThan(10_000)
  expect(new Set(text.slice(start, end).split(' '))).toEqual(
    new Set(['lantern']),
  )
})

it('holds the whole word, with no space at either end', () => {
  const piece = fc.constantFrom(
    ...'Mr He I it A . ... ? ! “ ” — -- ( )'.split(' '),
    ' ',
    ' ',
    ' ',
    '\n',
  )
  const texts = fc
    .array(piece, { maxLength: 40 })
    .map((pieces) => pieces.join('').replace(/ +/g, ' ').replace(/^ | $/gm, ''))
  const holdsEachWord = fc.property(texts, (text) => {
    for (const { 0: word, index } of text.matchAll(/[A-Za-z]+/g)) {
      const { start, end } = sentenceAround(text, index)
      expect(start).toBeLessThanOrEqual(index)
      expect(end).toBeGreaterThanOrEqual(index + word.length)
      expect(text.slice(start, end)).not.toMatch(/^ |\n| $/)
    }
  })
  fc.assert(holdsEachWord, { seed: 1, numRuns: 500 })
})
