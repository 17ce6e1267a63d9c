import { readFileSync } from 'node:fs'

import { expect, test as base } from '@playwright/test'
import Papa from 'papaparse'

import pool from '../../assets/level-check.json'
import { STORAGE_FORMAT } from '../../services/storage/records'
import { seed, stored } from './database'

export const SAMPLE = {
  name: 'The Lantern Keeper.txt',
  bytes: readFileSync('samples/the-lantern-keeper.txt'),
}

const PROFILE = {
  levelRank: 3000,
  targetCoverage: 95,
  dailyNewLimit: 20,
  activityDays: [],
  newAddedToday: 0,
  newAddedDate: '',
}

const BANDS = [1000, 2000, 3000, 5000, 8000, 12_000, 20_000]
/** Longer than a double tap. */
const BETWEEN_TAPS_MS = 320

/** Drives the app as a reader does, by the labels on screen. */
function driverOf(page) {
  const button = (name) => page.getByRole('button', { name, exact: true })
  // Screens behind the current one stay in the page, hidden.
  const inFront = (locator) =>
    locator
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden="true"] *)'))
  const text = (shown) => inFront(page.getByText(shown))
  const byId = (id) => inFront(page.getByTestId(id))

  async function press(control) {
    await page.waitForTimeout(BETWEEN_TAPS_MS)
    await control.click()
  }
  const tap = (name) => press(button(name))

  async function answerLevelCheck(knows) {
    for (let i = 0; i < 35; i++) {
      await expect(text(`${i + 1} / 35`)).toBeVisible()
      const word = await byId('level-word').innerText()
      await tap(knows(word) ? '知っている' : '知らない')
    }
  }

  async function startLevelCheck() {
    await page.goto('/')
    await button('次へ').click()
    await expect(page.getByLabel('3ページ中2ページ目')).toBeVisible()
    await tap('次へ')
    await tap('レベルチェックを始める')
  }

  async function pick({ name, bytes, path }, from = '本を取り込む') {
    const choosing = page.waitForEvent('filechooser')
    await tap(from)
    const mimeType = 'application/octet-stream'
    await (
      await choosing
    ).setFiles(path ?? { name, mimeType, buffer: Buffer.from(bytes) })
  }

  return {
    button,
    text,
    byId,
    press,
    tap,
    pick,
    startLevelCheck,
    answerLevelCheck,
    openTab: (name) => press(page.getByRole('tab', { name })),
    choose: (name) => press(page.getByRole('radio', { name })),
    /** Two taps on one spot. The browser stamps them `gap` ms apart, however busy it is. */
    async doubleTap(control, gap = 200, revealed = undefined) {
      await page.waitForTimeout(BETWEEN_TAPS_MS)
      await control.scrollIntoViewIfNeeded()
      const { x, y, width, height } = await control.boundingBox()
      const spot = {
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
      }
      const input = await page.context().newCDPSession(page)
      const tapAt = async (ms) => {
        for (const type of ['mousePressed', 'mouseReleased'])
          await input.send('Input.dispatchMouseEvent', {
            type,
            timestamp: ms / 1000,
            ...spot,
          })
      }
      const first = Date.now()
      await tapAt(first)
      if (revealed) await expect(revealed).toBeVisible()
      await page.waitForTimeout(400)
      await tapAt(first + gap)
      await page.waitForTimeout(400)
    },
    pile: (lemma, name) =>
      page.getByRole('checkbox', { name: `${lemma}：${name}`, exact: true }),

    async onboard(band = 3000) {
      await startLevelCheck()
      const known = pool.bands.slice(0, BANDS.indexOf(band) + 1).flat()
      await answerLevelCheck((word) => known.includes(word))
      await tap('このレベルにする')
      await expect(text('本を取り込んでください')).toBeVisible()
    },

    /** Ends on Book detail. */
    async importBook(file = SAMPLE) {
      await pick(file)
      await tap('保存して開く')
      await expect(button('本全体を学習')).toBeVisible()
    },

    /** Gives the words answered. */
    async answer(label, times = 1) {
      const words = []
      for (let i = 0; i < times; i++) {
        const word = await byId('headword').innerText()
        words.push(word)
        await tap(label)
        await expect(
          page.getByRole('heading', { name: word, exact: true }),
        ).toBeHidden()
      }
      return words
    },

    async setCurrentChapter(title) {
      await tap('今の章を設定')
      await press(page.getByRole('radio', { name: title, exact: true }))
      await expect(byId('current-chapter')).toHaveText(title)
    },

    async grade(name) {
      await tap('意味を見る')
      await tap(new RegExp(`^${name}`))
      await expect(byId('gloss')).toBeHidden()
    },

    /** From Book detail or the Library, through the preview to the first card. */
    async study(from = '今の章を予習') {
      await tap(from)
      await tap(/語を学習$/)
      await expect(byId('headword')).toBeVisible()
    },

    /** All words, as CSV. */
    async exportWords() {
      await page.goto('/settings')
      await tap('単語の書き出し')
      const downloading = page.waitForEvent('download')
      await tap('書き出す')
      const download = await downloading
      const csv = readFileSync(await download.path(), 'utf8')
      const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data
      return { name: download.suggestedFilename(), csv, rows }
    },

    /** Opens the app as a reader who has done the level check. */
    async start(profile = {}, records = {}) {
      await seed(page, {
        'profile/format': STORAGE_FORMAT,
        'profile/profile': { ...PROFILE, ...profile },
        ...records,
      })
      await page.goto('/')
    },

    stored: (store) => stored(page, store),
    profile: async () =>
      (await stored(page, 'profile')).find((record) => record.activityDays),
  }
}

export const test = base.extend({
  async app({ page }, run) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error))
    await run(driverOf(page))
    expect(errors).toEqual([])
  },
})

export { expect }
