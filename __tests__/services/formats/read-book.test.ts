import { zipSync } from 'fflate'

import { makeEpub } from '@/__tests__/support/make-epub'
import { makePdf } from '@/__tests__/support/make-pdf'
import { dictionary } from '@/services/dictionary/bundled'
import { keepErrorsWith } from '@/services/error-log'
import { readBook } from '@/services/formats/read-book'
import { Cancelled } from '@/services/pacing'

import { bytesOf, failureOf, read } from './helpers'
import { sampleBooks } from './sample-books'

// The first PDF waits for Babel to compile pdf.js when Jest's cache is empty.
jest.setTimeout(120_000)

async function sharesOf(bytes: Uint8Array, name: string) {
  const shares: number[] = []
  await readBook(bytes, name, async (share) => void shares.push(share))
  return shares
}

describe.each(sampleBooks(6))('%s', (name, bytes) => {
  it('is known by its contents, whatever its name', async () => {
    expect(`book.${(await read(bytes, 'download.bin')).format}`).toBe(name)
  })

  it('reports progress that rises in small steps', async () => {
    const shares = [0, ...(await sharesOf(bytes, name)), 1]
    const rises = shares.slice(1).map((share, i) => share - shares[i])
    expect(Math.min(...rises)).toBeGreaterThan(-1e-9)
    expect(Math.max(...rises)).toBeLessThan(0.4)
  })

  it('stops at whichever step it is cancelled, and can be read again', async () => {
    const whole = await read(bytes, name)
    const { length } = await sharesOf(bytes, name)
    for (let last = 1; last <= length; last++) {
      let steps = 0
      const reading = readBook(bytes, name, async () => {
        if (++steps === last) throw new Cancelled()
      })
      await expect(reading).rejects.toBeInstanceOf(Cancelled)
      expect(steps).toBe(last)
    }
    expect(await read(bytes, name)).toEqual(whole)
  })
})

it.each([
  [
    'picture.txt',
    'unsupported',
    bytesOf('\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01', 'latin1'),
  ],
  ['letter.txt', 'unsupported', '{\\rtf1\\ansi He came.}'],
  ['sign-in-page.epub', 'unsupported', '<!DOCTYPE html><p>Please sign in.</p>'],
  ['kindle.epub', 'unsupported', `${'The Mill'.padEnd(60, '\0')}BOOKMOBI`],
  [
    'word.epub',
    'unsupported',
    zipSync({ 'word/document.xml': bytesOf('<w/>') }),
  ],
  ['empty.epub', 'corrupt', ''],
  ['error-message.pdf', 'corrupt', 'Not found'],
  ['empty.txt', 'empty', ''],
  ['blank.txt', 'empty', ' \r\n\r\n* * *\r\n'],
  [
    'comic.epub',
    'no-text',
    makeEpub({ files: [{ body: '<img src="1.jpg"/>' }] }),
  ],
  ['japanese.txt', 'no-english', '第1章\n\n粉屋は川へ下りていった。'],
])('refuses %s as %s', async (name, failure, file) => {
  expect(await failureOf(file, name)).toBe(failure)
})

it('logs why a library found a file damaged', async () => {
  const log: string[] = []
  keepErrorsWith((entry) => log.push(entry))
  expect(await failureOf('%PDF-1.4 and no more')).toBe('corrupt')
  expect(log).toEqual([
    expect.stringMatching(/read a file\nInvalidPDFException/),
  ])
})

it('throws a fault of its own, and does not blame the file', async () => {
  const fault = new Error('A fault')
  jest.spyOn(dictionary, 'lemmaOf').mockImplementation(() => {
    throw fault
  })
  const file = makePdf({ pages: [['He went down to the har-', 'bour.']] })
  await expect(read(file)).rejects.toBe(fault)
  jest.restoreAllMocks()
})
