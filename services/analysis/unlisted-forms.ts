import type { Dictionary } from '@/services/dictionary/dictionary'

/** By their last two letters, the longest first. */
const ENDINGS = new Map([
  ['in', ['in']],
  ['gs', ['ings']],
  ['th', ['ieth', 'eth']],
  ['st', ['iest', 'est', "'st"]],
  ["'d", ["'d"]],
  ['ed', ['ed']],
])
const SHORTEST_STEM = 2
const IES = /ies$/
const ES = /([sxzho])es$/
const SHORTEST_PLURAL = 4

/**
 * The rank of a form that no list holds. Goin’, speaketh, lov’d, growed and
 * whisperings have the stem of the verb's -ing form, doubled consonant and all.
 */
export function lookUpUnlisted(spelling: string, dictionary: Dictionary) {
  const ending = ENDINGS.get(spelling.slice(-2))?.find(
    (own) =>
      spelling.length - own.length >= SHORTEST_STEM && spelling.endsWith(own),
  )
  if (ending === undefined) return lookUpPlural(spelling, dictionary)
  const stem = spelling.slice(0, -ending.length)
  const gerund = ending.startsWith('ie') ? `${stem}ying` : `${stem}ing`
  return (
    dictionary.readingsOf(gerund)?.find(({ role }) => role === 'gerund')
      ?.rank ??
    dictionary.lookUp(gerund) ??
    (ending === 'ed'
      ? lookUpBase(stem, dictionary)
      : lookUpPlural(spelling, dictionary))
  )
}

/** Any noun or verb takes -s, though no list has met it so. */
function lookUpPlural(spelling: string, dictionary: Dictionary) {
  const { length } = spelling
  if (length < SHORTEST_PLURAL || spelling[length - 1] !== 's') return undefined
  if (spelling[length - 2] === 's') return undefined
  let place = dictionary.placeOf(spelling.slice(0, -1))
  if (place === 0 && spelling[length - 2] === 'e')
    place = dictionary.placeOf(spelling.replace(IES, 'y').replace(ES, '$1'))
  if (place === 0) return undefined
  return dictionary
    .readingsAt(place)
    .find(({ role }) => role === 'noun' || role === 'verb')?.rank
}

/** Any noun or verb takes -ed: bonneted, kind-hearted, quick-witted. */
function lookUpBase(stem: string, dictionary: Dictionary) {
  const last = stem[stem.length - 1]
  const single = last === stem[stem.length - 2] ? stem.slice(0, -1) : stem
  const plain = last === 'i' ? `${single.slice(0, -1)}y` : single
  return (
    rankOfBase(`${stem}e`, dictionary) ??
    rankOfBase(stem, dictionary) ??
    rankOfBase(plain, dictionary)
  )
}

function rankOfBase(base: string, { rankOf, mainPosAt }: Dictionary) {
  const rank = base.length > 2 ? rankOf(base) : undefined
  const pos = rank && mainPosAt(rank)
  return pos === 'n' || pos === 'v' ? rank : undefined
}

const SHORTEST = { head: 2, tail: 4 }

/** An unrecognised compound is a plural if its last part is one: armholes. */
export function unrecognisedLemma(spelling: string, dictionary: Dictionary) {
  if (!spelling.endsWith('s')) return spelling
  for (let at = SHORTEST.head; at <= spelling.length - SHORTEST.tail; at++) {
    const lemma = dictionary.lemmaOf(spelling.slice(at))
    if (lemma !== undefined) return spelling.slice(0, at) + lemma
  }
  return spelling
}
