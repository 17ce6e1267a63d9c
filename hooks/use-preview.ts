import { useMemo, useState } from 'react'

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

  const reachable = wordsToTarget > 0 && ceilingPercent === undefined
  return {
    ...useWordSorting(scope),
    title,
    coverage,
    target,
    words,
    atLimit: scope.wordsLeftToday === 0,
    /** The word with which the target is reached. */
    lastNeeded: reachable ? keyWords[wordsToTarget - 1].lemma : undefined,
  }
}
