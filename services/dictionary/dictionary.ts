import {
  openPhrasebook,
  type Phrasebook,
} from '@/services/expressions/phrasebook'

import { type CueTable, unpackCues } from './cue-table'
import {
  type DictionaryAsset,
  type DictionaryEntry,
  isExpression,
  type PartOfSpeech,
  PARTS_OF_SPEECH,
  type Reading,
} from './entry'
import { unpackReadings } from './packed-readings'
import { describeSenses } from './senses'
import { rankIn, SHARED } from './spelling-facts'

export type Dictionary = {
  hash: string
  size: number
  /** Undefined for an unrecognised lemma. An expression's is its level's last rank. */
  rankOf(lemma: string): number | undefined
  find(lemma: string): DictionaryEntry | undefined
  entryAt(rank: number): DictionaryEntry
  lemmaAt(rank: number): string
  /** The part of speech of the first sense. */
  mainPosAt(rank: number): PartOfSpeech
  /** A lemma that has this lower-case spelling; its own headword, if it is one. */
  lemmaOf(spelling: string): string | undefined
  /** The rank of `lemmaOf(spelling)`. */
  lookUp(spelling: string): number | undefined
  /** Defined only for a spelling that several lemmas share. */
  readingsOf(spelling: string): Reading[] | undefined
  /** A listed spelling's number, and otherwise 0. */
  placeOf(spelling: string): number
  /** Every way to read the spelling, the likeliest first. */
  readingsAt(place: number): Reading[]
  /** `lookUp` by place. */
  rankAt(place: number): number | undefined
  /** By place; see spelling-facts.ts. */
  facts: number[]
  /** Bits in the order of NOUN_CLASSES. */
  nounClassesAt(rank: number): number
  cueTable(): CueTable
  expressions: Phrasebook
}

export function openDictionary(asset: DictionaryAsset): Dictionary {
  const { formBounds, details, detailBounds, readings, readingBounds } = asset
  const { facts, mainPos } = asset
  const lemmas = asset.lemmas.split(' ')
  const forms = asset.forms.split(' ')
  const size = lemmas.length
  let cueTable: CueTable | undefined

  // A headword's place is its rank. The other spellings follow the last rank.
  const places = new Map<string, number>()
  for (let form = 0; form < forms.length; form++)
    places.set(forms[form], size + 1 + form)
  for (let rank = 1; rank <= size; rank++) places.set(lemmas[rank - 1], rank)

  const placeOf = (spelling: string) => places.get(spelling) ?? 0
  const rankAt = (place: number) =>
    place > size ? rankIn(facts[place]) : place || undefined
  const lookUp = (spelling: string) => rankAt(places.get(spelling) ?? 0)

  const expressions = openPhrasebook(asset.expressions)

  function rankOf(lemma: string) {
    const place = places.get(lemma)
    if (place !== undefined) return place <= size ? place : undefined
    const index = isExpression(lemma) ? expressions.indexOf(lemma) : undefined
    return index === undefined ? undefined : expressions.ranks[index]
  }

  const readingsAt = (place: number) =>
    unpackReadings(readings, readingBounds[place - 1], readingBounds[place])

  function entryAt(rank: number): DictionaryEntry {
    const [written, example] = details
      .slice(detailBounds[rank - 1], detailBounds[rank])
      .split('|')
    const { senses, gloss, pos } = describeSenses(written)
    return {
      lemma: lemmas[rank - 1],
      senses,
      gloss,
      pos,
      frequencyRank: rank,
      forms: forms.slice(formBounds[rank - 1], formBounds[rank]),
      example,
    }
  }

  return {
    hash: asset.hash,
    size,
    rankOf,
    expressions,
    find(lemma) {
      if (isExpression(lemma)) {
        const index = expressions.indexOf(lemma)
        return index === undefined ? undefined : expressions.entryAt(index)
      }
      const rank = rankOf(lemma)
      return rank === undefined ? undefined : entryAt(rank)
    },
    entryAt,
    lemmaAt: (rank) => lemmas[rank - 1],
    mainPosAt: (rank) => PARTS_OF_SPEECH[mainPos.charCodeAt(rank - 1)],
    lemmaOf(spelling) {
      const rank = lookUp(spelling)
      return rank === undefined ? undefined : lemmas[rank - 1]
    },
    lookUp,
    readingsOf(spelling) {
      const place = placeOf(spelling)
      return facts[place] & SHARED ? readingsAt(place) : undefined
    },
    placeOf,
    readingsAt,
    rankAt,
    facts,
    nounClassesAt: (rank) => asset.nounClasses[rank - 1] ?? 0,
    cueTable: () => (cueTable ??= unpackCues(asset.cues)),
  }
}
