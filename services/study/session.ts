import type { Word } from '@/services/storage/records'

import type { KeyWord } from './coverage'

const LONGEST_SESSION = 20

/** A word marked "Study" is one with a Word record in the state 'new'. */
export const isMarked = (lemma: string, words: ReadonlyMap<string, Word>) =>
  words.get(lemma)?.state === 'new'

/** The words marked "Study", or else the top ones that today still allows. */
export function pickSession(
  keyWords: KeyWord[],
  words: ReadonlyMap<string, Word>,
  newWordsLeft: number,
) {
  const marked = keyWords.filter(({ lemma }) => isMarked(lemma, words))
  if (marked.length > 0) return marked
  // At the limit "Know it" still works, so there is still a session.
  const size = Math.min(newWordsLeft || LONGEST_SESSION, LONGEST_SESSION)
  return keyWords.filter(({ learning }) => !learning).slice(0, size)
}
