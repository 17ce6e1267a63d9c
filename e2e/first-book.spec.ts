import { expect, test } from './support/app'
import { CHAPTERS, SAMPLE_EPUB } from './support/books'

test('acceptance 1: after the level check, the Library is empty and offers an import', async ({
  app,
}) => {
  await app.onboard(5000)
  await expect(app.text('本を取り込んでください')).toBeVisible()
  await expect(app.button('本を取り込む')).toBeVisible()
  expect(await app.profile()).toMatchObject({ levelRank: 5000 })
})

test('guessing lowers the level, and the reader may choose another', async ({
  app,
}) => {
  await app.startLevelCheck()
  await app.answerLevelCheck(() => true)
  await expect(app.byId('level-result')).toHaveText('12,000語')
  await expect(app.text('1段階下げています')).toBeVisible()
  await app.choose(/^8,000語/)
  await app.tap('このレベルにする')
  await app.openTab('設定')
  await expect(app.button('語彙レベル、8,000語')).toBeVisible()
})

test('a new reader imports a book, studies it, and finds it all after a reload', async ({
  app,
  page,
}) => {
  await app.onboard()
  await app.pick(SAMPLE_EPUB)
  await expect(page.getByLabel('タイトル')).toHaveValue('The Lantern Keeper')
  await expect(app.text(/^Preface/)).toBeVisible()
  await page.getByLabel('タイトル').fill('<b>灯台守</b>')
  await app.tap('保存して開く')
  await expect(app.text(/^あと\d+語$/)).toBeVisible()

  await app.study()
  await expect(app.byId('gloss')).toHaveText(/[ぁ-鿿]/)
  expect(CHAPTERS[0].text).toContain(
    await app.byId('sentence').first().innerText(),
  )
  const words = [
    ...(await app.answer('覚える', 2)),
    ...(await app.answer('知っている')),
  ]

  await page.goto('/')
  await expect(app.byId('book-card')).toContainText(
    /<b>灯台守<\/b>.*取り込み済み.*カバー率 \d\d\.\d%あと\d+語（うち学習中2語）/,
  )
  await expect(app.text('連続1日')).toBeVisible()
  await expect(app.button('今日の復習 2語')).toBeVisible()
  await app.openTab('単語')
  await expect(app.byId('row-lemma')).toHaveText(words.reverse())
})
