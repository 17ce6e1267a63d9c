import { readFileSync } from 'node:fs'

import { keepErrorsWith, logError } from '@/services/error-log'

function entryFor(error) {
  let kept
  keepErrorsWith((entry) => (kept = entry))
  logError('read a file', error)
  return kept
}

it.each([
  "Property 'TextDecoder' doesn't exist",
  'undefined is not a function',
  "Cannot read properties of undefined (reading 'length')",
  'ENOSPC: no space left on device, write',
  "Call to function 'FileSystemFile.bytes' has been rejected.",
  'java.lang.OutOfMemoryError: Failed to allocate a 209715216 byte allocation',
])('keeps a message that names the fault: %s', (message) => {
  expect(entryFor(new TypeError(message))).toContain(`TypeError: ${message}\n`)
})

it('keeps the task, the code, the stack and each cause', () => {
  const cause = Object.assign(new RangeError('too large'), { code: 'E_FULL' })
  expect(entryFor(new Error('write failed', { cause }))).toMatch(
    /Could not read a file\nError: write failed\n +at .*error-log.test.ts[^]*caused by\nRangeError E_FULL: too large/,
  )
})

it('keeps no four words in a row of a book, however an error quotes it', () => {
  const book = readFileSync('samples/the-lantern-keeper.txt', 'utf8')
  for (const line of book.split(/\n+/)) {
    const words = line.split(' ')
    const entry = [
      new Error(line),
      new SyntaxError(`Unexpected token, "${line}" is not valid JSON`),
      new Error('failed', { cause: new Error(`bad\nat ${line} 3:16`) }),
      line,
    ]
      .map(entryFor)
      .join()
    for (let i = 0; i + 4 <= words.length; i++)
      expect(entry).not.toContain(words.slice(i, i + 4).join(' '))
  }
})

it("keeps no file's name", () => {
  const error = new Error('cannot open file:///Inbox/JaneEyre.epub')
  expect(entryFor(error)).not.toMatch(/Jane/)
})

it('takes anything that can be thrown', () => {
  const circular = new Error('failed')
  circular.cause = circular
  for (const thrown of [undefined, null, 7, {}, circular])
    expect(entryFor(thrown)).toContain('Could not read a file')
})
