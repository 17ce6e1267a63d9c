import type { PDFDocumentProxy } from 'pdfjs-dist'

import type { DraftReader } from '@/services/formats/draft'
import { statedValue } from '@/services/formats/metadata'
import {
  lineAt,
  readBookmarks,
  withNumber,
} from '@/services/formats/pdf/bookmarks'
import { startOfFootnotes } from '@/services/formats/pdf/footnotes'
import { withPdf } from '@/services/formats/pdf/open-pdf'
import { findFurniture } from '@/services/formats/pdf/page-furniture'
import { readPages } from '@/services/formats/pdf/pages'
import { toParagraphs } from '@/services/formats/pdf/paragraphs'
import { measureTypography } from '@/services/formats/pdf/typography'
import { inReadingOrder } from '@/services/formats/reading-order'
import { Refusal, refuseAsDamaged } from '@/services/formats/refusal'
import { learnSpelling } from '@/services/formats/text/word-breaks'
import { stage } from '@/services/pacing'

/** A scan may still have text on its title page or in a stamp. */
const MIN_SHARE_OF_PAGES_WITH_TEXT = 0.15
/** Covers, plates and blank pages leave more than this. */
const USUAL_SHARE_OF_PAGES_WITH_TEXT = 0.8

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
  const pages = withNotes.map((page) =>
    page.slice(0, startOfFootnotes(page, typography)),
  )
  const withText = pages.filter((page) => page.length > 0).length
  if (withText < pages.length * MIN_SHARE_OF_PAGES_WITH_TEXT)
    throw new Refusal('no-text')

  const joinLines = await learnSpelling(
    pages.flat(),
    stage(checkpoint, 0.94, 0.97),
  )
  const targets = bookmarks.map((bookmark) => lineAt(bookmark, pages))
  const { blocks, blockAt } = await toParagraphs(
    pages,
    withNotes.map((page, i) => page.slice(pages[i].length)),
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
    ...(withText < pages.length * USUAL_SHARE_OF_PAGES_WITH_TEXT && {
      pagesWithoutText: { count: pages.length - withText, of: pages.length },
    }),
  }
}

async function readMetadata(document: PDFDocumentProxy) {
  const info: { Title?: unknown; Author?: unknown } = (
    await document.getMetadata().catch(refuseAsDamaged)
  ).info
  return { title: statedValue(info.Title), author: statedValue(info.Author) }
}
