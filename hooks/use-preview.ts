import { useMemo, useState } from 'react'

import { bookCopy } from '@/constants/copy/book'
import { previewCopy } from '@/constants/copy/study'

import { useScope } from './use-scope'
import { useWordSorting } from './use-word-sorting'

export function usePreview() {
  const scope = useScope()
  const { title, coverage, target } = scope
  const { levelRank, names } = scope.reader
  const { keyWords, wordsToTarget, ceilingPercent } = coverage

  // A word sorted as known stays listed, so that no row moves under the thumb.
  const [listed, setListed] = useState({ levelRank, keyWords })
  if (listed.levelRank !== levelRank) setListed({ levelRank, keyWords })
  const words = useMemo(
    () => listed.keyWords.filter(({ lemma }) => !names.includes(lemma)),
    [listed, names],
  )

  // For the same reason, the line stays where it was once the target is met.
  const [lastNeeded, setLastNeeded] = useState<string>()
  const needed = coverage.targetMet
    ? lastNeeded
    : ceilingPercent === undefined
      ? keyWords[wordsToTarget - 1].lemma
      : undefined
  if (needed !== lastNeeded) setLastNeeded(needed)

  return {
    ...useWordSorting(scope),
    title,
    coverage,
    words,
    atLimit: scope.wordsLeftToday === 0,
    /** The word with which the target is reached. */
    lastNeeded,
    targetLine: (coverage.targetMet
      ? bookCopy.readyToRead
      : previewCopy.targetLine)(target),
  }
}
