import { logError } from '@/services/error-log'
import type {
  BookFormat,
  BookText,
  ReadFailure,
} from '@/services/formats/book-text'
import { detectFormat } from '@/services/formats/detect-format'
import type { DraftReader } from '@/services/formats/draft'
import { MAX_FILE_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import {
  bindChapters,
  layOut,
  listPieces,
} from '@/services/formats/structure/assemble-book'
import { mendCutWords } from '@/services/formats/text/cut-words'
import { fail, type Outcome, succeed } from '@/services/outcome'
import { type Checkpoint, stage } from '@/services/pacing'

const loadReader: Record<BookFormat, () => Promise<DraftReader>> = {
  txt: async () => (await import('@/services/formats/txt/read-txt')).readTxt,
  epub: async () =>
    (await import('@/services/formats/epub/read-epub')).readEpub,
  pdf: async () => (await import('@/services/formats/pdf/read-pdf')).readPdf,
}

/** A bad file gives a failure. Any other error is a fault of ours, and is thrown. */
export async function readBook(
  bytes: Uint8Array,
  fileName: string,
  checkpoint: Checkpoint,
): Promise<Outcome<BookText, ReadFailure>> {
  if (bytes.length > MAX_FILE_BYTES) return fail('file-too-large')
  const format = detectFormat(bytes, fileName)
  if (!format) return fail('unsupported')
  return unlessRefused(async () => {
    await checkpoint(0)
    const read = await loadReader[format]()
    const draft = await read(bytes, stage(checkpoint, 0, 0.9))
    await mendCutWords(draft.blocks, stage(checkpoint, 0.9, 0.9))
    // A PDF's headings are a guess from its layout, so only bookmarks give chapters.
    const layout = await layOut(
      draft,
      format !== 'pdf',
      stage(checkpoint, 0.9, 0.95),
    )
    const { author, pagesWithoutText } = draft
    return {
      format,
      title: layout.title || withoutExtension(fileName),
      ...(author && { author }),
      chapters: await bindChapters(layout, [], stage(checkpoint, 0.95, 1)),
      division: layout.division,
      leftOut: listPieces(layout),
      ...(pagesWithoutText && { pagesWithoutText }),
      layout,
    }
  })
}

/** The same book with the left-out pieces of these titles in its chapters. */
export const withPiecesPutBack = (
  book: BookText,
  titles: string[],
  checkpoint: Checkpoint,
) =>
  unlessRefused(async () => ({
    ...book,
    chapters: await bindChapters(book.layout, titles, checkpoint),
  }))

async function unlessRefused(
  read: () => Promise<BookText>,
): Promise<Outcome<BookText, ReadFailure>> {
  try {
    return succeed(await read())
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    if (error.cause) logError('read a file', error.cause)
    return fail(error.failure)
  }
}

/** Spends the encoding detector's slow first call while the picker is open. */
export async function warmUpReaders(): Promise<void> {
  const { warmUpDecoder } = await import('@/services/formats/txt/decode-text')
  warmUpDecoder()
}

const withoutExtension = (fileName: string) =>
  fileName.replace(/(.)\.\w{1,5}$/, '$1')
