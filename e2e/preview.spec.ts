import { expect, test } from './support/app'
import { chapterOf } from './support/books'

const chapter = (heading, words) =>
  chapterOf(
    heading,
    words.map((own) => `We saw the ${own} there.`),
  )
const BOOK = {
  name: 'orders.txt',
  bytes:
    chapter('I', ['wick', 'gorse', 'gorse', 'gorse', 'gorse']) +
    chapter('II', ['shawl', 'gorse', 'wick', 'ember', 'ember']) +
    chapter('III', ['hearth', 'Mr. Darcy']),
}

test.beforeEach(async ({ app }) => {
  await app.start()
  await app.importBook(BOOK)
})

test('the main button is the current chapter until it is prepared', async ({
  app,
  page,
}) => {
  const main = page.getByRole('button', { name: /を予習$/ }).last()
  await expect(app.byId('current-chapter')).toHaveText('第I章')
  await expect(main).toHaveText('今の章を予習')
  await app.study()
  await app.answer('覚える', 2)
  await app.tap('完了')
  await expect(main).toHaveText('次の章を予習')
  await app.setCurrentChapter('第II章')
  await expect(main).toHaveText('今の章を予習')
})

test('a list has three orders, which are remembered and which its session follows', async ({
  app,
  page,
}) => {
  await app.tap('次の章を予習')
  // A list reuses its rows, so the page's order need not be the screen's.
  const fromTheTop = () =>
    app.byId('row-lemma').evaluateAll((rows) =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map((row) => row.textContent)
        .join(' '),
    )
  await expect.poll(fromTheTop).toMatch(/^ember /)
  await expect(app.button(/^gorse、 1回・全体5回/)).toBeVisible()
  await app.choose('本全体で多い順')
  await expect.poll(fromTheTop).toBe('gorse ember wick shawl')
  await app.choose('出てくる順')
  await expect.poll(fromTheTop).toBe('shawl gorse wick ember')

  await page.reload()
  await app.tap(/語を学習$/)
  expect(await app.answer('覚える', 4)).toEqual([
    'shawl',
    'gorse',
    'wick',
    'ember',
  ])
})

test('a chapter with nothing left to study leads on to reading it', async ({
  app,
}) => {
  await app.tap('今の章を予習')
  for (const lemma of ['wick', 'gorse'])
    await app.press(app.pile(lemma, '知っている'))
  await expect(app.text('目標達成')).toBeVisible()
  await app.tap('この章を読み始める')
  await expect(app.byId('current-chapter')).toHaveText('第I章')
})

test('a session from search holds the words found, and a name is not blamed on its spelling', async ({
  app,
  page,
}) => {
  await app.tap('本全体を学習')
  await app.press(app.pile('gorse', '選ぶ'))
  await app.tap('戻る')
  await app.tap('この本の単語を検索')
  await page.getByRole('searchbox').fill('darcy')
  await expect(app.text('本には出てきますが、名前などです')).toBeVisible()
  await page.getByRole('searchbox').fill('hearth')
  await app.press(app.pile('hearth', '選ぶ'))
  await app.tap('選んだ1語を学習')
  await expect(app.byId('headword')).toHaveText('hearth')
  await expect(app.text('1 / 1')).toBeVisible()
})

test('a card has the whole screen while the next is being prepared', async ({
  app,
  page,
}) => {
  await app.study()
  await expect(page.getByTestId('headword')).toHaveCount(2)
  const { height } = await app
    .byId('headword')
    .locator('xpath=ancestor::*[@tabindex="0"][1]')
    .boundingBox()
  expect(height).toBeGreaterThan(600)
})

test('a word marked as a name leaves the reviews', async ({ app }) => {
  await app.study()
  await app.answer('覚える')
  await app.tap('戻る')
  await app.tap(/^gorse、/)
  await app.tap('この本では名前として扱う')
  for (let i = 0; i < 2; i++) await app.tap('戻る')
  await app.tap('今日の復習 0語')
  await expect(app.text('今日の復習は完了')).toBeVisible()
})
