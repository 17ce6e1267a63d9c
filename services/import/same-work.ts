import { comparable } from '@/services/formats/text/shape'
import type { Book } from '@/services/storage/records'

/** Without initials, since "H. G. Wells" is also "Wells, Herbert George". */
const namesOf = ({ author = '' }: Book) =>
  author
    .split(/[\s,.]+/)
    .map(comparable)
    .filter((name) => name.length > 1)

/** Another file with this title, by the same author where both name one. */
export const isSameWork = (book: Book, other: Book) =>
  other.status === 'ready' &&
  other.fingerprint !== book.fingerprint &&
  comparable(other.title) === comparable(book.title) &&
  (!book.author ||
    !other.author ||
    namesOf(book).some((name) => namesOf(other).includes(name)))
