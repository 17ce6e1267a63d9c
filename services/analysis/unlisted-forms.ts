import type { Dictionary } from '@/services/dictionary/dictionary'

const ENDING = /^(..+?)(in|ings|i?eth|i?est|'st|'d|ed)$/

/**
 * The rank of a form that no list holds. Goin’, speaketh, lov’d, growed and
 * whisperings have the stem of the verb's -ing form, doubled consonant and all.
 */
export function lookUpUnlisted(spelling: string, dictionary: Dictionary) {
  const match = ENDING.exec(spelling)
  if (match === null) return undefined
  const [, stem, ending] = match
  const gerund = ending.startsWith('ie') ? `${stem}ying` : `${stem}ing`
  return (
    dictionary.readingsOf(gerund)?.find(({ role }) => role === 'gerund')
      ?.rank ??
    dictionary.lookUp(gerund) ??
    (ending === 'ed' ? lookUpBase(stem, dictionary) : undefined)
  )
}

/** Any noun or verb takes -ed: bonneted, kind-hearted, quick-witted. */
const lookUpBase = (stem: string, { rankOf, mainPosAt }: Dictionary) =>
  [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1').replace(/i$/, 'y')]
    .filter((base) => base.length > 2)
    .map(rankOf)
    .find((rank) => rank && ['n', 'v'].includes(mainPosAt(rank)))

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
