import { useCallback, useDeferredValue, useMemo, useState } from 'react'

import { searchCopy } from '@/constants/copy/study'
import { dictionary } from '@/services/dictionary/bundled'
import { kindOf } from '@/services/study/lists'
import { explainMiss, searchWords } from '@/services/study/search'
import { isMarked } from '@/services/study/session'

import { useLoaded } from './use-loaded'
import { useScope } from './use-scope'
import { useWordSorting } from './use-word-sorting'

export function useBookSearch() {
  const scope = useScope()
  const { content, reader } = scope
  const { names } = reader
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())

  const records = useMemo(
    () => content.lemmas.concat(content.expressions),
    [content],
  )
  const words = useMemo(
    () =>
      (query === '' ? [] : searchWords(records, query, dictionary))
        .filter(
          ({ lemma }) => dictionary.rankOf(lemma) && !names.includes(lemma),
        )
        .map(({ lemma, countTotal }) => ({ lemma, count: countTotal })),
    [records, names, query],
  )
  const missed = query !== '' && words.length === 0
  const miss = useLoaded(
    useCallback(
      async () => (missed ? explainMiss(content, query, reader) : undefined),
      [missed, content, query, reader],
    ),
  )
  const marked = words.filter(({ lemma }) => isMarked(lemma, reader))
  return {
    ...useWordSorting(scope, marked, kindOf(marked)),
    typed,
    setTyped,
    query,
    words,
    /** For when there are no words. Undefined while the book is being looked through. */
    notice: missed ? miss && searchCopy.misses[miss] : searchCopy.invitation,
  }
}
