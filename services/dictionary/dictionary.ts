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

  const ranks = new Map<string, number>()
  const inflections = new Map<string, string>()
  for (let index = 0; index < lemmas.length; index++) {
    const lemma = lemmas[index]
    ranks.set(lemma, index + 1)
    if (forms[index] === '') continue
    const own = forms[index].split(' ')
    for (let i = 0; i < own.length; i++) inflections.set(own[i], lemma)
  }

  const homographs = new Map<string, string>()
  for (const line of asset.homographs.split('\n'))
    homographs.set(line.slice(0, line.indexOf('|')), line)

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
    rankOf: (lemma) => ranks.get(lemma),
    entryAt,
    find(lemma) {
      const rank = ranks.get(lemma)
      return rank === undefined ? undefined : entryAt(rank)
    },
    mainPosOf(lemma) {
      const rank = ranks.get(lemma)
      return rank === undefined ? undefined : /\w+/.exec(details[rank - 1])?.[0]
    },
    lemmaOf: (spelling) =>
      ranks.has(spelling) ? spelling : inflections.get(spelling),
    readingsOf: (spelling) =>
      homographs.get(spelling)?.split('|').slice(1).map(parseReading),
  }
}

function parseReading(text: string): Reading {
  const [lemma, role, weight] = text.split(' ')
  return { lemma, role: role as Role, weight: Number(weight) }
}
