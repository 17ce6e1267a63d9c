import { CONSTRUCTIONS, NOUN_CLASSES } from '@/services/dictionary/sense-cues'
import { joinGlosses, parseSenses } from '@/services/dictionary/senses'

const LONGEST = { sense: 24, entry: 60 }
const CUE = new RegExp(
  `^([<>]?[a-z][a-z'-]*|<?@(${NOUN_CLASSES.join('|')})|\\+(${CONSTRUCTIONS.join('|')}))$`,
)

/** The senses of a word or an expression. Throws if they break the format. */
export function checkSenses(column: string) {
  const senses = parseSenses(column)
  if (senses.some(({ gloss }) => gloss.length > LONGEST.sense))
    throw new Error(`A sense is over ${LONGEST.sense} characters`)
  if (joinGlosses(senses).length > LONGEST.entry)
    throw new Error(`The senses are over ${LONGEST.entry} characters in all`)
  const bad = senses.flatMap(({ cues }) => cues).find((cue) => !CUE.test(cue))
  if (bad !== undefined) throw new Error(`Unknown cue "${bad}"`)
  return senses
}
