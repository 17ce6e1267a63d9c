import { mkdir } from '@dr.pogodin/react-native-fs'
import { Directory, Paths } from 'expo-file-system'
import { createMMKV } from 'react-native-mmkv'

import { openDisk } from '@/services/device/disk'
import { BACKED_UP_STORES, PRIVATE_STORES } from '@/services/storage/disk'

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}))

async function optionsOf(store) {
  await (await openDisk()).read(store, 'key')
  return createMMKV.mock.lastCall[0]
}

it.each([...PRIVATE_STORES, 'content/one/chapters'])(
  'keeps %s in the folder that the backup skips',
  async (store) => {
    const { path, recoveryStrategy } = await optionsOf(store)
    const [skipped, flags] = mkdir.mock.lastCall
    expect(flags).toEqual({ NSURLIsExcludedFromBackupKey: true })
    expect(skipped).toBe('/mock/document/on-device')
    expect(path.startsWith(skipped)).toBe(true)
    expect(recoveryStrategy).toBe('recover-on-error')
  },
)

it.each(BACKED_UP_STORES)("keeps %s in MMKV's own folder", async (id) => {
  expect(await optionsOf(id)).toEqual({
    id,
    recoveryStrategy: 'recover-on-error',
  })
})

it('writes, lists and removes records', async () => {
  const disk = await openDisk()
  await disk.write('words', 'a', '1')
  await disk.write('words', 'b', '2')
  await disk.write('words', 'a', undefined)
  expect(await disk.readAll('words')).toEqual([['b', '2']])
  await disk.clear('words')
  expect(await disk.read('words', 'b')).toBeUndefined()
})

it("removes one book's files, or every book's", async () => {
  const disk = await openDisk()
  for (const id of ['one', 'one2']) {
    await disk.writeSource(id, new Uint8Array([7]))
    await disk.write(`content/${id}/chapters`, '0', 'text')
  }
  await disk.removeBook('one')
  expect(await disk.readSource('one')).toBeUndefined()
  expect(await disk.read('content/one/chapters', '0')).toBeUndefined()
  expect([...(await disk.readSource('one2'))]).toEqual([7])
  expect(await disk.read('content/one2/chapters', '0')).toBe('text')

  await disk.removeAllBooks()
  expect(new Directory(Paths.document, 'on-device', 'content').exists).toBe(
    false,
  )
})
