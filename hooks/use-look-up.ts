import { useCallback, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { LookUpPanelProps } from '@/components/word/look-up-panel'
import type { LookUp, Spot } from '@/components/word/sentence-text'
import { type FlashCard, pickFromCard } from '@/controllers/flash-cards'
import { profileStore } from '@/controllers/stores/profile.store'
import { vocabularyStore } from '@/controllers/stores/vocabulary.store'
import { toReader } from '@/controllers/study'
import { isLacked, lookUp } from '@/services/card/look-up'
import { isExpression } from '@/services/dictionary/entry'
import { sortingOf } from '@/services/study/sorting'
import { reported } from '@/utils/toast.helpers'

import { useShelvedBook } from './use-open-book'

const NO_NAMES: string[] = []

/** The card's own word needs no mark where it comes again. */
const wordsOn = (card: FlashCard | undefined) =>
  card
    ? [
        card.dictionaryExample,
        ...card.sentences,
        ...(card.inChapter?.sentences ?? []),
      ]
        .flatMap(({ words }) => words)
        .filter(
          ({ lemma, expression }) =>
            ![lemma, expression].includes(card.entry.lemma),
        )
    : []

/** The other words of a card's sentences: which are marked, and the one that is being looked up. */
export function useLookUp(card: FlashCard | undefined, meaningHidden = false) {
  const levelRank = useStore(profileStore, (profile) => profile.levelRank)
  const names = useShelvedBook(card?.bookId)?.names ?? NO_NAMES
  const reader = toReader(levelRank, vocabularyStore.getState().words, names)
  // Selected, so that an answer redraws only a card whose marks it changes.
  const lacked = useStore(
    vocabularyStore,
    useShallow(() => wordsOn(card).filter((word) => isLacked(word, reader))),
  )

  const [opened, setOpened] = useState<{ card?: FlashCard; spot?: Spot }>({})
  const spot = opened.card === card ? opened.spot : undefined
  const onOpen = useCallback((spot?: Spot) => setOpened({ card, spot }), [card])

  const tested = meaningHidden ? card?.entry.lemma : undefined
  const found = spot && lookUp(spot.word, spot.sentence, reader, tested)
  const entry = found?.kind === 'meaning' ? found.meaning.entry : undefined
  const showsExpression = entry !== undefined && isExpression(entry.lemma)
  const marks: LookUp = useMemo(
    () => ({ lacked, spot, showsExpression, onOpen }),
    [lacked, spot, showsExpression, onOpen],
  )
  const record = useStore(vocabularyStore, ({ words }) =>
    words.get(entry?.lemma ?? ''),
  )
  if (!card || !spot || !found) return { lookUp: marks }

  const { words } = spot.sentence
  function stepBy(step: number) {
    const word = spot && words[words.indexOf(spot.word) + step]
    return word && (() => onOpen({ ...spot, word }))
  }
  const picked = record?.state === 'new'
  const canPick =
    entry &&
    entry.lemma !== card.entry.lemma &&
    !sortingOf(entry.lemma, reader).progress
  const panel: LookUpPanelProps = {
    spot,
    found,
    state: record?.state,
    onPick: canPick
      ? () => reported(pickFromCard(card, entry, !picked))
      : undefined,
    onPrevious: stepBy(-1),
    onNext: stepBy(1),
    onClose: () => onOpen(undefined),
  }
  return { lookUp: marks, panel }
}
