import { expect, SAMPLE, test } from './support/app'
import {
  CHAPTERS,
  LONG_BOOK,
  SAMPLE_EPUB,
  SAMPLE_PDF,
  SCAN,
} from './support/books'

const ROWS = CHAPTERS.map(
  ({ title }) => new RegExp(`^${title}.*知らない単語 \\d+語.*\\d\\d\\.\\d%`),
)

test('acceptance 2: a text file gives three chapters, each with its coverage', async ({
  app,
}) => {
  await app.start()
  await app.importBook()
  await expect(app.byId('chapter-row')).toHaveText(ROWS)
})

test('acceptance 3: a PDF with no text layer is refused, and nothing is saved', async ({
  app,
}) => {
  await app.start()
  await app.pick(SCAN)
  await expect(app.text('テキストを読み取れませんでした')).toBeVisible()
  await expect(app.text('文字のデータがありません')).toBeVisible()
  await app.tap('戻る')
  await expect(app.text('本を取り込んでください')).toBeVisible()
  expect([await app.stored('books'), await app.stored('content')]).toEqual([
    [],
    [],
  ])
})

for (const file of [SAMPLE, SAMPLE_EPUB, SAMPLE_PDF])
  test(`acceptance 12: offline, ${file.name} is imported and studied, and only the lookup fails`, async ({
    app,
    context,
    baseURL,
  }) => {
    const requests = []
    context.on('request', (request) =>
      requests.push(`${request.method()} ${request.url()}`),
    )
    await app.start()
    await expect(app.button('本を取り込む')).toBeVisible()
    await context.setOffline(true)

    await app.pick(file)
    await app.tap('書籍情報を調べる')
    await expect(app.text('オフラインです')).toBeVisible()
    await app.tap('保存して開く')
    await expect(app.byId('chapter-row')).toHaveText(ROWS)
    await app.study()
    const [lemma] = await app.answer('覚える')
    expect(await app.stored('words')).toMatchObject([{ lemma }])

    const ownFile = new RegExp(
      `^GET ${baseURL}/($|_expo/static/|assets/|favicon.ico$|metadata.json$)`,
    )
    expect(requests.length).toBeGreaterThan(2)
    expect(requests.filter((request) => !ownFile.test(request))).toEqual([])
  })

test('the same file is not imported twice', async ({ app }) => {
  await app.start()
  await app.importBook()
  await app.tap('戻る')
  await app.pick(SAMPLE)
  await expect(app.text('この本は取り込み済みです')).toBeVisible()
  expect(await app.stored('books')).toHaveLength(1)
})

test('a left-out piece shows its length, and can be put back', async ({
  app,
}) => {
  await app.start()
  await app.pick({
    name: 'mill.txt',
    bytes: [
      'Preface',
      'The heron waited there.',
      ...CHAPTERS.flatMap(({ title, text }) => [title, text]),
    ].join('\n\n'),
  })
  await expect(app.byId('left-out-piece')).toHaveText([/^Preface4語本文に戻す/])
  await app.tap('本文に戻す')
  await expect(app.text(/^全4章/)).toBeVisible()
  await app.tap('保存して開く')
  await expect(app.byId('chapter-row')).toHaveText([/^Preface/, ...ROWS])
})

test('a title that is erased letter by letter stays as it was', async ({
  app,
  page,
}) => {
  await app.start()
  await app.pick(SAMPLE)
  const field = page.getByLabel('タイトル')
  const title = await field.inputValue()
  await field.press('End')
  for (let left = title.length; left > 0; left--) await field.press('Backspace')
  await expect(app.text('タイトルを入力してください')).toBeVisible()
  await app.tap('戻る')
  await expect.poll(() => app.stored('books')).toMatchObject([{ title }])
})

test('the same book from another file is added with a notice', async ({
  app,
}) => {
  await app.start()
  await app.importBook(SAMPLE_EPUB)
  await app.tap('戻る')
  await app.pick({
    name: SAMPLE_EPUB.name,
    bytes: Buffer.concat([SAMPLE_EPUB.bytes, Buffer.alloc(1)]),
  })
  await expect(app.text('同じタイトルの本が本棚にあります')).toBeVisible()
})

test('an empty text file is called empty', async ({ app }) => {
  await app.start()
  await app.pick({ name: 'empty.txt', bytes: '' })
  await expect(app.text('ファイルの中身が空です')).toBeVisible()
})

test('a book with no headings says that its parts are not chapters', async ({
  app,
}) => {
  await app.start()
  await app.importBook({
    name: 'plain.txt',
    bytes: `${CHAPTERS[0].text}\n\n`.repeat(45),
  })
  await expect(app.byId('chapter-row')).toHaveText([
    /^パート1（0–/,
    /^パート2（.*100%）/,
  ])
  await expect(app.text('パートは本の章とは一致しません')).toBeVisible()
})

test.describe('a long import', () => {
  test.beforeEach(async ({ app, page }) => {
    // Until the next load, the import stops where it first lets the screen draw past 10%.
    await app.start()
    await expect(app.button('本を取り込む')).toBeVisible()
    await page.evaluate(() => {
      const { setTimeout } = window
      window.setTimeout = function later(resume, ms, ...rest) {
        const share = document.querySelector('[aria-valuenow]')?.ariaValueNow
        return ms === 0 && share > 10
          ? setTimeout(resume, 300, ...rest)
          : setTimeout(resume, ms, ...rest)
      }
    })
    await app.pick(LONG_BOOK)
    await expect(app.text(/^[1-8]\d%$/)).toBeVisible()
  })

  test('can be cancelled, and leaves nothing', async ({ app }) => {
    await app.tap('キャンセル')
    await expect(app.text('本を取り込んでください')).toBeVisible()
    expect(await app.stored('content')).toEqual([])
  })

  test('that is cut off shows as failed, and Retry finishes it', async ({
    app,
    page,
  }) => {
    await page.goto('/')
    await expect(app.text('取り込みが中断されました')).toBeVisible()
    await app.tap('再試行')
    await expect(app.text(/^全300章/)).toBeVisible({ timeout: 60_000 })
  })
})
