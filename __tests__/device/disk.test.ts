import { Directory, File, Paths } from 'expo-file-system'

import { deletionActions } from '@/controllers/deletion'
import { launchActions, launchStore } from '@/controllers/launch'
import { profileActions } from '@/controllers/stores/profile.store'
import { findWord, wordActions } from '@/controllers/stores/vocabulary.store'
import { openDisk } from '@/services/device/disk'
import { newId } from '@/services/device/ids'
import { BACKED_UP_STORES, PRIVATE_STORES } from '@/services/storage/disk'

import { mmkvFaults, mmkvFiles } from '../support/mmkv-stand-in'
import { answer, importBook, shownState } from '../support/running-app'

jest.mock('react-native-mmkv', () =>
  jest.requireActual('../support/mmkv-stand-in'),
)

const PRIVATE_FOLDER = '/mock/document/on-device'

beforeEach(() => {
  mmkvFiles.clear()
  mmkvFaults.isDiskFull = false
})
afterEach(() => jest.restoreAllMocks())

it.each([
  ...[...PRIVATE_STORES, 'content/one/chapters'].map((store) => [
    store,
    PRIVATE_FOLDER,
  ]),
  ...BACKED_UP_STORES.map((store) => [store, 'mmkv']),
])('keeps %s in %s', async (store, folder) => {
  await (await openDisk()).read(store, 'key')
  expect(mmkvFiles.get(`${folder}/${store}`).recoveryStrategy).toBe(
    'recover-on-error',
  )
})

it('writes, lists and removes records', async () => {
  const disk = await openDisk()
  await disk.write('words', 'a', '1')
  await disk.write('words', 'b', '2')
  await disk.write('words', 'a', undefined)
  await disk.write('words', 'never there', undefined)
  expect(await disk.readAll('words')).toEqual([['b', '2']])
  await disk.clear('words')
  expect(await disk.readAll('words')).toEqual([])
})

it("removes one book's files, or every book's", async () => {
  const disk = await openDisk()
  for (const id of ['one', 'one2']) {
    await disk.writeSource(id, new Uint8Array([7]))
    await disk.write(`content/${id}/chapters`, '0', 'text')
  }
  await disk.removeBook('one')
  expect(new Directory(Paths.document, 'on-device/content/one').exists).toBe(
    false,
  )
  expect([...(await disk.readSource('one2'))]).toEqual([7])
  expect(await disk.read('content/one2/chapters', '0')).toBe('text')

  await disk.removeAllBooks()
  expect(new Directory(Paths.document, 'on-device/content').exists).toBe(false)
})

it("refuses a file's copy of which only a part was written", async () => {
  const { write } = File.prototype
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 1))
  })
  const disk = await openDisk()
  await expect(disk.writeSource('one', new Uint8Array(9))).rejects.toThrow()
})

describe('the app on MMKV', () => {
  const [SENTENCE, TITLE] = ['brass lantern', 'Lantern Keeper']
  let bookId

  async function restart() {
    launchActions.dismissLoss()
    await launchActions.open(openDisk, newId)
    return launchStore.getState()
  }

  const isOnDisk = (path) =>
    !path.includes('/content/') ||
    new Directory(`file://${path}`).parentDirectory.exists
  const filesHolding = (text) =>
    [...mmkvFiles]
      .filter(([path, file]) => file.holds(text) && isOnDisk(path))
      .map(([path]) => path.split('/').pop())

  beforeEach(async () => {
    await restart()
    await profileActions.update({ levelRank: 2000 })
    bookId = await importBook()
    await answer('lantern', 'learn', bookId)
  })

  it('leaves no byte of a deleted book but the kept sentence, which goes with its word', async () => {
    expect(filesHolding(TITLE)).toContain('books')
    await deletionActions.deleteBook(bookId)
    expect(filesHolding(TITLE)).toEqual([])
    expect(filesHolding(SENTENCE)).toEqual(['kept-sentences'])
    await wordActions.remove('lantern')
    expect(filesHolding(SENTENCE)).toEqual([])
  })

  it('leaves no byte of anything once all data is deleted', async () => {
    await deletionActions.deleteBook(bookId)
    await importBook()
    await deletionActions.deleteEverything()
    expect(['lantern', TITLE, 'levelRank'].flatMap(filesHolding)).toEqual([])
    expect(await restart()).toEqual({ status: 'ready', damagedRecords: 0 })
  })

  it('does not show a word as deleted when a full disk refuses that', async () => {
    mmkvFiles.get('mmkv/words').fill()
    mmkvFaults.isDiskFull = true
    expect((await wordActions.remove('lantern')).failure).toBe('write-failed')
    expect(findWord('lantern')).toBeDefined()
  })

  it('loses only what came after it was last in the background, and says so once', async () => {
    await launchActions.secure()
    await answer('hearth', 'learn', bookId)
    mmkvFiles.get('mmkv/words').damageEnd()
    expect((await restart()).lostChanges).toBe(true)
    expect(Object.keys(shownState().words)).toEqual(['lantern'])
    expect((await restart()).lostChanges).toBeUndefined()
  })

  it('reports no loss after a backup is restored', async () => {
    for (const path of mmkvFiles.keys())
      if (path.startsWith(PRIVATE_FOLDER)) mmkvFiles.delete(path)
    expect(await restart()).toEqual({ status: 'ready', damagedRecords: 0 })
    expect(findWord('lantern')).toBeDefined()
  })

  it('undoes nothing by an old journal that damage brought back', async () => {
    const journal = mmkvFiles.get(`${PRIVATE_FOLDER}/journal`)
    const { remove } = journal
    jest.spyOn(journal, 'remove').mockImplementationOnce((key) => {
      journal.fill()
      return remove(key)
    })
    await answer('hearth', 'learn', bookId)
    journal.damageEnd()
    expect(journal.contains('commit')).toBe(true)
    await restart()
    expect(findWord('hearth')).toBeDefined()
  })
})
