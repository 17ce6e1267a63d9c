import type { WordLists } from './sources'

const CONSONANT_Y = /[^aeiou]y$/
const CLOSED_SYLLABLE = /(^|[^aeiou]|qu)[aeiouy][^aeiouwxy]$/
const ONE_SYLLABLE = /^(s?qu|[^aeiouy]*|y)[aeiouy][^aeiouy]$/

/** The attested candidates, or else the first in use, or else the first. */
function prefer(candidates: string[], { attested, inUse }: WordLists) {
  const found = candidates.filter((word) => attested.has(word))
  return found.length > 0
    ? found
    : [candidates.find((word) => inUse.has(word)) ?? candidates[0]]
}

/** The plural of a noun, or the third person of a verb. */
export function withS(word: string, lists: WordLists): string[] {
  if (CONSONANT_Y.test(word)) return [`${word.slice(0, -1)}ies`]
  if (/[^aeiou]o$/.test(word)) return prefer([`${word}s`, `${word}es`], lists)
  if (/ch$/.test(word)) return prefer([`${word}es`, `${word}s`], lists)
  if (/[sz]$/.test(word) && lists.attested.has(`${word}${word.at(-1)}es`))
    return prefer([`${word}${word.at(-1)}es`, `${word}es`], lists)
  return [/(s|x|z|sh)$/.test(word) ? `${word}es` : `${word}s`]
}

/** Adds -ed, -ing, -er or -est. */
export function withSuffix(
  word: string,
  suffix: string,
  lists: WordLists,
): string[] {
  if (word.endsWith('e')) return withSuffixAfterE(word, suffix, lists)
  if (CONSONANT_Y.test(word) && suffix !== 'ing')
    return [`${word.slice(0, -1)}i${suffix}`]
  const plain = word + suffix
  if (word.endsWith('c')) return prefer([`${word}k${suffix}`, plain], lists)

  const last = word.slice(word.lastIndexOf('-') + 1)
  const doubled = word + word.at(-1) + suffix
  if (ONE_SYLLABLE.test(last) && CLOSED_SYLLABLE.test(last)) return [doubled]
  // Stress and dialect decide the rest: visited, admitted, traveled or travelled.
  if (!CLOSED_SYLLABLE.test(last) && !/[iu][ae]l$/.test(last)) return [plain]
  return prefer([plain, doubled], lists)
}

function withSuffixAfterE(word: string, suffix: string, lists: WordLists) {
  const dropped = word.slice(0, -1) + suffix
  if (suffix !== 'ing') return [dropped]
  if (word.endsWith('ie')) return [`${word.slice(0, -2)}ying`]
  const kept = word + suffix
  // singeing keeps its e so as not to be singing.
  if (
    /^be$|[eoy]e$/.test(word) ||
    (word.endsWith('nge') && lists.attested.has(kept))
  )
    return [kept]
  return prefer([dropped, kept], lists)
}
