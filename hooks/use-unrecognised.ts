import { useMemo, useState } from 'react'

import { shelfActions } from '@/controllers/stores/shelf.store'
import { standingOf } from '@/services/study/coverage'
import { reported } from '@/utils/toast.helpers'

import { useOpenBook } from './use-open-book'
import { useReader } from './use-reader'

export function useUnrecognised() {
  const { book, content } = useOpenBook()
  const { reader } = useReader(book)
  const [list, setList] = useState<'unrecognised' | 'name'>('unrecognised')
  const words = useMemo(
    () =>
      content.lemmas
        .filter(({ lemma }) => standingOf(lemma, reader) === list)
        .sort((a, b) => b.countTotal - a.countTotal),
    [content, reader, list],
  )
  return {
    list,
    setList,
    words,
    move: (lemma: string) =>
      reported(shelfActions.setIsName(book.id, lemma, list !== 'name')),
  }
}
