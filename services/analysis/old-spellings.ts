import type { Dictionary } from '@/services/dictionary/dictionary'

const OLD_ENDING = /^(..+?)(in|i?eth|i?est|'d|'st)$/

/**
 * The lemma of an unlisted spelling such as goin’, speaketh, criest or lov’d.
 * Each has the stem of the verb's -ing form, doubled consonant and all.
 */
export function lemmaOfOldSpelling(spelling: string, dictionary: Dictionary) {
  const match = OLD_ENDING.exec(spelling)
  if (match === null) return undefined
  const [, stem, ending] = match
  const modern = ending.startsWith('ie') ? `${stem}ying` : `${stem}ing`
  const readings = dictionary.readingsOf(modern)
  const verb = readings?.find(({ role }) => role === 'gerund')
  return (verb ?? readings?.[0])?.lemma ?? dictionary.lemmaOf(modern)
}
