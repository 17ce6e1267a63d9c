import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'

import { chapterLabel, unitOf } from '@/constants/copy/book'
import { cardCopy, previewCopy } from '@/constants/copy/study'

import { useOpenBook } from './use-open-book'

/** What a screen is about: the route's chapter, or without one the whole book. No answer changes it. */
export function usePlace() {
  const { book, content } = useOpenBook()
  const params = useLocalSearchParams<{ chapter?: string }>()
  const chapter = content.chapters.find(
    ({ index }) => `${index}` === params.chapter,
  )
  const source = useMemo(
    () => ({ bookId: book.id, chapterIndex: chapter?.index }),
    [book.id, chapter],
  )
  return useMemo(
    () => ({
      book,
      content,
      source,
      title: chapter ? chapterLabel(chapter.title) : previewCopy.wholeBook,
      unit: chapter ? unitOf(book) : cardCopy.wholeBookUnit,
    }),
    [book, content, source, chapter],
  )
}

export type Place = ReturnType<typeof usePlace>
