import { readFileSync } from 'node:fs'

import { render, userEvent } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import * as Notifications from 'expo-notifications'
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'
import { speak } from 'expo-speech'
import { AccessibilityInfo, Modal } from 'react-native'

import { Busy } from '@/components/ui/notice'
import { launchActions } from '@/controllers/launch'
import { profileActions } from '@/controllers/stores/profile.store'
import { shelfStore } from '@/controllers/stores/shelf.store'
import { studyActions } from '@/controllers/study'
import { openDisk } from '@/services/device/disk'
import { newId } from '@/services/device/ids'
import { metadataLookup } from '@/services/device/metadata'
import { dictionary } from '@/services/dictionary/bundled'

import { EMMA, metadataStandIn } from '../support/metadata-stand-in'
import { offerFile } from '../support/picker'

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const sees = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen()

async function tap(label) {
  await wait(400)
  await userEvent.press(await screen.findByLabelText(label))
}

async function importSample() {
  offerFile(
    'lantern.txt',
    readFileSync('samples/the-lantern-keeper.txt', 'utf8'),
  )
  await tap('本を取り込む')
  await sees('取り込みました')
}

beforeEach(async () => {
  jest.clearAllMocks()
  await launchActions.open(openDisk, newId)
  await profileActions.update({ levelRank: 3000 })
  renderRouter('./app')
  await sees('本を取り込んでください')
})

it("imports, studies, exports and deletes through the phone's own modules", async () => {
  await importSample()
  await tap('保存して開く')
  await tap('今の章を予習')
  await tap(/語を学習$/)
  const { children: lemma } = (await screen.findByTestId('headword')).props
  await tap(/発音を聞く/)
  expect(speak.mock.calls).toEqual([[lemma, expect.anything()]])
  await tap('覚える')
  for (let i = 0; i < 3; i++) await tap('戻る')

  await tap('復習')
  await tap('意味を見る')
  await tap(/^思い出せた/)
  await sees('今日の復習は完了')
  await tap('単語')
  await sees(lemma)
  await tap('記録')
  expect(await screen.findByLabelText('連続学習 1日')).toBeOnTheScreen()

  await tap('設定')
  await tap('単語の書き出し')
  await tap('書き出す')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  const exported = new File(shareAsync.mock.lastCall[0])
  expect(await exported.text()).toContain(`\r\n${lemma},`)

  await tap('戻る')
  await tap('すべてのデータを削除')
  await tap('すべて削除する')
  await sees('読む前に、その本の単語を')
  expect(exported.exists).toBe(false)
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
})

it('asks about a word inside its sheet, since iOS freezes on nested Modals', async () => {
  await act(() => studyActions.answer(dictionary.find('lantern'), 'learn', {}))
  await tap('単語')
  await tap(/^lantern、/)
  await tap('単語を削除')
  await sees('この単語を削除しますか？')
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
  await tap('削除する')
  await sees('まだ単語がありません')
})

it("speaks a looked-up word, inside the sheet's own Modal", async () => {
  await act(() => studyActions.answer(dictionary.find('lantern'), 'learn', {}))
  await tap('単語')
  await tap(/^lantern、/)
  await tap(/この文の単語を調べる$/)
  await tap('次の単語')
  const { children: word } = screen.getByTestId('look-up-word').props
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(new RegExp(`^${word}、 .`)),
  )
  expect(screen.queryAllByRole('link')).toEqual([])
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
})

// The native Switch, ActivityIndicator and Text are handed their props as they are, and know no aria-live.
it('labels switches, spinners and live text with the props that a phone reads', async () => {
  await tap('設定')
  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    '復習のリマインダー',
  )
  expect(screen.getByText('95%')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  )
  render(<Busy />)
  expect(screen.getByLabelText('読み込み中')).toHaveProp(
    'accessibilityLabel',
    '読み込み中',
  )
})

it('turns the reminder on only with permission', async () => {
  const toggle = async (granted) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted })
    await wait(400)
    await userEvent.press(screen.getByTestId('switch-row'))
  }
  await tap('設定')
  await toggle(false)
  await sees('通知が許可されていません')
  expect(screen.getByRole('switch')).not.toBeChecked()
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()

  await toggle(true)
  expect(screen.getByRole('switch')).toBeChecked()
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
})

describe('looking up details', () => {
  const book = () => shelfStore.getState().books[0]

  async function lookUp(answer) {
    jest
      .spyOn(metadataLookup, 'find')
      .mockImplementation(metadataStandIn(answer).find)
    await importSample()
    const before = book()
    await tap('書籍情報を調べる')
    return before
  }

  it('fills in what is found', async () => {
    await lookUp('record')
    expect(screen.getByLabelText('タイトル')).toHaveDisplayValue('Emma')
    expect(book()).toMatchObject(EMMA)
  })

  it.each([
    ['offline', 0, 'オフラインです'],
    ['silent', 10_000, 'オフラインです'],
    ['empty', 0, '書籍情報は取得できませんでした'],
  ])(
    'keeps the book as typed when the service is %s',
    async (answer, ms, message) => {
      const before = await lookUp(answer)
      await wait(ms)
      await sees(message)
      expect(book()).toEqual(before)
    },
  )

  it('never blocks the import', async () => {
    await lookUp('silent')
    await tap('保存して開く')
    await sees('本全体を学習')
  })
})

it('shows a crash in Japanese, with a way back', async () => {
  jest.spyOn(console, 'error').mockReturnValue()
  await importSample()
  const { books } = shelfStore.getState()
  act(() =>
    shelfStore.setState({ books: [{ ...books[0], currentChapterIndex: 99 }] }),
  )
  await tap('保存して開く')
  await sees('問題が発生しました')
  await tap('本棚に戻る')
  expect(await screen.findByTestId('book-card')).toBeOnTheScreen()
})
