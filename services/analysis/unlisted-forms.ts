import type { Dictionary } from '@/services/dictionary/dictionary'

const ENDING = /^(..+?)(in|ings|i?eth|i?est|'st|'d|ed)$/

/**
 * The lemma of a form that no list holds. Goin’, speaketh, lov’d, growed and
 * whisperings have the stem of the verb's -ing form, doubled consonant and all.
 */
export function lemmaOfUnlistedForm(spelling: string, dictionary: Dictionary) {
  const match = ENDING.exec(spelling)
  if (match === null) return undefined
  const [, stem, ending] = match
  const gerund = ending.startsWith('ie') ? `${stem}ying` : `${stem}ing`
  return (
    dictionary.readingsOf(gerund)?.find(({ role }) => role === 'gerund')
      ?.lemma ??
    dictionary.lemmaOf(gerund) ??
    (ending === 'ed' ? baseOf(stem, dictionary) : undefined)
  )
}

/** Any noun or verb takes -ed: bonneted, kind-hearted, quick-witted. */
const baseOf = (stem: string, dictionary: Dictionary) =>
  [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1').replace(/i$/, 'y')].find(
    (base) =>
      base.length > 2 && /^[nv]$/.test(dictionary.mainPosOf(base) ?? ''),
  )
