import { expect, test } from './support/app'
import { CHAPTERS, SAMPLE_EPUB } from './support/books'

test.beforeEach(async ({ app }) => {
  await app.start()
  await app.importBook()
})

test('acceptance 11: 12 words export as a header and 12 rows', async ({
  app,
  page,
}) => {
  await page.goto('/export')
  await expect(app.text('書き出せる単語がありません')).toBeVisible()
  await expect(app.button('書き出す')).toBeDisabled()
  await page.goto('/')
  await app.study()
  const words = await app.answer('覚える', 12)

  const { name, csv, rows } = await app.exportWords()
  expect(name).toMatch(/\.csv$/)
  expect(csv).toMatch(/^\uFEFFlemma,gloss,pos,state,addedAt,example\r\n/)
  expect(rows.map(({ lemma }) => lemma)).toEqual(words)
  expect(
    rows.filter(({ example }) => example && CHAPTERS[0].text.includes(example)),
  ).toHaveLength(12)
})

test('the word list filters and searches, and a word can be reset, marked known and deleted', async ({
  app,
  page,
}) => {
  await app.study('本全体を学習')
  const [learning] = await app.answer('覚える')
  const gloss = await app.byId('gloss').textContent()
  const [known] = await app.answer('知っている')
  await page.goto('/')
  await app.pick(SAMPLE_EPUB)
  await page.getByLabel('タイトル').fill('Another')
  await app.tap('戻る')
  await app.openTab('単語')

  await app.choose('Another')
  await expect(app.text('条件に合う単語はありません')).toBeVisible()
  await app.choose('The Lantern Keeper')
  await page.getByRole('searchbox').fill(gloss)
  await expect(app.byId('row-lemma')).toHaveText([known])
  await app.tap('検索語を消す')
  await app.choose('学習中')
  await expect(app.byId('row-lemma')).toHaveText([learning])

  await app.tap(new RegExp(`^${learning}、`))
  const stateNow = async () =>
    (await app.stored('words')).find(({ lemma }) => lemma === learning).state
  await app.tap('未学習に戻す')
  await expect(app.text('この単語を未学習に戻しますか？')).toBeVisible()
  expect(await stateNow()).toBe('learning')
  await app.tap('未学習に戻す')
  await expect.poll(stateNow).toBe('new')
  await app.tap('知っている')
  await expect.poll(stateNow).toBe('known')
  await app.tap('単語を削除')
  await app.tap('削除する')
  await expect.poll(() => app.stored('words')).toMatchObject([{ lemma: known }])
})

test('deleting a book keeps its words, each with its sentence, and one that is reset can be learned again', async ({
  app,
}) => {
  await app.study()
  const sentence = await app.byId('sentence').first().innerText()
  await app.answer('覚える')
  for (let i = 0; i < 2; i++) await app.tap('戻る')
  await app.tap('本を削除')
  await app.tap('削除する')
  await expect(app.text('本を取り込んでください')).toBeVisible()
  await app.openTab('復習')
  await expect(app.byId('sentence')).toHaveText(sentence)
  expect(await app.stored('content')).toEqual([])

  await app.openTab('単語')
  await app.press(app.byId('word-row'))
  for (let i = 0; i < 2; i++) await app.tap('未学習に戻す')
  await app.tap('覚える')
  await app.tap('閉じる')
  await app.openTab('復習')
  await expect(app.byId('sentence')).toHaveText(sentence)
})

test('deleting all data asks first, then returns to Onboarding', async ({
  app,
  page,
}) => {
  await app.study()
  await app.answer('覚える')
  await page.goto('/settings')
  await app.tap('すべてのデータを削除')
  await app.tap('キャンセル')
  expect(await app.stored('words')).toHaveLength(1)

  await app.tap('すべてのデータを削除')
  await app.tap('すべて削除する')
  await expect(app.text('読む前に、その本の単語を')).toBeVisible()
  for (const store of ['books', 'content', 'words'])
    expect(await app.stored(store)).toEqual([])
  expect(await app.profile()).toBeUndefined()
})
