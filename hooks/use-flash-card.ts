import { useCallback } from 'react'

import { cardCopy } from '@/constants/copy/study'
import {
  type FlashCard,
  recallCard,
  studyCard,
} from '@/controllers/flash-cards'
import { sayHeadword } from '@/services/device/speech'
import type { Word } from '@/services/storage/records'
import type { CountedWord } from '@/services/study/coverage'

import { useLoaded } from './use-loaded'
import { useLookUp } from './use-look-up'
import { useShelvedBook } from './use-open-book'
import type { Place } from './use-place'

const onSpeak = ({ entry }: FlashCard) => void sayHeadword(entry)

/** A WordCard's props for a word in a preview or a study session. */
export function useStudyCard({ source, unit }: Place, word?: CountedWord) {
  const loaded = useLoaded(
    useCallback(async () => {
      const card = word && (await studyCard(source, word.lemma))
      return card && { card, unit, tags: [cardCopy.countIn(unit, word.count)] }
    }, [source, unit, word]),
  )
  const lookingUp = useLookUp(loaded?.card)
  return word && loaded && { ...loaded, ...lookingUp, onSpeak }
}

/** The same for review and word detail, with the record that the card shows. */
export function useRecallCard(word?: Word, meaningHidden = false) {
  const book = useShelvedBook(word?.sourceBookId)
  // The book is loaded along, as its current chapter decides the sentence.
  const loaded = useLoaded(
    useCallback(
      async () => word && { word, book, card: await recallCard(word) },
      [word, book],
    ),
  )
  const lookingUp = useLookUp(loaded?.card, meaningHidden)
  return word && loaded && { ...loaded, ...lookingUp, meaningHidden, onSpeak }
}
