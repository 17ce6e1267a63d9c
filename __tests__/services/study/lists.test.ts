import { toBookContent } from '@/services/storage/book-content'
import { measureChapters } from '@/services/study/chapters'
import { countUnstarted, keyExpressions } from '@/services/study/lists'

import { readerWith, word, wordsOf } from '../../support/words'

const content = toBookContent(
  [0, 1].map((index) => ({ index, title: `${index}`, tokenCount: 10 })),
  {
    lemmas: [{ lemma: 'the', countTotal: 20, countByChapter: [0, 10, 1, 10] }],
    expressions: [
      { lemma: 'give up', countTotal: 3, countByChapter: [0, 2, 1, 1] },
      { lemma: 'give up the ghost', countTotal: 2, countByChapter: [1, 2] },
    ],
  },
)
const listed = (chapterIndex, reader) =>
  keyExpressions(content, chapterIndex, readerWith(reader)).map(
    ({ lemma }) => lemma,
  )

it('orders expressions by their count in the chapter, or in the book', () => {
  expect(listed(0)).toEqual(['give up'])
  expect(listed(1)).toEqual(['give up the ghost', 'give up'])
  expect(listed(undefined)).toEqual(['give up', 'give up the ghost'])
})

it("leaves out an expression once the reader's band reaches its own", () => {
  const levelRank = word('give up').frequencyRank
  expect(listed(1, { levelRank })).toEqual(['give up the ghost'])
})

it('lists an expression being learned, but not as waiting', () => {
  const words = wordsOf(word('give up', { state: 'learning' }))
  const list = keyExpressions(content, 1, readerWith({ words }))
  expect([list.length, countUnstarted(list)]).toEqual([2, 1])
})

it("counts a chapter's expressions apart from its words and its coverage", () => {
  expect(measureChapters(content, readerWith())).toMatchObject([
    { percent: 100, unknownWords: 0, unknownExpressions: 1 },
    { percent: 100, unknownWords: 0, unknownExpressions: 2 },
  ])
})
