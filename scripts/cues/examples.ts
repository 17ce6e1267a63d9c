import { FIRST_LEMMA_ID } from '@/services/analysis/lemma-table'
import { readSentence } from '@/services/analysis/read-words'
import { formAt } from '@/services/analysis/word-stream'
import { dictionary } from '@/services/dictionary/bundled'
import type { Reading, Role } from '@/services/dictionary/entry'
import { findFarCues, findNearCues } from '@/services/grammar/cues'
import { readingsAt } from '@/services/grammar/usage'

/** A sentence, with Penn Treebank tags by the offset of their words. */
export type TaggedSentence = { text: string; tags: Record<string, string> }

/** A word that can be read in several roles, and the role that it has. */
export type Example = {
  spelling: string
  keys: number[]
  readings: Reading[]
  role: Role
}

/** A tag stands for the first of its roles that the word can have. */
const ROLES_OF_TAG: [RegExp, Role[]][] = [
  [/^NN$/, ['noun', 'pronoun', 'plural']],
  [/^NNS$/, ['plural', 'noun']],
  [/^VBP?$/, ['verb', 'third', 'auxiliary']],
  [/^VBZ$/, ['third', 'auxiliary']],
  [/^VBD$/, ['past', 'auxiliary']],
  [/^VBN$/, ['participle']],
  [/^VBG$/, ['gerund']],
  [/^MD$/, ['auxiliary']],
  [/^JJ/, ['adjective', 'determiner', 'number']],
  [/^(RB|RP|WRB|EX)/, ['adverb']],
  [/^IN$/, ['preposition', 'conjunction']],
  [/^CC$/, ['conjunction']],
  [/^(PRP|WP|WDT)$/, ['pronoun']],
  [/^(P?DT|PRP\$)$/, ['determiner']],
  [/^CD$/, ['number']],
  [/^UH$/, ['interjection']],
]

/** Before a noun, a tagger takes an adjective that it hardly knows for a noun: hind legs. */
const isMostlyAdjective = ([first, ...others]: Reading[]) =>
  first.role === 'adjective' &&
  others.every(({ weight }) => weight < first.weight - Math.log(4))

export function examplesIn({ text, tags }: TaggedSentence): Example[] {
  const stream = readSentence(text, dictionary)
  const isNounTag = (position: number) =>
    tags[stream.offsets[position]]?.startsWith('NN')
  const examples: Example[] = []
  for (let position = 0; position < stream.chapterStarts[1]; position++) {
    if (stream.lemmaIds[position] < FIRST_LEMMA_ID) continue
    const readings = readingsAt(stream, position)
    const tag = tags[stream.offsets[position]] ?? ''
    const role = ROLES_OF_TAG.find(([pattern]) => pattern.test(tag))?.[1].find(
      (own) => readings.some((reading) => reading.role === own),
    )
    if (!role || readings.every((reading) => reading.role === role)) continue
    if (
      role === 'noun' &&
      isMostlyAdjective(readings) &&
      isNounTag(position + 1)
    )
      continue
    const keys: number[] = []
    findNearCues(stream, position, keys)
    findFarCues(stream, position, keys)
    const { spelling } = formAt(stream, position)
    examples.push({ spelling, keys, readings, role })
  }
  return examples
}
