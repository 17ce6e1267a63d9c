import {
  type DictionaryAsset,
  type DictionaryEntry,
  type PartOfSpeech,
  PARTS_OF_SPEECH,
  type Reading,
  type Role,
} from './entry'

export type Dictionary = {
  size: number
  /** Undefined for an unrecognised lemma. */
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
}

export function openDictionary(asset: DictionaryAsset): Dictionary {
  const { formBounds, details, detailBounds } = asset
  const lemmas = asset.lemmas.split(' ')
  const forms = asset.forms.split(' ')
  const size = lemmas.length

  const ranks = new Map<string, number>()
  for (let rank = 1, form = 0; rank <= size; rank++)
    while (form < formBounds[rank]) ranks.set(forms[form++], rank)
  for (let rank = 1; rank <= size; rank++) ranks.set(lemmas[rank - 1], rank)

  const homographs = new Map<string, Reading[]>()
  for (const line of asset.homographs.split('\n')) {
    const [spelling, ...readings] = line.split('|')
    homographs.set(spelling, readings.map(parseReading))
  }

  function parseReading(text: string): Reading {
    const [lemma, role, weight] = text.split(' ')
    const rank = ranks.get(lemma) ?? 0
    return { lemma, rank, role: role as Role, weight: Number(weight) }
  }

  function rankOf(lemma: string) {
    const rank = ranks.get(lemma)
    return rank !== undefined && lemmas[rank - 1] === lemma ? rank : undefined
  }

  function entryAt(rank: number): DictionaryEntry {
    const [pos, gloss, example] = details
      .slice(detailBounds[rank - 1], detailBounds[rank])
      .split('|')
    return {
      lemma: lemmas[rank - 1],
      gloss,
      pos,
      frequencyRank: rank,
      forms: forms.slice(formBounds[rank - 1], formBounds[rank]),
      example,
    }
  }

  return {
    size,
    rankOf,
    find(lemma) {
      const rank = rankOf(lemma)
      return rank === undefined ? undefined : entryAt(rank)
    },
    entryAt,
    lemmaAt: (rank) => lemmas[rank - 1],
    mainPosAt: (rank) => PARTS_OF_SPEECH[parseInt(asset.mainPos[rank - 1], 36)],
    lemmaOf(spelling) {
      const rank = ranks.get(spelling)
      return rank === undefined ? undefined : lemmas[rank - 1]
    },
    lookUp: (spelling) => ranks.get(spelling),
    readingsOf: (spelling) => homographs.get(spelling),
  }
}
