import { word } from '../__tests__/support/words'
import { expect, test } from './support/app'
import { LONG_BOOK } from './support/books'
import { seed } from './support/database'
// What the first release wrote. It counted Mrs. Reed as four reeds in chapter 1.
import library from './support/format-1-library.json'

const storedBefore = (store) =>
  Object.keys(library)
    .filter((key) => key.startsWith(`${store}/`))
    .sort()
    .map((key) => library[key])

test('a format 1 library opens with its words and reviews, and offers the name no more', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2027-01-07T09:00+09:00' })
  await seed(page, library)
  await page.goto('/')
  await expect(app.text('連続2日')).toBeVisible()
  await expect(app.text('今日の復習 1語')).toBeVisible()
  expect(await app.stored('words')).toMatchObject(storedBefore('words'))
  expect(await app.stored('review-logs')).toEqual(storedBefore('review-logs'))

  await app.openTab('単語')
  for (const lemma of ['lantern', 'hearth', 'shawl'])
    await expect(app.text(lemma)).toBeVisible()
  await app.openTab('復習')
  await expect(app.byId('headword')).toHaveText('hearth')
  await expect(page.getByText('kept a lantern by the').first()).toBeVisible()

  const [{ id }] = storedBefore('books')
  await page.goto(`/book/${id}/preview?chapter=0`)
  await expect(app.text(/^hearth$/)).toBeVisible()
  await expect(app.text(/^reed$/)).toBeHidden()
  await page.goto(`/book/${id}/preview?chapter=1`)
  await expect(app.text(/^reed$/)).toBeVisible()
})

test('stale counts are rebuilt with progress, on the shelf, in the book, in a review and in an export', async ({
  app,
  page,
}) => {
  await app.start()
  await app.importBook(LONG_BOOK)
  const [{ id }] = await app.stored('books')
  const index = `content/${id}/lemmas`
  const progress = page.getByRole('progressbar', {
    name: '単語を数え直しています',
  })
  const browser = await page.context().newCDPSession(page)
  const slowDown = (rate) =>
    browser.send('Emulation.setCPUThrottlingRate', { rate })

  const figures = app.text(/\d\.\d%/).first()
  const dueAt = '2020-01-01T00:00:00.000Z'
  const due = word('lantern', { state: 'learning', dueAt, sourceBookId: id })

  for (const [address, result, button] of [
    ['/', figures],
    [`/book/${id}`, figures],
    ['/review', app.byId('sentence')],
    ['/export', app.button('書き出す'), '書き出す'],
  ]) {
    await seed(page, { [`${index}/stamp`]: 'stale', 'words/lantern': due })
    await slowDown(4)
    await page.goto(address)
    if (button) await app.tap(button)
    await expect(progress).toBeVisible()
    await slowDown(1)
    await expect(progress).toBeHidden()
    await expect(result).toBeVisible()
    await expect
      .poll(() => app.stored(index))
      .toContainEqual(expect.stringMatching(/^\d+\//))
  }
})
