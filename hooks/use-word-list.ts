import { useDeferredValue, useMemo, useState } from 'react'

import { commonCopy } from '@/constants/copy/common'
import { wordsCopy } from '@/constants/copy/words'
import { dictionary } from '@/services/dictionary/bundled'
import {
  type Word,
  WORD_STATES,
  type WordState,
} from '@/services/storage/records'
import { searchWords } from '@/services/study/search'
import { entryOf } from '@/services/study/word-states'

import { useWordsByBook } from './use-words-by-book'

const STATE_OPTIONS = [
  { value: undefined, text: wordsCopy.all },
  ...WORD_STATES.map((value) => ({ value, text: commonCopy.states[value] })),
]

export function useWordList() {
  const { books, bookId, setBookId, words, hasWords } = useWordsByBook()
  const [state, setState] = useState<WordState>()
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed)

  const filtered = useMemo(
    () => words.filter((word) => !state || word.state === state).reverse(),
    [words, state],
  )
  const matches = useMemo(
    () => searchWords(filtered, query, dictionary),
    [filtered, query],
  )
  return {
    hasWords,
    matches,
    /** Changes when the list should start again from its top. */
    listKey: `${state}/${bookId}/${query}`,
    glossOf: (word: Word) => entryOf(word, dictionary).gloss,
    search: { value: typed, onChange: setTyped },
    stateFilter: { options: STATE_OPTIONS, value: state, onChange: setState },
    bookFilter: {
      options: [
        { value: undefined, text: wordsCopy.allBooks },
        ...books.map(({ id, title }) => ({ value: id, text: title })),
      ],
      value: bookId,
      onChange: setBookId,
    },
  }
}
