import { useDeferredValue, useMemo, useState } from 'react'

import { dictionary } from '@/services/dictionary/bundled'
import { searchWords } from '@/services/study/search'

import { useScope } from './use-scope'
import { useWordSorting } from './use-word-sorting'

export function useBookSearch() {
  const scope = useScope()
  const { lemmas } = scope.content
  const { names } = scope.book
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed.trim())
  const searching = query !== ''

  const words = useMemo(
    () =>
      (searching ? searchWords(lemmas, query, dictionary) : [])
        .filter(
          ({ lemma }) => dictionary.rankOf(lemma) && !names.includes(lemma),
        )
        .map(({ lemma, countTotal }) => ({ lemma, count: countTotal })),
    [lemmas, names, query, searching],
  )
  return { ...useWordSorting(scope), typed, setTyped, query, searching, words }
}
