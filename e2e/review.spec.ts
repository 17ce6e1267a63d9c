import { word } from '../__tests__/support/words'
import { expect, test } from './support/app'

const [MINUTE, DAY] = [60_000, 86_400_000]
const DUE = '2027-03-09T00:00:00.000Z'

const dueAtStage = (stage) => ({
  'words/lantern': word('lantern', {
    state: 'review',
    stage,
    dueAt: DUE,
    addedAt: DUE,
  }),
})

// In Tokyo the 10th has just begun; in UTC it is still the 9th.
test.beforeEach(({ page }) =>
  page.clock.install({ time: '2027-03-10T00:05+09:00' }),
)

async function gradedWord(app) {
  const [[graded], [log]] = [
    await app.stored('words'),
    await app.stored('review-logs'),
  ]
  return { ...graded, wait: Date.parse(graded.dueAt) - Date.parse(log.at) }
}

test('acceptance 8: Good takes stage 2 to stage 3, due in 7 days', async ({
  app,
}) => {
  await app.start({}, dueAtStage(2))
  await app.tap('今日の復習 1語')
  await expect(app.byId('highlight')).toHaveText('lantern')
  await expect(app.byId('gloss')).toBeHidden()
  await app.grade('思い出せた 7日後')
  await expect(app.text('今日の復習は完了')).toBeVisible()
  await expect(app.text('次の復習は 3月17日 0:0')).toBeVisible()
  expect(await gradedWord(app)).toMatchObject({ stage: 3, wait: 7 * DAY })
})

test('acceptance 9: Again takes stage 4 to stage 0, and the card returns in 10 minutes', async ({
  app,
  page,
}) => {
  await app.start({}, dueAtStage(4))
  await app.openTab('復習')
  await app.grade('もう一度 10分後')
  await expect(app.text('今日の復習は完了')).toBeVisible()
  await app.openTab('本棚')
  await app.tap('今日の復習 0語')
  expect(await gradedWord(app)).toMatchObject({
    stage: 0,
    state: 'learning',
    lapses: 1,
    wait: 10 * MINUTE,
  })
  await page.clock.fastForward(10 * MINUTE)
  await expect(app.byId('headword')).toHaveText('lantern')
})

test('acceptance 10: the streak counts to yesterday, and a review adds today', async ({
  app,
  page,
}) => {
  await app.start({ activityDays: ['2027-03-08', '2027-03-09'] }, dueAtStage(2))
  await app.openTab('記録')
  await expect(page.getByLabel('連続学習 2日')).toBeVisible()
  await app.openTab('復習')
  await app.grade('難しい 1.5日後')
  await app.openTab('記録')
  await expect(page.getByLabel('連続学習 3日')).toBeVisible()
  await expect(page.getByLabel('3月10日 復習1回')).toBeVisible()
})

test('an app left open overnight turns to the new day', async ({
  app,
  page,
}) => {
  await app.start({}, dueAtStage(0))
  await app.openTab('復習')
  await app.grade('思い出せた 1日後')
  await app.openTab('本棚')
  await expect(app.button('今日の復習 0語')).toBeVisible()
  await page.clock.fastForward(DAY)
  await expect(app.button('今日の復習 1語')).toBeVisible()
  await expect(app.text('連続1日')).toBeVisible()
  await page.clock.fastForward(DAY)
  await expect(app.text('連続0日')).toBeVisible()
})

test("a card that falls due later today is in the morning's review, as the Library says", async ({
  app,
}) => {
  const { 'words/lantern': due } = dueAtStage(2)
  const tonight = { ...due, gradedAt: DUE, dueAt: '2027-03-10T12:00:00.000Z' }
  await app.start({}, { 'words/lantern': tonight })
  await app.tap('今日の復習 1語')
  await expect(app.byId('headword')).toHaveText('lantern')
})
