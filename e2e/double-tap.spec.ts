import { word } from '../__tests__/support/words'
import { expect, test } from './support/app'

const SLOW_DOUBLE_TAP_MS = 280

test('in the level check, a double tap answers one word', async ({ app }) => {
  await app.startLevelCheck()
  await app.doubleTap(app.button('知っている'), SLOW_DOUBLE_TAP_MS)
  await expect(app.text('2 / 35')).toBeVisible()
})

test('on a card, it answers one card', async ({ app }) => {
  await app.start()
  await app.importBook()
  await app.study()
  await app.doubleTap(app.button('覚える'))
  await expect(app.text('2 / 20')).toBeVisible()
})

test('on 語彙レベル, it opens the choices and makes none', async ({
  app,
  page,
}) => {
  await app.start({ levelRank: 8000 })
  await app.openTab('設定')
  await app.doubleTap(app.button(/^語彙レベル/), 100, app.button('閉じる'))
  await expect(page.getByRole('radio', { name: /^8,000語/ })).toBeChecked()
})

test("on any row of the word list, it opens the word's sheet and does no more", async ({
  app,
}) => {
  const words = [
    'lantern',
    'hearth',
    'gorse',
    'wick',
    'ember',
    'shawl',
    'broth',
    'gaunt',
  ].map((lemma) => word(lemma, { state: 'review', stage: 5 }))
  await app.start(
    {},
    Object.fromEntries(words.map((own) => [`words/${own.lemma}`, own])),
  )
  await app.openTab('単語')
  for (const { lemma } of words) {
    await app.doubleTap(
      app.button(new RegExp(`^${lemma}、`)),
      200,
      app.button('単語を削除'),
    )
    await app.tap('閉じる')
    await expect(app.button('閉じる')).toBeHidden()
  }
  expect(await app.stored('words')).toMatchObject(
    words.map(() => ({ state: 'review', stage: 5 })),
  )
})

test("on a preview's rows, it marks no name", async ({ app }) => {
  await app.start()
  await app.importBook()
  await app.tap('今の章を予習')
  for (const row of [5, 6, 7]) {
    await app.doubleTap(
      app.byId('row-lemma').nth(row),
      200,
      app.byId('headword'),
    )
    await app.tap('閉じる')
    await expect(app.button('閉じる')).toBeHidden()
  }
  expect(await app.stored('books')).toMatchObject([{ names: [] }])
})

test('it does not tick a list that its first half opened', async ({ app }) => {
  await app.start()
  await app.importBook()
  await app.doubleTap(
    app.byId('chapter-row').first().getByText(/%$/),
    200,
    app.byId('word-row').first(),
  )
  expect(await app.stored('words')).toEqual([])
})

test('it does not switch to a tab that its first half uncovered', async ({
  app,
  page,
}) => {
  await app.start()
  await page.goto('/level-check')
  await app.answerLevelCheck(() => false)
  await app.doubleTap(
    app.button('このレベルにする'),
    200,
    page.getByRole('tab', { name: '単語' }),
  )
  await expect(app.text('本を取り込んでください')).toBeVisible()
})

test('steppers and ticks take fast taps', async ({ app }) => {
  await app.start()
  await app.importBook()
  await app.tap('本全体を学習')
  await app.doubleTap(
    app.pile('lantern', '選ぶ'),
    100,
    app.button('選んだ1語を学習'),
  )
  await expect(app.pile('lantern', '選ぶ')).not.toBeChecked()
  for (let i = 0; i < 2; i++) await app.tap('戻る')
  await app.openTab('設定')
  await app.doubleTap(app.button('1日の新出語を増やす'), 100)
  await expect(app.text('30語')).toBeVisible()
})
