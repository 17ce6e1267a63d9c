import type {
  BookFormat,
  BookText,
  ReadFailure,
} from '@/services/formats/book-text'
import { detectFormat } from '@/services/formats/detect-format'
import type { DraftReader } from '@/services/formats/draft'
import { MAX_FILE_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { assembleBook } from '@/services/formats/structure/assemble-book'
import { fail, type Outcome, succeed } from '@/services/outcome'
import { Cancelled, type Checkpoint, stage } from '@/services/pacing'

const loadReader: Record<BookFormat, () => Promise<DraftReader>> = {
  txt: async () => (await import('@/services/formats/txt/read-txt')).readTxt,
  epub: async () =>
    (await import('@/services/formats/epub/read-epub')).readEpub,
  pdf: async () => (await import('@/services/formats/pdf/read-pdf')).readPdf,
}

const EXTRACTION_SHARE = 0.9

export async function readBook(
  bytes: Uint8Array,
  fileName: string,
  checkpoint: Checkpoint,
): Promise<Outcome<BookText, ReadFailure>> {
  if (bytes.length > MAX_FILE_BYTES) return fail('file-too-large')
  const format = detectFormat(bytes, fileName)
  if (!format) return fail('unsupported')
  try {
    await checkpoint(0)
    const read = await loadReader[format]()
    const draft = await read(bytes, stage(checkpoint, 0, EXTRACTION_SHARE))
    const book = await assembleBook(
      draft,
      format,
      stage(checkpoint, EXTRACTION_SHARE, 1),
    )
    return succeed({ ...book, title: book.title || withoutExtension(fileName) })
  } catch (error) {
    if (error instanceof Cancelled) throw error
    return fail(error instanceof Refusal ? error.failure : 'corrupt')
  }
}

/** Spends the encoding detector's slow first call while the picker is open. */
export async function warmUpReaders(): Promise<void> {
  const { warmUpDecoder } = await import('@/services/formats/txt/decode-text')
  warmUpDecoder()
}

const withoutExtension = (fileName: string) =>
  fileName.replace(/(.)\.\w{1,5}$/, '$1')
