import { useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'

import { unitOf } from '@/constants/copy/book'
import { cardCopy, previewCopy } from '@/constants/copy/study'
import { countsIn } from '@/services/study/chapters'
import { measureCoverage } from '@/services/study/coverage'
import { newWordsLeft } from '@/services/study/days'

import { useToday } from './use-clock'
import { useOpenBook } from './use-open-book'
import { useReader } from './use-reader'

/** What a screen is about: the route's chapter, or without one the whole book. */
export function useScope() {
  const { book, content } = useOpenBook()
  const { reader, profile, target } = useReader(book)
  const params = useLocalSearchParams<{ chapter?: string }>()
  const chapter = content.chapters.find(
    ({ index }) => `${index}` === params.chapter,
  )
  const chapterIndex = chapter?.index

  const source = useMemo(
    () => ({ bookId: book.id, chapterIndex }),
    [book.id, chapterIndex],
  )
  const counts = useMemo(
    () => countsIn(content.lemmas, chapterIndex),
    [content, chapterIndex],
  )
  const coverage = useMemo(
    () => measureCoverage(counts, reader, target),
    [counts, reader, target],
  )
  return {
    book,
    content,
    reader,
    profile,
    target,
    source,
    coverage,
    title: chapter?.title ?? previewCopy.wholeBook,
    unit: chapter ? unitOf(book) : cardCopy.wholeBookUnit,
    wordsLeftToday: newWordsLeft(profile, useToday()),
  }
}

export type Scope = ReturnType<typeof useScope>
