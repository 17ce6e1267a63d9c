import { type Reader, standingOf } from './coverage'

const LONGEST_SESSION = 20

/** A word marked "Study" is one with a Word record in the state 'new'. */
export const isMarked = (lemma: string, { words }: Reader) =>
  words.get(lemma)?.state === 'new'

/** Of a list as shown, the words marked "Study", or else the top ones that today still allows. */
export function pickSession<Item extends { lemma: string }>(
  list: Item[],
  reader: Reader,
  newWordsLeft: number,
) {
  const marked = list.filter(({ lemma }) => isMarked(lemma, reader))
  if (marked.length > 0) return marked
  // At the limit the cards can still be read, so there is still a session.
  const size = Math.min(newWordsLeft || LONGEST_SESSION, LONGEST_SESSION)
  const top: Item[] = []
  for (let i = 0; i < list.length && top.length < size; i++)
    if (standingOf(list[i].lemma, reader) === 'unknown') top.push(list[i])
  return top
}
