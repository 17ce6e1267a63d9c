import type { PDFDocumentProxy } from 'pdfjs-dist'

import { logError } from '@/services/error-log'
import type { Block } from '@/services/formats/draft'
import { MAX_HEADINGS, MAX_OUTLINE_DEPTH } from '@/services/formats/limits'
import type { Line } from '@/services/formats/pdf/lines'
import { Refusal, refuseAsDamaged } from '@/services/formats/refusal'
import {
  isChapterHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { comparable, isProse } from '@/services/formats/text/shape'
import { tidy } from '@/services/formats/text/tidy'
import type { Checkpoint } from '@/services/pacing'

type Bookmark = {
  title: string
  depth: number
  page: number
  left: number
  top: number
}

type OutlineNode = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number]

/** Blank ones, and those that scanners and mergers add for each page or file. */
const NOT_A_HEADING =
  /^(?:(?:page|p\.) ?\d+|_\w+|.*\.(?:pdf|jpe?g|png|tiff?))?$/i
/** Where each kind of destination keeps its top edge (ISO 32000, 12.3.2.2). */
const TOP_INDEX: Record<string, number> = { XYZ: 3, FitH: 2, FitBH: 2, FitR: 5 }

export async function readBookmarks(
  document: PDFDocumentProxy,
  checkpoint: Checkpoint,
): Promise<Bookmark[]> {
  const bookmarks: Bookmark[] = []
  const visit = async (nodes: OutlineNode[], depth: number) => {
    for (const { title, dest, items } of nodes) {
      if (depth >= MAX_OUTLINE_DEPTH || bookmarks.length > MAX_HEADINGS)
        throw new Refusal('file-too-large')
      await checkpoint(0)
      // A dangling bookmark costs a chapter break, not the book.
      const target = await locate(document, dest).catch((error: unknown) =>
        logError('follow a bookmark', error),
      )
      if (target && !NOT_A_HEADING.test(title.trim()))
        bookmarks.push({ title: tidy(title), depth, ...target })
      await visit(items, depth + 1)
    }
  }
  await visit((await document.getOutline().catch(refuseAsDamaged)) ?? [], 0)
  return bookmarks
}

async function locate(document: PDFDocumentProxy, dest: OutlineNode['dest']) {
  const target =
    typeof dest === 'string' ? await document.getDestination(dest) : dest
  if (!target) return undefined
  const [page, { name }] = target
  const index =
    typeof page === 'number' ? page : await document.getPageIndex(page)
  const top: unknown = target[TOP_INDEX[name]]
  const left: unknown = name === 'XYZ' && target[2]
  return {
    page: index + 1,
    left: typeof left === 'number' ? left : 0,
    top: typeof top === 'number' ? top : Infinity,
  }
}

const MIN_TITLE_START = 8

/** The line that a bookmark leads to, or undefined past the book's last line. */
export function lineAt(
  { title, page, left, top }: Bookmark,
  pages: Line[][],
): Line | undefined {
  const lines = pages[page - 1] ?? []
  const below = lines.filter(({ y, size }) => y <= top + size / 2)
  // Many bookmarks point at the top of the page, wherever the heading is on it.
  const key = comparable(title)
  const isHeading = ({ text }: Line) => {
    const own = comparable(text)
    return (
      own !== '' &&
      (own === key ||
        (own.length >= MIN_TITLE_START &&
          !isProse(text) &&
          /^[^a-z]/.test(text) &&
          key.startsWith(own)))
    )
  }
  const isExact = below.length < lines.length
  return (
    (isExact ? undefined : below.find(isHeading)) ??
    // It may lead to the second column.
    below.find(({ right }) => right > left) ??
    below[0] ??
    pages.slice(page).find((later) => later.length > 0)?.[0]
  )
}

/** A bookmark often has only the title of a chapter that the page numbers. */
export function withNumber(title: string, first: Block | undefined): string {
  const printed = first && parseNumberedHeading(first.text)
  return isChapterHeading(printed) &&
    printed?.rest === '' &&
    !parseNumberedHeading(title)
    ? `${first?.text} ${title}`
    : title
}
