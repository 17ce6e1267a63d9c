import { expect, test } from './support/app'

test('a damaged record is reported, and the app opens', async ({ app }) => {
  await app.start({}, { 'words/lantern': { lemma: 'lantern' } })
  await expect(app.text('読み取れない記録1件')).toBeVisible()
  await app.tap('閉じる')
  await expect(app.button('本を取り込む')).toBeVisible()
})

test('data from a newer app asks for an update', async ({ app }) => {
  await app.start({}, { 'profile/format': 99 })
  await expect(app.text('アプリの更新が必要です')).toBeVisible()
})

test('a crash and a wrong address both lead back to the Library', async ({
  app,
  page,
}) => {
  await app.start()
  await app.importBook()
  const [book] = await app.stored('books')
  await app.start(
    {},
    { [`books/${book.id}`]: { ...book, currentChapterIndex: 99 } },
  )

  for (const [address, message] of [
    [`/book/${book.id}`, '問題が発生しました'],
    ['/book/gone', 'ページが見つかりません'],
    ['/nowhere', 'ページが見つかりません'],
  ]) {
    await page.goto(address)
    await expect(app.text(message)).toBeVisible()
    await app.tap('本棚に戻る')
    await expect(app.byId('book-card')).toBeVisible()
  }
})

test("a damaged book's screen deletes it", async ({ app, page }) => {
  await app.start()
  await app.importBook()
  const [{ id }] = await app.stored('books')
  await app.start({}, { [`content/${id}/chapters/list`]: 'damaged' })
  await page.goto(`/book/${id}`)
  await expect(app.text('この本のデータを読み込めません')).toBeVisible()
  if (await app.button('閉じる').isVisible()) await app.tap('閉じる')
  await app.tap('本を削除')
  await app.tap('削除する')
  await expect(app.text('本を取り込んでください')).toBeVisible()
})

test('an answer that cannot be saved says so, stores nothing and can be given again', async ({
  app,
  page,
}) => {
  await app.start()
  await app.importBook()
  await app.study()
  const lemma = await app.byId('headword').innerText()
  // `add` is refused for the profile, which exists, after the new word has gone in.
  const put = await page.evaluateHandle(() => {
    const { put, add } = IDBObjectStore.prototype
    IDBObjectStore.prototype.put = add
    return put
  })
  await app.tap('覚える')
  await expect(app.text('保存できませんでした')).toBeVisible()
  await expect(app.byId('headword')).toHaveText(lemma)
  expect(await app.stored('words')).toEqual([])

  await put.evaluate((own) => void (IDBObjectStore.prototype.put = own))
  await app.answer('覚える')
  expect(await app.stored('words')).toMatchObject([{ lemma }])
  expect(await app.profile()).toMatchObject({ newAddedToday: 1 })
})
