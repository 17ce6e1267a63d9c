import { createStore } from 'zustand'

import { save } from '@/controllers/storage'
import type { Change, Database } from '@/services/storage/database'
import { type Book, BookSchema } from '@/services/storage/records'
import { isAtHand } from '@/services/study/chapters'

/** The newest import first. */
export const shelfStore = createStore(() => ({ books: [] as Book[] }))

export const findBook = (bookId: string | undefined) =>
  shelfStore.getState().books.find(({ id }) => id === bookId)

const showBooks = (books: Book[]) =>
  shelfStore.setState({
    books: books.sort(
      (a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt),
    ),
  })

export async function loadShelf(database: Database) {
  const books = [...(await database.getAll('books', BookSchema)).values()]
  // Nothing is being parsed at launch, so such an import was cut off.
  showBooks(
    books.map((book) =>
      book.status === 'parsing' ? { ...book, status: 'failed' } : book,
    ),
  )
}

export function showBook(bookId: string, book: Book | undefined) {
  const others = shelfStore.getState().books.filter(({ id }) => id !== bookId)
  showBooks(book ? [...others, book] : others)
}

/** Stores or removes a book's record, together with `changes`. */
export async function commitBook(
  database: Database,
  bookId: string,
  book: Book | undefined,
  changes: Change[] = [],
) {
  await database.commit([
    { store: 'books', key: bookId, value: book },
    ...changes,
  ])
  showBook(bookId, book)
}

const revise = (bookId: string, revised: (book: Book) => Partial<Book>) =>
  save(async (database) => {
    const book = findBook(bookId)
    if (book) await commitBook(database, bookId, { ...book, ...revised(book) })
  })

export type BookDetails = Pick<
  Book,
  'title' | 'author' | 'isbn' | 'coverImageUrl'
>

export const shelfActions = {
  setDetails: (bookId: string, details: BookDetails) =>
    revise(bookId, () => details),
  setCurrentChapter: (bookId: string, currentChapterIndex: number) =>
    revise(bookId, () => ({ currentChapterIndex })),
  markPrepared: (bookId: string, chapterIndex: number) =>
    revise(bookId, (book) =>
      isAtHand(book, chapterIndex) &&
      chapterIndex > (book.preparedChapterIndex ?? -1)
        ? { preparedChapterIndex: chapterIndex }
        : {},
    ),
  /** The reader goes off to read it, so the next chapter is the one to prepare. */
  startReading: (bookId: string, chapterIndex: number) =>
    revise(bookId, () => ({
      currentChapterIndex: chapterIndex,
      preparedChapterIndex: chapterIndex,
    })),
  setIsName: (bookId: string, lemma: string, isName: boolean) =>
    revise(bookId, ({ names }) => ({
      names: [
        ...names.filter((name) => name !== lemma),
        ...(isName ? [lemma] : []),
      ],
    })),
}
