import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { bookCopy } from '@/constants/copy/book'
import { expressionsCopy } from '@/constants/copy/expressions'
import { previewCopy } from '@/constants/copy/study'
import type { Coverage } from '@/services/study/coverage'
import {
  countUnstarted,
  LIST_KINDS,
  type ListKind,
} from '@/services/study/lists'

import { readingAction } from './chapter-actions'
import { useKeyExpressions } from './use-key-expressions'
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

/** In the route, so that a summary and Book detail can open either list. */
function useListKind() {
  const { list } = useLocalSearchParams<{ list?: string }>()
  return LIST_KINDS.find((kind) => kind === list) ?? 'words'
}

const showList = (list: ListKind) => router.setParams({ list })

export function usePreview() {
  const scope = useScope()
  const { title, coverage, target } = scope
  const expressions = useKeyExpressions(scope)
  const kind = useListKind()
  const order = useOrderChoice(scope)
  const words = {
    words: useKeyWordList(scope, coverage.keyWords, order.value),
    expressions: useKeyWordList(scope, expressions, order.value),
  }[kind]
  const { start, ...sorting } = useWordSorting(scope, words ?? [], kind)
  const lastNeeded = useLastNeeded(coverage)

  const waiting = kind === 'words' ? countUnstarted(expressions) : 0
  const { hint, empty } = previewCopy.lists[kind]
  const emptyBody =
    waiting > 0
      ? expressionsCopy.stillThere(waiting)
      : previewCopy.nothingToPrepare
  return {
    ...sorting,
    title,
    outlook: { coverage, target },
    tabs: {
      value: kind,
      counts: {
        words: coverage.keyWords.length,
        expressions: expressions.length,
      },
      onChange: showList,
    },
    order,
    words,
    hint,
    empty: { title: empty, body: kind === 'words' ? emptyBody : undefined },
    atLimit: scope.wordsLeftToday === 0,
    /** With the words done, the footer would otherwise lead straight past them. */
    toExpressions:
      start.disabled && waiting > 0
        ? {
            label: expressionsCopy.open(waiting),
            onPress: () => showList('expressions'),
          }
        : undefined,
    mainAction: start.disabled ? (readingAction(scope) ?? start) : start,
    /** Only the order by count is the shortest way to the target. */
    lastNeeded: order.value === 'count' ? lastNeeded : undefined,
    targetLine: (coverage.targetMet
      ? bookCopy.readyToRead
      : previewCopy.targetLine)(target),
  }
}
