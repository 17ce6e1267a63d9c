import type { WordState } from '@/services/storage/records'

import { type Reader, standingOf } from './coverage'

/** "Already know" and "Study". */
export type Pile = 'know' | 'study'

export type Sorting = {
  pile?: Pile
  /** Set for a word that has entered the reviews, which a list must not overwrite. */
  progress?: WordState
}

export function sortingOf(lemma: string, reader: Reader): Sorting {
  const word = reader.words.get(lemma)
  if (word?.state === 'new') return { pile: 'study' }
  if (word && (word.state !== 'known' || word.stage > 0))
    return { progress: word.state }
  return standingOf(lemma, reader) === 'known' ? { pile: 'know' } : {}
}
