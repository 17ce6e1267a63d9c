import type { DictionaryAsset, DictionaryEntry, Reading, Role } from './entry'

export type Dictionary = {
  size: number
  /** Undefined for an unrecognised lemma. */
  rankOf(lemma: string): number | undefined
  entryAt(rank: number): DictionaryEntry
  find(lemma: string): DictionaryEntry | undefined
  /** The part of speech of the first sense. */
  mainPosOf(lemma: string): string | undefined
  /** A lemma that has this lower-case spelling. */
  lemmaOf(spelling: string): string | undefined
  /** Defined only for a spelling that several lemmas share. */
  readingsOf(spelling: string): Reading[] | undefined
}

export function openDictionary(asset: DictionaryAsset): Dictionary {
  const lemmas = asset.lemmas.split('\n')
  const forms = asset.forms.split('\n')
  const details = asset.details.split('\n')

  // One table for forms and headwords, where a headword wins over another's form.
  const indexBySpelling = new Map<string, number>()
  for (let index = 0; index < forms.length; index++) {
    if (forms[index] === '') continue
    const own = forms[index].split(' ')
    for (let i = 0; i < own.length; i++) indexBySpelling.set(own[i], index)
  }
  lemmas.forEach((lemma, index) => indexBySpelling.set(lemma, index))

  const homographs = new Map<string, string>()
  for (const line of asset.homographs.split('\n'))
    homographs.set(line.slice(0, line.indexOf('|')), line)

  function rankOf(lemma: string) {
    const index = indexBySpelling.get(lemma)
    return index !== undefined && lemmas[index] === lemma
      ? index + 1
      : undefined
  }

  const entryAt = (rank: number): DictionaryEntry => {
    const [pos, gloss, example] = details[rank - 1].split('|')
    const own = forms[rank - 1]
    return {
      lemma: lemmas[rank - 1],
      gloss,
      pos,
      frequencyRank: rank,
      forms: own ? own.split(' ') : [],
      example,
    }
  }

  return {
    size: lemmas.length,
    rankOf,
    entryAt,
    find(lemma) {
      const rank = rankOf(lemma)
      return rank === undefined ? undefined : entryAt(rank)
    },
    mainPosOf(lemma) {
      const rank = rankOf(lemma)
      return rank === undefined ? undefined : /\w+/.exec(details[rank - 1])?.[0]
    },
    lemmaOf(spelling) {
      const index = indexBySpelling.get(spelling)
      return index === undefined ? undefined : lemmas[index]
    },
    readingsOf: (spelling) =>
      homographs.get(spelling)?.split('|').slice(1).map(parseReading),
  }
}

function parseReading(text: string): Reading {
  const [lemma, role, weight] = text.split(' ')
  return { lemma, role: role as Role, weight: Number(weight) }
}
