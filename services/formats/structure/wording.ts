// What a section's own words say of it, whatever its heading.
import type { Block } from '@/services/formats/draft'
import { sizeOf } from '@/services/formats/structure/measure'
import {
  isListItem,
  isProse,
  isRunningProse,
} from '@/services/formats/text/shape'

const SPEECH =
  /[,?!]['"’”] (?:\w+ ){0,3}(?:said|asked|cried|answered|replied|shouted|whispered|says|asks)\b/
const MIN_SPEECHES = 3
const MIN_SHARE_OF_SPEECHES = 0.1
const BOOK_TALK =
  /\b(?:authors?|writers?|readers?|novels?|books?|stor(?:y|ies)|tales?|poems?|chapters?|characters|editions?|publi(?:sh|cat)\w+|litera\w+|critic\w*|translat\w+|1[5-9]\d\d|20\d\d)\b/gi
/** Essays use such a word every few lines, and stories every few pages. */
const CHARACTERS_PER_BOOK_WORD = 600

const only = (blocks: Block[], test: (text: string) => boolean) =>
  blocks.filter(({ text }) => test(text))

export const hasDialogue = (blocks: Block[]) =>
  only(blocks, (text) => SPEECH.test(text)).length >=
  Math.max(MIN_SPEECHES, blocks.length * MIN_SHARE_OF_SPEECHES)

/** It talks about books and dates, or is more list than prose. */
export function readsAsMatter(blocks: Block[]) {
  const prose = only(blocks, (text) => isProse(text) && !isListItem(text))
  const bookWords = prose.flatMap(({ text }) => text.match(BOOK_TALK) ?? [])
  return (
    sizeOf(prose) < sizeOf(blocks) / 2 ||
    bookWords.length * CHARACTERS_PER_BOOK_WORD > sizeOf(prose)
  )
}

export const asksQuestions = (blocks: Block[]) =>
  only(blocks, (text) => isListItem(text) && text.endsWith('?')).length > 1

export const isExercise = (blocks: Block[]) =>
  asksQuestions(blocks) &&
  !blocks.some(({ text }) => isRunningProse(text)) &&
  sizeOf(only(blocks, isListItem)) > sizeOf(blocks) / 2
