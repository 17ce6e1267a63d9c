import type { BookFormat } from '@/services/formats/book-text'

/** Readers accept a PDF header anywhere in the first 1,024 bytes. */
const HEAD_BYTES = 1024
const ZIP = 'PK\x03\x04'
const PDF = /%PDF-\d/

/** Text or nearly so, but not plain text: RTF, HTML, XML and Kindle files. */
const OTHER_DOCUMENT =
  /^(?:\xef\xbb\xbf)?\s*(?:\{\\rtf|<\?xml|<!doctype|<html)|^[^]{60}BOOKMOBI/i

/** Contents decide; the name only tells a broken book from a text file. */
export function detectFormat(
  bytes: Uint8Array,
  fileName: string,
): BookFormat | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES))
  if (head.startsWith(ZIP)) return 'epub'
  if (PDF.test(head)) return 'pdf'
  if (OTHER_DOCUMENT.test(head)) return undefined
  if (/\.epub$/i.test(fileName)) return 'epub'
  if (/\.pdf$/i.test(fileName)) return 'pdf'
  return 'txt'
}
