import { useMemo } from 'react'

import { countsIn } from '@/services/study/chapters'
import { measureCoverage } from '@/services/study/coverage'
import { newWordsLeft } from '@/services/study/days'

import { useToday } from './use-clock'
import { usePlace } from './use-place'
import { useReader } from './use-reader'

/** A screen's place, with the reader's coverage of it. */
export function useScope() {
  const place = usePlace()
  const { reader, profile, target } = useReader(place.book)
  const counts = useMemo(
    () => countsIn(place.content.lemmas, place.source.chapterIndex),
    [place.content, place.source],
  )
  const coverage = useMemo(
    () => measureCoverage(counts, reader, target),
    [counts, reader, target],
  )
  return {
    ...place,
    reader,
    profile,
    target,
    coverage,
    wordsLeftToday: newWordsLeft(profile, useToday()),
  }
}

export type Scope = ReturnType<typeof useScope>
