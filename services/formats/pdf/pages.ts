import type { PDFDocumentProxy } from 'pdfjs-dist'
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api'

import {
  MAX_CHARACTERS,
  MAX_PAGE_PIECES,
  MAX_PDF_PAGES,
} from '@/services/formats/limits'
import { type Line, toLines } from '@/services/formats/pdf/lines'
import { Refusal, refuseAsDamaged } from '@/services/formats/refusal'
import type { Checkpoint } from '@/services/pacing'

/** Each page's lines. The text is streamed, so that a dense page can be cancelled too. */
export async function readPages(
  document: PDFDocumentProxy,
  checkpoint: Checkpoint,
): Promise<Line[][]> {
  if (document.numPages > MAX_PDF_PAGES) throw new Refusal('file-too-large')
  const pages: Line[][] = []
  let characters = 0
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number).catch(refuseAsDamaged)
    const stream: ReadableStream<TextContent> = page.streamTextContent()
    const reader = stream.getReader()
    const items: TextItem[] = []
    for (;;) {
      await checkpoint((number - 1) / document.numPages)
      const { value } = await reader.read().catch(refuseAsDamaged)
      if (!value) break
      for (const item of value.items) {
        if (!('str' in item) || item.str === '') continue
        items.push(item)
        characters += item.str.length
      }
      if (characters > MAX_CHARACTERS) throw new Refusal('too-many-words')
      if (items.length > MAX_PAGE_PIECES) throw new Refusal('file-too-large')
    }
    page.cleanup()
    pages.push(toLines(items, number))
  }
  return pages
}
