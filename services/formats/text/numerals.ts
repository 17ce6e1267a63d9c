const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
const ORDINAL_UNITS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'
const ORDINAL_TENS = TENS.replace(/y\b/g, 'ieth')

const numbered = (words: string, first: number, step: number) =>
  words.split(' ').map((word, i) => [word, first + i * step] as const)

const WORD_VALUES = new Map([
  ...numbered(UNITS, 1, 1),
  ...numbered(ORDINAL_UNITS, 1, 1),
  ...numbered(TENS, 20, 10),
  ...numbered(ORDINAL_TENS, 20, 10),
])

const ROMAN_VALUES: Record<string, number> = {
  i: 1,
  v: 5,
  x: 10,
  l: 50,
  c: 100,
}

const anyOf = (...lists: string[]) =>
  `(?:${lists.join(' ').split(' ').join('|')})`
const unit = anyOf(ORDINAL_UNITS, UNITS)
const belowHundred = `(?:${anyOf(ORDINAL_TENS, TENS)}(?:[- ]${unit}\\b)?|${unit})\\b`
const spelled = `(?:one hundred(?: and)?(?: ${belowHundred})?|${belowHundred})`
const roman = '(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})'

/** Pattern sources, for use with the `i` flag. */
export const NUMERAL = `(?:\\d{1,4}|${spelled}|${roman})(?![a-z\\d'’])`
export const ORDINAL = anyOf(ORDINAL_UNITS, ORDINAL_TENS)

export type Notation = 'digits' | 'roman' | 'words'

export function notationOf(numeral: string): Notation {
  if (/^\d/.test(numeral)) return 'digits'
  return /^[ivxlc]+$/i.test(numeral) ? 'roman' : 'words'
}

export function valueOf(numeral: string): number {
  const lower = numeral.toLowerCase()
  switch (notationOf(numeral)) {
    case 'digits':
      return Number(numeral)
    case 'roman':
      return [...lower]
        .map((letter) => ROMAN_VALUES[letter])
        .reduce((sum, n, i, all) => sum + (n < all[i + 1] ? -n : n), 0)
    case 'words':
      return lower
        .split(/[- ]/)
        .reduce(
          (sum, word) =>
            word === 'hundred' ? 100 : sum + (WORD_VALUES.get(word) ?? 0),
          0,
        )
  }
}

const KANJI_DIGITS = '〇一二三四五六七八九'
const KANJI_POWERS: Record<string, number | undefined> = { 十: 10, 百: 100 }

export const KANJI_NUMERAL = `[${KANJI_DIGITS}十百]{1,6}`

/** Reads both 二十一 and 二一. */
export function valueOfKanji(numeral: string): number {
  let total = 0
  let digits = 0
  for (const sign of numeral) {
    const power = KANJI_POWERS[sign]
    if (power) total += (digits || 1) * power
    digits = power ? 0 : digits * 10 + KANJI_DIGITS.indexOf(sign)
  }
  return total + digits
}
