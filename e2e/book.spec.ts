import { word } from '../__tests__/support/words'
import { expect, test } from './support/app'

test.beforeEach(({ app }) => app.start())

test('acceptance 4: 900 of 1,000 tokens known gives 90.0% and three more words', async ({
  app,
  page,
}) => {
  const counts = {
    lantern: 30,
    hearth: 15,
    gorse: 10,
    ember: 9,
    wick: 9,
    shawl: 9,
    broth: 9,
    herring: 9,
  }
  const bytes = Object.entries(counts)
    .map(([word, count]) =>
      `we saw the ${word} and then we all went home.\n\n`.repeat(count),
    )
    .join('')
  await app.importBook({ name: 'coverage.txt', bytes })
  expect(await app.stored('books')).toMatchObject([{ totalTokens: 1000 }])
  await expect(page.getByRole('img', { name: 'カバー率 90.0%' })).toBeVisible()
  await expect(app.text('あと3語')).toBeVisible()
  await expect(app.text('→ 目標 95%')).toBeVisible()

  await app.tap('本全体を学習')
  const line = app.text('ここまで身につくと目標の95%')
  await expect(line.locator('../..')).toContainText('gorse')
  const place = await app.pile('ember', '選ぶ').boundingBox()
  for (const reached of [true, false]) {
    for (const lemma of ['lantern', 'hearth', 'gorse'])
      await app.pile(lemma, '知っている').click()
    await expect(app.text('目標の95%に届いています')).toBeVisible({
      visible: reached,
    })
    expect(await app.pile('ember', '選ぶ').boundingBox()).toEqual(place)
  }
  await app.tap('戻る')
  await app.tap('戻る')
  await app.openTab('設定')
  for (let i = 0; i < 5; i++) await app.tap('目標カバー率を減らす')
  await expect(app.button('目標カバー率を減らす')).toBeDisabled()
  await app.openTab('本棚')
  await expect(app.text('目標達成')).toBeVisible()
})

test('sorting a long list keeps its place, and the session holds the marked words', async ({
  app,
}) => {
  await app.importBook()
  await app.tap('本全体を学習')
  await expect(app.byId('word-row').nth(8)).toBeVisible()
  const [known, marked] = (await app.byId('row-lemma').allInnerTexts()).slice(
    -2,
  )
  await app.pile(marked, '選ぶ').click()
  const place = await app.pile(marked, '選ぶ').boundingBox()
  await app.pile(known, '知っている').click()
  await expect(app.pile(known, '知っている')).toBeChecked()
  expect(await app.pile(marked, '選ぶ').boundingBox()).toEqual(place)

  await app.tap('選んだ1語を学習')
  await expect(app.byId('headword')).toHaveText(marked)
  await expect(app.text('今日の新出語 残り20語')).toBeVisible()
})

test('a list behind another screen does not draw all its rows', async ({
  app,
  page,
}) => {
  await app.importBook()
  await app.study('本全体を学習')
  await app.answer('覚える')
  expect(await page.getByTestId('word-row').count()).toBeLessThan(40)
})

test("a word below the reader's band is found by search and studied", async ({
  app,
  page,
}) => {
  await app.importBook()
  await app.tap('この本の単語を検索')
  await page.getByRole('searchbox').fill('climbed')
  await app.pile('climb', '選ぶ').click()
  await app.tap('選んだ1語を学習')
  await expect(app.byId('highlight')).toHaveText(['climbed', 'climb', 'climb'])
})

test('a word can be marked as a name, and unmarked', async ({ app }) => {
  await app.importBook()
  await app.tap('本全体を学習')
  await app.tap(/^lantern、/)
  await app.tap('この本では名前として扱う')
  await expect(app.pile('lantern', '選ぶ')).toBeHidden()
  await app.tap('戻る')
  await app.tap('辞書にない語・名前')
  await app.choose('名前にした語')
  await app.tap('lantern：単語に戻す')
  await app.tap('戻る')
  await app.tap('本全体を学習')
  await expect(app.pile('lantern', '選ぶ')).toBeVisible()
})

test('a band that proves too low is raised only when the reader agrees', async ({
  app,
}) => {
  const known = Array.from({ length: 20 }, (_, i) => [
    `words/w${i}`,
    word('lantern', {
      lemma: `w${i}`,
      state: 'known',
      frequencyRank: 4000 + i,
    }),
  ])
  await app.start({}, Object.fromEntries(known))
  await app.importBook()
  await expect(app.text('レベルを上げますか？')).toBeVisible()
  expect(await app.profile()).toMatchObject({ levelRank: 3000 })
  await app.tap('5,000語に上げる')
  await expect(app.text('レベルを上げますか？')).toBeHidden()
  expect(await app.profile()).toMatchObject({ levelRank: 5000 })
})

test("a book's title can be mended", async ({ app, page }) => {
  await app.importBook()
  await app.tap('タイトルと著者を編集')
  await page.getByLabel('タイトル', { exact: true }).fill('灯台守')
  await app.tap('保存する')
  await expect(page.getByRole('heading', { name: '灯台守' })).toBeVisible()
  expect(await app.stored('books')).toMatchObject([{ title: '灯台守' }])
})

test('the Library says when the target is out of reach', async ({ app }) => {
  const bytes = 'It was brillig, and we all went home.\n\n'.repeat(40)
  await app.importBook({ name: 'nonsense.txt', bytes })
  await app.tap('戻る')
  await expect(app.byId('book-card')).toContainText('目標には届きません')
  await expect(app.byId('book-card')).not.toContainText('あと0語')
})
