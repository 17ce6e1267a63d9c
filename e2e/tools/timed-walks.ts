// The walks follow one another. `time` takes a step's name, its action, and a text that shows it done.

/** How often a round repeats each tap of the study loop. */
const TAPS = 5

const SORTING_ROW = /知っている選ぶ|学習中$/
const WORDS_LEFT = /あと\d/
const ENGLISH = /[a-z]{3}/

const search = (page, query) => () => page.getByRole('searchbox').fill(query)

async function answerCards({ app, page, time }) {
  const ownSentences = page.getByRole('radio', { name: /^この.の例文$/ })
  for (let card = 1; card <= 2 * TAPS; card++) {
    if (card % 2 === 0) {
      const word = app.byId('sentence').first().locator('[role]').first()
      await time('Tap a word', () => app.press(word), /./)
    } else if (await ownSentences.isVisible())
      await time(
        "This chapter's sentences",
        () => app.press(ownSentences),
        ENGLISH,
      )
    const [step, label] =
      card % 4 < 2 ? ['"Know it"', '知っている'] : ['"Learn"', '覚える']
    await time(step, () => app.tap(label), new RegExp(`^${card + 1} / `))
  }
}

async function prepareChapter({ app, page, time }) {
  const book = app.byId('book-card').first().getByRole('button').first()
  await time('Book detail', () => app.press(book), /知らない単語 \d/)
  await time('Set current chapter', () => app.tap(/を設定$/), /選んでください/)
  await app.tap('戻る')
  await time(
    'Unrecognised words',
    () => app.tap('辞書にない語・名前'),
    /名前にする/,
  )
  await app.tap('戻る')
  await app.tap('この本の単語を検索')
  await time('Search in the book', search(page, 'con'), SORTING_ROW)
  await time('Search in the book, Japanese', search(page, 'する'), /する/)
  await app.tap('戻る')
  await time('Whole-book list', () => app.tap('本全体を学習'), SORTING_ROW)
  const know = page.getByRole('checkbox', { name: '知っている' }).first()
  await time('"Already know"', () => app.press(know), WORDS_LEFT)

  for (let tap = 0; tap < TAPS; tap++) {
    await app.tap('戻る')
    await time('Chapter preview', () => app.tap(/^次の.*を予習$/), SORTING_ROW)
  }
  await time('Order of appearance', () => app.choose('出てくる順'), ENGLISH)
  await app.choose(/^この.*で多い順$/)
  await time('Expressions tab', () => app.openTab(/^熟語/), SORTING_ROW)
  await app.openTab(/^単語、/)

  await time('First card', () => app.tap(/語を学習$/), /この.*に\d/)
  await answerCards({ app, page, time })
  await app.tap('戻る')
  await time('Back to the new coverage', () => app.tap('戻る'), /\d/)
  await time('Back to the Library', () => app.tap('戻る'), WORDS_LEFT)
}

async function review({ app, time }) {
  await time('Review', () => app.openTab('復習'), /辞書の例文/)
  for (let tap = 0; tap < TAPS; tap++) {
    await time('Reveal', () => app.tap('意味を見る'), /もう一度/)
    await time('Grade', () => app.tap(/^思い出せた/), /意味を見る/)
  }
}

async function lookThroughWords({ app, page, time }) {
  await time('Word list', () => app.openTab('単語'), /[a-z]{3}.*(中|済み)$/)
  await time('Search in the words', search(page, 'con'), /con.*(中|済み)$/)
  await time(
    'Search in the words, Japanese',
    search(page, 'する'),
    /する.*(中|済み)$/,
  )
  const row = app.byId('word-row').first()
  await time('Word detail', () => app.press(row), /単語を削除/)
  await app.tap('閉じる')
}

async function exportWords({ app, time }) {
  await time('Stats', () => app.openTab('記録'), /直近12週間/)
  await time('Settings', () => app.openTab('設定'), /目標カバー率/)
  await time('Export screen', () => app.tap('単語の書き出し'), /を書き出します/)
  await time('Export of every word', () => app.tap('書き出す'), /^書き出す$/)
}

export const WALKS = [prepareChapter, review, lookThroughWords, exportWords]
