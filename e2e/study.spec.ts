import { expect, test } from './support/app'
import { CHAPTERS } from './support/books'

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2027-03-09T23:00+09:00' })
  await app.start()
  await app.importBook()
})

const percentsIn = (text) => text.match(/[\d.]+(?=%)/g).map(Number)

test('acceptance 5: the next chapter quotes nothing from the one after', async ({
  app,
}) => {
  await app.study('次の章を予習')
  const allowed = CHAPTERS[0].text + CHAPTERS[1].text
  const alsoLater = []
  for (let card = 0; card < 20; card++) {
    await expect(app.byId('sentence-source').last()).toHaveText(
      /^Chapter [12]$/,
    )
    for (const sentence of await app.byId('sentence').allInnerTexts())
      expect(allowed).toContain(sentence)
    const [word] = await app.answer('知っている')
    if (CHAPTERS[2].text.includes(word)) alsoLater.push(word)
  }
  expect(alsoLater).toContain('reef')
})

test('acceptance 6: "Know it" raises the coverage, and the word is listed as known', async ({
  app,
  page,
}) => {
  const ring = page.getByRole('img', { name: 'カバー率' })
  const coverage = async () =>
    percentsIn(await ring.getAttribute('aria-label'))[0]
  const before = await coverage()
  await app.study('本全体を学習')
  const [word] = await app.answer('知っている')
  for (let i = 0; i < 2; i++) await app.tap('戻る')
  await expect.poll(coverage).toBeGreaterThan(before)
  await app.tap('戻る')
  await app.openTab('単語')
  await expect(app.byId('word-row')).toHaveText(
    new RegExp(`^${word}.*習得済み$`),
  )
})

test('acceptance 7: at the daily limit "Learn" is disabled, until local midnight', async ({
  app,
  page,
}) => {
  await page.goto('/settings')
  for (let i = 0; i < 3; i++) await app.tap('1日の新出語を減らす')
  await app.openTab('本棚')
  await app.study()
  await app.answer('覚える', 3)
  await app.answer('知っている', 2)
  await app.tap('完了')

  await app.study()
  await expect(app.byId('limit-banner')).toContainText('今日の新出語は上限です')
  await expect(app.button('覚える')).toBeDisabled()
  await expect(app.button('知っている')).toBeEnabled()

  await page.clock.fastForward('01:00:00')
  await expect(app.text('今日の新出語 残り5語')).toBeVisible()
  await expect(app.button('覚える')).toBeEnabled()
})

test('the summary gives the words added and the coverage, and moves the current chapter', async ({
  app,
  page,
}) => {
  await app.tap('次の章を予習')
  for (const lemma of ['reef', 'cove']) await app.press(app.pile(lemma, '選ぶ'))
  await app.tap('選んだ2語を学習')
  await expect(app.text('この章に2回')).toBeVisible()
  const [added] = await app.answer('覚える')
  await app.answer('知っている')

  await expect(page.getByLabel('復習に追加した単語 1語')).toBeVisible()
  const [before, after] = percentsIn(
    await app.byId('coverage-change').innerText(),
  )
  const [projected] = percentsIn(
    await app.text('学習中の単語が身につくと').innerText(),
  )
  expect(after).toBeGreaterThan(before)
  expect(projected).toBeGreaterThan(after)

  await expect(app.byId('added-lemma')).toHaveText([added])

  await app.tap('この章を読み始める')
  await expect(app.byId('current-chapter')).toHaveText('Chapter 2')
  await expect(app.text('いつもの読書アプリで')).toBeVisible()
})

test('the summary leads to more words, and to the review of those added', async ({
  app,
}) => {
  await app.tap('次の章を予習')
  await app.press(app.pile('reef', '選ぶ'))
  await app.tap('選んだ1語を学習')
  await app.answer('覚える')
  await app.tap('続けて学習')
  await expect(app.text('1 / 19')).toBeVisible()
  for (let i = 0; i < 2; i++) await app.tap('戻る')
  await app.tap('次の章を予習')
  await app.press(app.pile('cove', '選ぶ'))
  await app.tap('選んだ1語を学習')
  await app.answer('覚える')
  await app.tap('追加した単語を復習する')
  await expect(app.text('残り2語')).toBeVisible()
})

test('at the limit the cards can be paged through, which saves no word', async ({
  app,
}) => {
  await app.start({ newAddedToday: 20, newAddedDate: '2027-03-09' })
  await app.study()
  const [, second] = await app.answer('次のカードを見る', 2)
  await expect(app.button('覚える')).toBeDisabled()
  await app.tap('ひとつ前のカードに戻る')
  await expect(app.byId('headword')).toHaveText(second)
  await app.tap('ここまでにする')
  await expect(app.button('この章を読み始める')).toBeVisible()
  expect(await app.stored('words')).toEqual([])
})

test("a reloaded session returns to its chapter's list", async ({
  app,
  page,
}) => {
  await app.study('次の章を予習')
  await page.reload()
  await expect(app.pile('reef', '選ぶ')).toBeVisible()
})

test("a word not yet reached has the dictionary's example, as the current chapter moves on and back", async ({
  app,
  page,
}) => {
  await app.tap('この本の単語を検索')
  await page.getByRole('searchbox').fill('wick')
  await app.pile('wick', '選ぶ').click()
  await app.tap('戻る')

  for (const [chapter, source] of [
    ['Chapter 2', 'Chapter 3'],
    ['Chapter 1', '辞書の例文'],
  ]) {
    await app.setCurrentChapter(chapter)
    await app.study('本全体を学習')
    await expect(app.byId('sentence-source')).toHaveText(source)
    await expect(app.byId('highlight')).toHaveText('wick')
    await expect(app.text('読み進めると表示されます')).toBeVisible({
      visible: source === '辞書の例文',
    })
    for (let i = 0; i < 2; i++) await app.tap('戻る')
  }
})

test('a later chapter warns of spoilers, and the last has no next one', async ({
  app,
}) => {
  await app.tap(/^Chapter 3/)
  await expect(app.text('ネタバレにご注意ください')).toBeVisible()
  await app.tap('キャンセル')
  await app.setCurrentChapter('Chapter 3')
  await expect(app.button('次の章を予習')).toBeHidden()
  await app.study(/^Chapter 3/)
  await expect(app.text('1 / 20')).toBeVisible()
})

test("undo restores the word, the daily count and the day's activity", async ({
  app,
}) => {
  const profile = await app.stored('profile')
  await app.study()
  const [word] = await app.answer('覚える')
  await expect(app.text('今日の新出語 残り19語')).toBeVisible()
  await app.tap('ひとつ前のカードに戻る')
  await expect(app.byId('headword')).toHaveText(word)
  await expect(app.text('今日の新出語 残り20語')).toBeVisible()
  expect([await app.stored('words'), await app.stored('profile')]).toEqual([
    [],
    profile,
  ])
})

test('a failed write is reported, and the card stays', async ({
  app,
  page,
}) => {
  await app.study()
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await app.tap('覚える')
  await expect(app.text('保存できませんでした')).toBeVisible()
  await expect(app.text('1 / 20')).toBeVisible()
})
