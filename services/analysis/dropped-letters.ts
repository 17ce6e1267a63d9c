import type { Dictionary } from '@/services/dictionary/dictionary'

/** What is left of a word, where that spells another or leaves too little to go by. */
const CLIPPED = new Map([
  ...'a-bout a-cross a-long a-round a-way a-board a-head a-side a-sleep a-mid be-cause be-fore be-low be-side be-sides be-hind be-neath un-less in-deed in-stead ex-cuse e-specially e-scape re-member th-em th-at'
    .split(' ')
    .map((word) => [word.split('-')[1], word.replace('-', '')] as const),
  ['till', 'until'],
  ['un', 'one'],
  ['uns', 'ones'],
  ['ee', 'you'],
  ['um', 'them'],
  ['ull', 'will'],
  ['art', 'heart'],
  ['spose', 'suppose'],
])

/** Tried on what spells no word: ’fraid, ’nough, ’spect. */
const SYLLABLES =
  'a ac al ar as at be de di e ex in oc po re su to u un wi'.split(' ')
const SHORTEST_REMAINS = 3
/** Speech clips everyday words. A rarer match is chance. */
const LAST_CLIPPED_RANK = 12_000

/** The word that has lost its first letters, if an apostrophe before `remains` can mean that. */
export function restoreWord(remains: string, dictionary: Dictionary) {
  const clipped = CLIPPED.get(remains)
  if (clipped !== undefined) return clipped
  const rank = dictionary.lookUp(remains)
  const withH = `h${remains}`
  if (/^(?:e|[aeiou].+)$/.test(remains) && dictionary.lookUp(withH))
    return withH
  if (rank !== undefined || remains.length < SHORTEST_REMAINS) return undefined

  const rankOf = (word: string) =>
    dictionary.lookUp(word) ?? LAST_CLIPPED_RANK + 1
  return SYLLABLES.flatMap((syllable) =>
    // The x of ex is heard as an s: ’scuse, ’spect.
    syllable === 'ex'
      ? [syllable + remains, syllable + remains.replace(/^s/, '')]
      : syllable + remains,
  )
    .sort((a, b) => rankOf(a) - rankOf(b))
    .find((word) => rankOf(word) <= LAST_CLIPPED_RANK)
}

/** Characters searched for the other end of a quotation. */
const REACH = 1000
/** A mark before a letter, at a paragraph's start or after a pause or a quote. */
const OPENER = /(?:^|[“"—(-]|[,:;.!?][’'”"]? )['‘][A-Za-z]/g
/** A mark after a letter or a stop, unless it stands for a letter: goin’, o’. */
const CLOSER =
  /(?:[,:;.!?…—-]|[a-z](?<!in|\ban|\bo|\bwi|\bth))['’](?![A-Za-z])/g

/** A capital after a pause opens a speech, which spares most marks the search. */
const SETTLED = /^[,:.!?] .[A-Z]/

const lastIndexOf = (pattern: RegExp, text: string) =>
  [...text.matchAll(pattern)].pop()?.index ?? -1

/**
 * Whether the mark at `offset` stands for dropped letters. Plain text writes it
 * as it writes an opening quote, and so does a program that curls quotes.
 */
export function isApostrophe(text: string, offset: number) {
  if (text[offset] === '’' && /^[ \n“]?$/.test(text.charAt(offset - 1)))
    return true
  if (SETTLED.test(text.substring(offset - 2, offset + 2))) return false
  const before =
    text
      .substring(offset - REACH, offset)
      .split('\n')
      .pop() ?? ''
  const [after] = text.slice(offset + 1, offset + REACH).split('\n')
  if (before === '' || /^[A-Za-z]+['’](?![A-Za-z])/.test(after)) return false
  // Single quotes do not nest.
  if (lastIndexOf(OPENER, before) > lastIndexOf(CLOSER, before)) return true
  // A speech that runs on into the next paragraph is not closed.
  if (/^["“]$|[,:;.!?—-] ?$/.test(before) && !/["“]./.test(before)) return false
  return after.search(CLOSER) < 0
}
