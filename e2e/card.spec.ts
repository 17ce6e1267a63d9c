import { word } from '../__tests__/support/words'
import { expect, test } from './support/app'

const LONG = `${'They walked on and talked of the old days, '.repeat(6)}until a goblet fell, ${'and then they all went home and had their tea, '.repeat(5)}by the hearth.`

const STORY = {
  name: 'story.txt',
  bytes: `Chapter 1

The gaunt farmer kept his cows in a shed. In spite of the rain, Nora would not put up with the mud.

A lantern hung in the barn. The lantern was old. Nobody lit the lantern.

${LONG}

He gave a faint smile and spoke faintly of the orchard. They failed for want of money.

Chapter 2

She shed bitter tears. He took the lantern to the cliff.
`,
}

/** Opens one card of the first chapter's reader, from the book's search. */
async function studyOnly({ app, page }, lemma) {
  await app.tap('この本の単語を検索')
  await page.getByRole('searchbox').fill(lemma)
  await app.press(app.pile(lemma, '選ぶ'))
  await app.tap(/^選んだ.*を学習/)
  await expect(app.byId('headword')).toHaveText(lemma)
}

const wordIn = (app, text) =>
  app.byId('sentence').getByText(text, { exact: true }).first()

test.beforeEach(async ({ app }) => {
  await app.start()
  await app.importBook(STORY)
})

test('a tapped word gives its meaning and can be picked, and nothing moves', async ({
  app,
  page,
}) => {
  await studyOnly({ app, page }, 'shed')
  await expect(app.byId('gloss')).toContainText('小屋')
  await expect(app.byId('sentence-sense')).toHaveText([/小屋/, /流す/])
  await expect(app.byId('example-highlight')).toHaveText(/^shed/)
  await expect(app.byId('lacked-word').getByText('gaunt')).toBeVisible()
  await expect(app.byId('lacked-word').getByText('his')).toBeHidden()

  const place = await app.byId('sentence').first().boundingBox()
  await app.press(wordIn(app, 'cows'))
  await expect(app.byId('look-up-word')).toHaveText('cow')
  await app.press(wordIn(app, 'gaunt'))
  await expect(app.byId('look-up-gloss')).toContainText('やせ')
  expect(await app.byId('sentence').first().boundingBox()).toEqual(place)

  const picked = async () =>
    (await app.stored('words')).find(({ lemma }) => lemma === 'gaunt')
  await app.press(app.pile('gaunt', '選ぶ'))
  await expect.poll(picked).toMatchObject({ state: 'new' })
  expect(await picked()).not.toHaveProperty('sourceChapterIndex')
  expect((await app.profile()).newAddedToday).toBe(0)
  await app.press(app.pile('gaunt', '選ぶ'))
  await expect.poll(picked).toBeUndefined()
  await app.tap('単語の意味を閉じる')
  await expect(app.byId('look-up')).toBeHidden()
  await expect(app.byId('headword')).toHaveText('shed')
})

test('a keyboard reaches each word, with names and phrases as such', async ({
  app,
  page,
}) => {
  await studyOnly({ app, page }, 'mud')
  const press = async (name) => {
    await app.button(name).focus()
    await page.keyboard.press('Enter')
  }
  await press('Chapter 1、 この文の単語を調べる')
  await expect(app.byId('look-up')).toBeVisible()
  while (await app.button('前の単語').isEnabled()) await press('前の単語')
  const met = new Map()
  for (;;) {
    met.set(
      await app.byId('look-up-word').innerText(),
      await app.byId('look-up').innerText(),
    )
    if (await app.button('次の単語').isDisabled()) break
    await press('次の単語')
  }
  expect(met.get('in spite of')).toContain('かかわらず')
  expect(met.get('Nora')).toContain('名前')
  expect([...met.keys()]).toEqual(
    expect.arrayContaining(['rain', 'put up with']),
  )
})

test('a double tap on a word leaves its meaning open, also over a sheet', async ({
  app,
}) => {
  await app.tap('今の章を予習')
  await app.tap(/^gaunt、/)
  await app.doubleTap(wordIn(app, 'cows'), 200, app.byId('look-up'))
  await expect(app.byId('look-up-word')).toHaveText('cow')
  expect(await app.stored('words')).toEqual([])
  await app.tap('単語の意味を閉じる')
  await expect(app.byId('headword')).toHaveText('gaunt')
})

test('a long sentence opens in full', async ({ app, page }) => {
  await studyOnly({ app, page }, 'goblet')
  await expect(app.byId('sentence')).toHaveText(/^….*goblet.*…$/)
  await app.tap('全文を表示')
  await expect(app.byId('sentence')).toHaveText(LONG)
})

test("the prepared chapter's own sentences are one tap away", async ({
  app,
}) => {
  await app.tap('次の章を予習')
  await app.tap(/^lantern、/)
  await expect(app.byId('sentence-source')).toHaveText(
    Array(3).fill('Chapter 1'),
  )
  await app.choose('この章の例文')
  await expect(app.byId('sentence')).toHaveText([
    'He took the lantern to the cliff.',
  ])
})

async function review({ app, page }, lemma) {
  const [{ id }] = await app.stored('books')
  const due = { state: 'learning', dueAt: '2020-01-01T00:00:00.000Z' }
  const record = word(lemma, { ...due, sourceBookId: id })
  await app.start({}, { [`words/${lemma}`]: record })
  await page.goto('/review')
}

test('before the reveal, other words can be looked up but none gives the answer', async ({
  app,
  page,
}) => {
  await review({ app, page }, 'faint')
  await app.press(wordIn(app, 'orchard'))
  await expect(app.byId('look-up-gloss')).toContainText('果樹園')
  await app.press(wordIn(app, 'faintly'))
  await expect(app.byId('look-up')).toContainText('答えに関わる語です')
  await expect(app.text(/かすか/)).toHaveCount(0)
  expect(await page.getByTestId('gloss').boundingBox()).toBeNull()
  await app.tap('意味を見る')
  await expect(app.byId('gloss')).toContainText('かすか')
  await expect(app.byId('look-up-gloss')).toContainText('かすか')
})

test("an expression's card highlights all of it", async ({ app, page }) => {
  await review({ app, page }, 'put up with')
  await expect(app.byId('highlight')).toHaveText('put up with')
  await app.tap('意味を見る')
  await expect(app.byId('example-highlight')).toHaveText('put up with')
})
