import { comparable } from '@/services/formats/text/shape'
import type { Book } from '@/services/storage/records'

/** Another file with this title, by the same author where both name one. */
export const isSameWork = (book: Book, other: Book) =>
  other.status === 'ready' &&
  other.fingerprint !== book.fingerprint &&
  comparable(other.title) === comparable(book.title) &&
  (!other.author ||
    !book.author ||
    comparable(other.author) === comparable(book.author))
