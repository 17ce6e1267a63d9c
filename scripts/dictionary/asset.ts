import { createHash } from 'node:crypto'

import { packCues } from '@/scripts/cues/cue-file'
import type { WrittenExpression } from '@/scripts/expressions/entries'
import { makeLexicon } from '@/scripts/expressions/lexicon'
import { packExpressions } from '@/scripts/expressions/pack'
import {
  type DictionaryAsset,
  PARTS_OF_SPEECH,
} from '@/services/dictionary/entry'
import {
  packReading,
  unpackReadings,
} from '@/services/dictionary/packed-readings'

import type { WrittenEntry } from './entries'
import { factsOf } from './facts'
import { kindOf } from './kinds'
import { readNounClasses } from './noun-classes'
import { orderByRank } from './ranks'
import { collectReadings } from './readings'
import type { Sources } from './sources'

/** The contents of the dictionary folder. */
type Written = {
  entries: WrittenEntry[]
  expressions: WrittenExpression[]
  cues: string
}

function boundsOf(parts: { length: number }[]) {
  let end = 0
  return [0, ...parts.map(({ length }) => (end += length))]
}

export function buildAsset(
  { entries, expressions, cues }: Written,
  sources: Sources,
): DictionaryAsset {
  const readings = collectReadings(entries, sources)
  const ranked = orderByRank(entries, readings, sources)

  const forms = new Map(ranked.map(({ lemma }) => [lemma, new Set<string>()]))
  for (const [spelling, all] of readings)
    for (const { lemma } of all)
      if (lemma !== spelling) forms.get(lemma)?.add(spelling)

  const formLists = [...forms.values()].map((own) => [...own])
  const lemmas = ranked.map(({ lemma }) => lemma)
  const ranks = new Map(lemmas.map((lemma, index) => [lemma, index + 1]))
  const spellings = [...lemmas, ...formLists.flat()]
  const places = new Map([
    ...spellings.map((spelling, index) => [spelling, index + 1] as const),
    ...ranks,
  ])
  const placeOf = (spelling: string) => places.get(spelling) ?? 0
  const nounClasses = readNounClasses()
  const packed = spellings.map((spelling) =>
    (readings.get(spelling) ?? [])
      .map(({ lemma, role, uses, preference }) =>
        packReading({
          rank: ranks.get(lemma) ?? 0,
          role,
          weight: Math.log(uses),
          handicap: -Math.log(preference),
        }),
      )
      .join(''),
  )
  const kindOfSpelling = (spelling: string) =>
    kindOf(spelling, readings.get(spelling) ?? [])
  const details = ranked.map(
    ({ writtenSenses, example }) => `${writtenSenses}|${example}`,
  )
  const asset = {
    lemmas: lemmas.join(' '),
    forms: formLists.flat().join(' '),
    formBounds: boundsOf(formLists),
    details: details.join(''),
    detailBounds: boundsOf(details),
    mainPos: ranked
      .map(({ pos }) => String.fromCharCode(PARTS_OF_SPEECH.indexOf(pos[0])))
      .join(''),
    readings: packed.join(''),
    readingBounds: boundsOf(packed),
    facts: [
      0,
      ...spellings.map((spelling, index) =>
        factsOf(
          spelling,
          kindOfSpelling(spelling),
          unpackReadings(packed[index]),
        ),
      ),
    ],
    nounClasses: ranked.map(
      ({ lemma, pos }) => (pos.includes('n') && nounClasses.get(lemma)) || 0,
    ),
    cues: packCues(cues, placeOf),
    expressions: packExpressions(
      expressions,
      makeLexicon(readings, ranks, placeOf),
    ),
  }
  const hash = createHash('sha256').update(JSON.stringify(asset)).digest('hex')
  return { hash, ...asset }
}
