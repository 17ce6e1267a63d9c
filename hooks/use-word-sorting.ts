import { useCallback, useState } from 'react'

import type { SortingRowProps } from '@/components/preview/sorting-row'
import { previewCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import { sessionActions } from '@/controllers/stores/session.store'
import { shelfActions } from '@/controllers/stores/shelf.store'
import { studyActions } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { isExpression } from '@/services/dictionary/entry'
import type { CountedWord } from '@/services/study/coverage'
import type { ListKind } from '@/services/study/lists'
import { isMarked, pickSession } from '@/services/study/session'
import { type Pile, sortingOf } from '@/services/study/sorting'
import { goTo } from '@/utils/navigation.helpers'
import { announce, reported } from '@/utils/toast.helpers'

import { useStudyCard } from './use-flash-card'
import type { Scope } from './use-scope'

const PILE_STATES = { know: 'known', study: 'new' } as const

/** What the preview and the search share: rows to sort, a word's sheet and the way into a session on `list`. */
export function useWordSorting(
  scope: Scope,
  list: CountedWord[],
  kind: ListKind,
) {
  const { content, source, reader, coverage, wordsLeftToday } = scope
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

  const cards = pickSession(list, reader, wordsLeftToday)
  const hasMarked = cards.some(({ lemma }) => isMarked(lemma, reader))
  const { count, fromTop, noneLeft } = previewCopy.lists[kind]
  const startLabel = hasMarked
    ? previewCopy.startPicked(count(cards.length))
    : fromTop
  return {
    rowOf: ({ lemma, count }: CountedWord): SortingRowProps => ({
      lemma,
      count,
      bookCount:
        source.chapterIndex === undefined
          ? undefined
          : content.findLemma(lemma)?.countTotal,
      gloss: dictionary.find(lemma)?.gloss ?? '',
      ...sortingOf(lemma, reader),
      onSort,
      onOpen: setOpened,
    }),
    sheet: shown && {
      ...shown,
      onClose: close,
      onMarkAsName: isExpression(shown.card.entry.lemma)
        ? undefined
        : () => markAsName(shown.card.entry.lemma),
    },
    start: {
      label: cards.length === 0 ? noneLeft : startLabel,
      disabled: cards.length === 0,
      onPress() {
        const percentBefore = coverage.percent
        sessionActions.start({ source, list, cards, percentBefore })
        goTo(ROUTES.study(source.bookId, source.chapterIndex))
      },
    },
  }
}
