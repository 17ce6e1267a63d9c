import { useCallback, useState } from 'react'

import type { SortingRowProps } from '@/components/preview/sorting-row'
import { previewCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { studyActions } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { isMarked, pickSession } from '@/services/study/session'
import { type Pile, sortingOf } from '@/services/study/sorting'
import { goTo } from '@/utils/navigation.helpers'
import { announce, reported } from '@/utils/toast.helpers'

import { type CountedWord, useStudyCard } from './use-flash-card'
import type { Scope } from './use-scope'

const PILE_STATES = { know: 'known', study: 'new' } as const

/** What the preview and the search share: rows to sort, a word's sheet and the way into a session. */
export function useWordSorting(scope: Scope) {
  const { source, reader, coverage, wordsLeftToday } = scope
  const [opened, setOpened] = useState<CountedWord>()
  const shown = useStudyCard(scope, opened)
  const close = () => setOpened(undefined)

  const onSort = useCallback(
    (lemma: string, pile?: Pile) => {
      const entry = dictionary.find(lemma)
      const state = pile && PILE_STATES[pile]
      if (entry) void reported(studyActions.sort(entry, state, source))
    },
    [source],
  )

  async function markAsName(lemma: string) {
    close()
    const saved = await reported(
      shelfActions.setIsName(source.bookId, lemma, true),
    )
    if (saved.ok) announce(previewCopy.markedAsName(lemma))
  }

  const session = pickSession(coverage.keyWords, reader.words, wordsLeftToday)
  const hasMarked = session.some(({ lemma }) => isMarked(lemma, reader.words))
  return {
    rowOf: ({ lemma, count }: CountedWord): SortingRowProps => ({
      lemma,
      count,
      gloss: dictionary.find(lemma)?.gloss ?? '',
      ...sortingOf(lemma, reader),
      onSort,
      onOpen: setOpened,
    }),
    sheet: shown && {
      ...shown,
      onClose: close,
      onMarkAsName: () => markAsName(shown.card.entry.lemma),
    },
    hasMarked,
    start: {
      label: previewCopy.start(session.length, hasMarked),
      disabled: session.length === 0,
      onPress: () => goTo(ROUTES.study(source.bookId, source.chapterIndex)),
    },
  }
}
