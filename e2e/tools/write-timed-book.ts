import { mkdirSync, writeFileSync } from 'node:fs'

import { loadBook, MOBY_DICK } from '@/scripts/bench/books'
import { prepareBook } from '@/services/import/prepare-book'
import { uninterrupted } from '@/services/pacing'

/** A script of its own, since Playwright's loader does not follow the book readers' `import()`. */
async function main([folder, path = MOBY_DICK]) {
  const book = await loadBook(path)
  mkdirSync(folder, { recursive: true })
  for (const format of ['txt', 'epub', 'pdf'])
    writeFileSync(`${folder}/book.${format}`, book.inFormat(format).bytes)
  const prepared = await prepareBook(
    book.inFormat('txt').bytes,
    'Book.txt',
    uninterrupted,
  )
  writeFileSync(`${folder}/prepared.json`, JSON.stringify(prepared.value))
}

void main(process.argv.slice(2))
