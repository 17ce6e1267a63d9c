import { useState } from 'react'

import { bookCopy } from '@/constants/copy/book'
import { previewCopy } from '@/constants/copy/study'
import type { Coverage } from '@/services/study/coverage'

import { readingAction } from './chapter-actions'
import { useKeyWordList, useOrderChoice } from './use-key-word-list'
import { useScope } from './use-scope'
import { useWordSorting } from './use-word-sorting'

/** The word with which the target is reached. It stays once the target is met, so that no row moves. */
function useLastNeeded(coverage: Coverage) {
  const { keyWords, wordsToTarget, ceilingPercent, targetMet } = coverage
  const [lastNeeded, setLastNeeded] = useState<string>()
  const needed = targetMet
    ? lastNeeded
    : ceilingPercent === undefined
      ? keyWords[wordsToTarget - 1].lemma
      : undefined
  if (needed !== lastNeeded) setLastNeeded(needed)
  return needed
}

export function usePreview() {
  const scope = useScope()
  const { title, coverage, target } = scope
  const order = useOrderChoice(scope)
  const words = useKeyWordList(scope, coverage.keyWords, order.value)
  const { start, ...sorting } = useWordSorting(scope, words ?? [])
  const lastNeeded = useLastNeeded(coverage)
  return {
    ...sorting,
    title,
    outlook: { coverage, target },
    order,
    words,
    atLimit: scope.wordsLeftToday === 0,
    mainAction: start.disabled ? (readingAction(scope) ?? start) : start,
    /** Only the order by count is the shortest way to the target. */
    lastNeeded: order.value === 'count' ? lastNeeded : undefined,
    targetLine: (coverage.targetMet
      ? bookCopy.readyToRead
      : previewCopy.targetLine)(target),
  }
}
