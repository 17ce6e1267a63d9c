import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { pickBookFile } from '@/services/device/book-picker'
import { clearCachedFiles, shareFile } from '@/services/device/files'
import { EXPORT_FORMATS } from '@/services/export/word-table'

import { offerFile } from '../support/picker'

afterEach(() => jest.restoreAllMocks())

describe('the picker', () => {
  it('gives the bytes with their hash, and removes the copy that iOS made', async () => {
    const copy = offerFile('本.txt', 'abc')
    const { value } = await pickBookFile()
    expect(value.name).toBe('本.txt')
    expect([...value.bytes]).toEqual([97, 98, 99])
    expect(value.fingerprint).toMatch(/^ba7816bf8f01cfea[\da-f]{48}$/)
    expect(copy.exists).toBe(false)
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false)
  })

  describe('on Android', () => {
    beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'))
    afterEach(() =>
      expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false),
    )

    it("never holds a large file whole on the Java heap, and leaves the reader's file", async () => {
      const content = Buffer.alloc(9_000_001, 'abcdefg')
      const own = offerFile('big.pdf', new Uint8Array(content))
      jest
        .spyOn(File.prototype, 'bytes')
        .mockRejectedValue(new Error('java.lang.OutOfMemoryError'))
      const { value } = await pickBookFile()
      expect(content.equals(value.bytes)).toBe(true)
      expect(own.exists).toBe(true)
    })

    it('reads a file that comes through a pipe, whose copy is empty', async () => {
      offerFile('cloud.txt', 'abc', null)
      jest
        .spyOn(File.prototype, 'copy')
        .mockImplementation(async (target) => target.create())
      expect([...(await pickBookFile()).value.bytes]).toEqual([97, 98, 99])
    })

    it('refuses a huge file whose size was not given', async () => {
      offerFile('film.pdf', 'abc', null)
      jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => {
        Object.defineProperty(target, 'size', { value: 2 ** 31 })
      })
      expect((await pickBookFile()).failure).toBe('file-too-large')
    })
  })

  it.each([
    ['ios', []],
    ['android', ['application/octet-stream']],
  ])(
    'asks %s for the three formats, and can be cancelled',
    async (platform, extra) => {
      jest.replaceProperty(Platform, 'OS', platform)
      getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null })
      expect((await pickBookFile()).failure).toBe('cancelled')
      expect(getDocumentAsync.mock.lastCall[0].type).toEqual([
        'text/plain',
        'application/epub+zip',
        'application/pdf',
        ...extra,
      ])
    },
  )

  it('refuses a huge file unread', async () => {
    const copy = offerFile('film.pdf', 'abc', 2 ** 31)
    expect((await pickBookFile()).failure).toBe('file-too-large')
    expect(copy.exists).toBe(false)
  })

  it('reports a file that the system cannot hand over', async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error('Failed to copy'))
    expect((await pickBookFile()).failure).toBe('cannot-open')
  })
})

it('shares a UTF-8 file with its BOM and type, replacing the last, until the cache is cleared', async () => {
  const share = (text) =>
    shareFile({ ...EXPORT_FORMATS.csv, name: 'words.csv', text })
  await share('an older and longer export')
  await share('\uFEFF語')

  const [uri, options] = shareAsync.mock.lastCall
  expect(options).toEqual({
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  })
  expect(uri).toMatch(/^file:.*\/cache\/.*words\.csv$/)
  expect(Buffer.from(await new File(uri).bytes()).toString('hex')).toBe(
    'efbbbfe8aa9e',
  )
  clearCachedFiles()
  expect(new File(uri).exists).toBe(false)
})
