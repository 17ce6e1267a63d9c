import type { Dictionary } from '@/services/dictionary/dictionary'

/** What is left of a word, where that spells another or leaves too little to go by. */
const CLIPPED = new Map([
  ...'a-bout a-cross a-long a-round a-way a-board a-head a-side a-sleep a-mid be-cause be-fore be-low be-side be-sides be-hind be-neath un-less in-deed in-stead ex-cuse ex-cept e-specially e-scape re-member th-em th-at'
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
/** What stands before an opening quote: nothing, another quote, or a pause. */
const BEFORE_OPENER = /(?:^|[\n“"—(-]|[,:;.!?][’'”"]? )$/
/** And before a closing one: a stop, or a letter unless one is dropped, as in goin’ and o’. */
const BEFORE_CLOSER = /(?:[,:;.!?…—-]|[a-z](?<!in|\ban|\bo|\bwi|\bth))$/
const LETTER = /[A-Za-z]/
const MARK_OR_BREAK = /['‘’\n]/g

type Mark = 'opener' | 'closer'

function markAt(text: string, offset: number): Mark | undefined {
  const before = text.substring(offset - 4, offset)
  if (LETTER.test(text.charAt(offset + 1)))
    return text[offset] !== '’' && BEFORE_OPENER.test(before)
      ? 'opener'
      : undefined
  return BEFORE_CLOSER.test(before) ? 'closer' : undefined
}

function isInSingleQuotes(text: string, offset: number) {
  const first = Math.max(offset - REACH, 0)
  for (let at = offset - 1; at >= first && text[at] !== '\n'; at--) {
    const character = text[at]
    if (character !== "'" && character !== '‘' && character !== '’') continue
    const mark = markAt(text, at)
    if (mark !== undefined) return mark === 'opener'
  }
  return false
}

function isClosedLater(text: string, offset: number) {
  const after = text.slice(offset + 1, offset + REACH)
  MARK_OR_BREAK.lastIndex = 0
  for (let found; (found = MARK_OR_BREAK.exec(after)) && found[0] !== '\n';)
    if (markAt(text, offset + 1 + found.index) === 'closer') return true
  return false
}

/**
 * Whether the mark at `offset` stands for dropped letters. Plain text writes it
 * as it writes an opening quote, and so does a program that curls quotes.
 */
export function isApostrophe(text: string, offset: number) {
  const before = text.substring(offset - 2, offset)
  const after = text.slice(offset + 1, offset + 20)
  if (/^em\b/.test(after)) return true
  if (text[offset] === '’' && /(?:^|[ \n“])$/.test(before)) return true
  if (/(?:^|\n)$/.test(before) || /^[A-Za-z]+['’](?![A-Za-z])/.test(after))
    return false
  // These open far more speeches than hand, hit or hour do.
  if (
    /(?:[,:;.!?] |["“—]|--)$/.test(before) &&
    /^(?:and|as|at|it|all|are|our)\b/i.test(after)
  )
    return false
  // Single quotes do not nest.
  return isInSingleQuotes(text, offset) || !isClosedLater(text, offset)
}
