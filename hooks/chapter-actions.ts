import { router } from 'expo-router'

import { bookCopy, unitOf } from '@/constants/copy/book'
import { readingCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import { shelfActions } from '@/controllers/stores/shelf.store'
import type { Book } from '@/services/storage/records'
import {
  chapterToPrepare,
  isAtHand,
  nextChapterIndex,
} from '@/services/study/chapters'
import { goTo } from '@/utils/navigation.helpers'
import { announce, reported } from '@/utils/toast.helpers'

import type { Place } from './use-place'

/** Buttons for the current chapter and, if there is one, the next. The one to prepare is primary. */
export function previewShortcuts(book: Book) {
  const unit = unitOf(book)
  const next = nextChapterIndex(book)
  const shortcut = (label: string, chapterIndex: number) =>
    ({
      label,
      tone: chapterIndex === chapterToPrepare(book) ? 'primary' : 'tinted',
      onPress: () => goTo(ROUTES.preview(book.id, chapterIndex)),
    }) as const
  return [
    shortcut(bookCopy.previewCurrent(unit), book.currentChapterIndex),
    ...(next === undefined ? [] : [shortcut(bookCopy.previewNext(unit), next)]),
  ]
}

export const returnToBook = (bookId: string) =>
  router.dismissTo(ROUTES.book(bookId))

/** The button that ends a chapter's preparation. Only the current chapter and the next have one. */
export function readingAction({ book, source, title, unit }: Place) {
  const { chapterIndex } = source
  if (chapterIndex === undefined || !isAtHand(book, chapterIndex))
    return undefined
  return {
    label: readingCopy.start(unit),
    async onPress() {
      const saved = await reported(
        shelfActions.startReading(book.id, chapterIndex),
      )
      if (!saved.ok) return
      returnToBook(book.id)
      announce(readingCopy.started(unit, title))
    },
  }
}
