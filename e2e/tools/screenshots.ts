import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { test } from '../support/app'
import { tour } from '../support/tour'

const IN_README = ['book', 'preview', 'card']
const BOOK = process.env.BOOK

test.use({ deviceScaleFactor: 2 })

// The README's pictures come only from the sample story, which is the project's own.
test('every screen', async ({ app, page }) => {
  const book = BOOK && { name: basename(BOOK), bytes: readFileSync(BOOK) }
  const save = async (screen) => {
    await page.screenshot({ path: `dist/screenshots/${screen}.png` })
    if (!book && IN_README.includes(screen))
      await page.screenshot({ path: `docs/images/${screen}.png` })
  }
  await tour({ app, page }, save, book)
})
