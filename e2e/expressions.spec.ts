import { expect, test } from './support/app'
import { chapterOf } from './support/books'

const NOISE = 'She could not put up with the noise.'
const SEARCH = 'At night they called the search off.'
const BOOK = {
  name: 'phrases.txt',
  bytes:
    chapterOf('I', [NOISE, 'He puts up with her.', SEARCH]) +
    chapterOf('II', [
      'We saw the gorse there.',
      'She takes after her mother.',
      SEARCH,
    ]) +
    chapterOf('III', [
      'In the end we put up with the loss.',
      'It was an evil design.',
    ]),
}
const LIST = /^熟語・意外な意味、/

test.beforeEach(async ({ app }) => {
  await app.start({ levelRank: 2000 })
  await app.importBook(BOOK)
})

test('an expression is studied, reviewed, listed and exported', async ({
  app,
  page,
}) => {
  await app.tap('今の章を予習')
  await app.openTab(LIST)
  await app.press(app.pile('put up with', '選ぶ'))
  await app.tap('選んだ1個を学習')
  await expect(app.byId('sentence')).toHaveText([NOISE, 'He puts up with her.'])
  expect(await app.answer('覚える')).toEqual(['put up with'])
  await expect(app.byId('coverage-change')).toHaveText('100.0% → 100.0%')
  await expect(page.getByLabel('復習に追加した表現 1個')).toBeVisible()
  expect((await app.profile()).newAddedToday).toBe(1)

  await app.tap('追加した表現を復習する')
  await expect(app.byId('headword')).toHaveText('put up with')
  await expect(app.byId('sentence')).toHaveText(NOISE)
  await app.grade('思い出せた')
  await expect(app.text('今日の復習は完了')).toBeVisible()

  await app.openTab('単語')
  await page.getByRole('searchbox').fill('puts up with')
  await expect(app.byId('row-lemma')).toHaveText(['put up with'])
  expect(await app.stored('words')).toMatchObject([
    { lemma: 'put up with', stage: 1 },
  ])

  expect((await app.exportWords()).rows).toMatchObject([
    {
      lemma: 'put up with',
      gloss: expect.stringContaining('我慢'),
      state: 'learning',
      example: NOISE,
    },
  ])
})

test('a chapter that has met its target says how many expressions it holds', async ({
  app,
}) => {
  await expect(app.byId('chapter-row').first()).toContainText('熟語など 2個')
  await app.tap('今の章を予習')
  await expect(app.text('目標達成')).toBeVisible()
  await app.tap('熟語・意外な意味を見る（2個）')
  await app.tap(/^call off、/)
  await expect(app.byId('sentence')).toHaveText(SEARCH)
  await expect(app.button('この本では名前として扱う')).toBeHidden()
})

test("a summary leads on to the chapter's other list, and Book detail to the book's expressions", async ({
  app,
}) => {
  await app.tap('次の章を予習')
  await app.openTab(LIST)
  await app.press(app.pile('take after', '選ぶ'))
  await app.tap('選んだ1個を学習')
  await app.answer('覚える')
  await app.tap('単語、この章の未学習は1語')
  await app.tap('上から順に単語を学習')
  await app.answer('覚える')
  await app.tap('熟語・意外な意味、この章の未学習は1個')
  await expect(app.pile('call off', '選ぶ')).toBeVisible()
  await app.tap('戻る')
  await app.tap(LIST)
  await expect(app.pile('put up with', '選ぶ')).toBeVisible()
})

test("a book's search finds an expression as the book has it", async ({
  app,
  page,
}) => {
  await app.tap('この本の単語を検索')
  await page.getByRole('searchbox').fill('called off')
  await app.press(app.pile('call off', '選ぶ'))
  await app.tap('選んだ1個を学習')
  await expect(app.byId('headword')).toHaveText('call off')
})

test('an unfamiliar sense is kept apart from the plain word', async ({
  app,
  page,
}) => {
  await app.tap('この本の単語を検索')
  await page.getByRole('searchbox').fill('design')
  await expect(app.byId('row-lemma')).toHaveText(['design', 'design'])
  await app.press(
    page.getByRole('checkbox', { name: /^design（.*たくらみ.*）：選ぶ$/ }),
  )
  await expect(app.pile('design', '選ぶ')).not.toBeChecked()
  await app.tap('選んだ1個を学習')
  await app.answer('覚える')
  await expect(app.byId('added-lemma')).toHaveText('design')
  await expect(app.text(/^意外な意味：.*たくらみ/)).toBeVisible()
  expect((await app.exportWords()).rows).toMatchObject([
    { lemma: 'design (scheme)' },
  ])
})
