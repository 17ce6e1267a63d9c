import type { PDFDocumentProxy } from 'pdfjs-dist'

import type { DraftReader } from '@/services/formats/draft'
import { MAX_CHARACTERS, MAX_PDF_PAGES } from '@/services/formats/limits'
import { statedValue } from '@/services/formats/metadata'
import {
  lineAt,
  readBookmarks,
  withNumber,
} from '@/services/formats/pdf/bookmarks'
import { withoutFootnotes } from '@/services/formats/pdf/footnotes'
import { type Line, toLines } from '@/services/formats/pdf/lines'
import { withPdf } from '@/services/formats/pdf/open-pdf'
import { findFurniture } from '@/services/formats/pdf/page-furniture'
import { toParagraphs } from '@/services/formats/pdf/paragraphs'
import { measureTypography } from '@/services/formats/pdf/typography'
import { Refusal } from '@/services/formats/refusal'
import { inReadingOrder } from '@/services/formats/structure/reading-order'
import { learnSpelling } from '@/services/formats/text/word-breaks'
import { type Checkpoint, stage } from '@/services/pacing'

/** A scan may still have text on its title page or in a stamp. */
const MIN_SHARE_OF_PAGES_WITH_TEXT = 0.15

export const readPdf: DraftReader = async (bytes, checkpoint) => {
  const { printed, bookmarks, metadata } = await withPdf(
    bytes,
    async (document) => ({
      metadata: await readMetadata(document),
      bookmarks: await readBookmarks(document, stage(checkpoint, 0, 0)),
      printed: await readPages(document, stage(checkpoint, 0, 0.94)),
    }),
  )

  const typography = measureTypography(printed)
  const furniture = await findFurniture(
    printed,
    typography,
    stage(checkpoint, 0.94, 0.94),
  )
  const withNotes = printed.map((page) =>
    page.filter((line) => !furniture.has(line)),
  )
  const pages = withNotes.map((page) => withoutFootnotes(page, typography))
  if (
    pages.filter((page) => page.length > 0).length <
    pages.length * MIN_SHARE_OF_PAGES_WITH_TEXT
  )
    throw new Refusal('no-text')

  const joinLines = await learnSpelling(
    pages.flat(),
    stage(checkpoint, 0.94, 0.97),
  )
  const targets = bookmarks.map((bookmark) => lineAt(bookmark, pages))
  const { blocks, blockAt } = await toParagraphs(
    pages,
    new Set(targets),
    typography,
    joinLines,
    stage(checkpoint, 0.97, 1),
  )
  const outline = bookmarks.flatMap(({ title, depth }, i) => {
    const at = blockAt.get(targets[i])
    return at === undefined
      ? []
      : [{ title: withNumber(title, blocks[at]), depth, at }]
  })
  return {
    ...metadata,
    blocks,
    outline: inReadingOrder(outline),
    hadNotes: pages.some((page, i) => page !== withNotes[i]),
  }
}

async function readPages(document: PDFDocumentProxy, checkpoint: Checkpoint) {
  if (document.numPages > MAX_PDF_PAGES) throw new Refusal('file-too-large')
  const pages: Line[][] = []
  let characters = 0
  for (let number = 1; number <= document.numPages; number++) {
    await checkpoint((number - 1) / document.numPages)
    const page = await document.getPage(number)
    const lines = toLines(await page.getTextContent(), number)
    page.cleanup()
    pages.push(lines)
    for (const { text } of lines) characters += text.length
    if (characters > MAX_CHARACTERS) throw new Refusal('too-many-words')
  }
  return pages
}

async function readMetadata(document: PDFDocumentProxy) {
  const info: { Title?: unknown; Author?: unknown } = (
    await document.getMetadata()
  ).info
  return { title: statedValue(info.Title), author: statedValue(info.Author) }
}
