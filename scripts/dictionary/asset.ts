import {
  type DictionaryAsset,
  PARTS_OF_SPEECH,
} from '@/services/dictionary/entry'

import type { WrittenEntry } from './entries'
import { orderByRank } from './ranks'
import { collectReadings } from './readings'
import type { Sources } from './sources'

function boundsOf(parts: { length: number }[]) {
  let end = 0
  return [0, ...parts.map(({ length }) => (end += length))]
}

export function buildAsset(
  entries: WrittenEntry[],
  sources: Sources,
): DictionaryAsset {
  const readings = collectReadings(entries, sources)
  const ranked = orderByRank(entries, readings, sources)

  const forms = new Map(ranked.map(({ lemma }) => [lemma, new Set<string>()]))
  const homographs: string[] = []
  for (const [spelling, all] of readings) {
    for (const { lemma } of all)
      if (lemma !== spelling) forms.get(lemma)?.add(spelling)
    if (all.every(({ lemma }) => lemma === all[0].lemma)) continue
    const listed = all.map(
      ({ lemma, role, uses, preference }) =>
        `${lemma} ${role} ${Math.log(uses * preference).toFixed(1)}`,
    )
    homographs.push([spelling, ...new Set(listed)].join('|'))
  }

  const formLists = [...forms.values()].map((own) => [...own])
  const details = ranked.map(
    ({ pos, gloss, example }) => `${pos}|${gloss}|${example}`,
  )
  return {
    lemmas: ranked.map(({ lemma }) => lemma).join(' '),
    forms: formLists.flat().join(' '),
    formBounds: boundsOf(formLists),
    details: details.join(''),
    detailBounds: boundsOf(details),
    mainPos: ranked
      .map(({ pos }) => PARTS_OF_SPEECH.indexOf(pos[0]).toString(36))
      .join(''),
    homographs: homographs.join('\n'),
  }
}
