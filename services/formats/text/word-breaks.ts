import { dictionary } from '@/services/dictionary/bundled'
import { inSteps } from '@/services/formats/in-steps'
import { LONGEST_WORD } from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

export type PrintedLine = { text: string; dropCap?: string }

/** Joins a paragraph's lines, mending the words that typesetting broke. */
export type LineJoiner = (lines: PrintedLine[]) => string

const WORD = /[a-zà-ÿ]+(?:-[a-zà-ÿ]+)*/g
const HEAD = /([A-Za-zÀ-ÿ]+)[-\u2010]$/
const TAIL = /^[A-Za-zÀ-ÿ]+/
const LETTER_SPACED =
  /(^|[ “‘"(])([A-Za-z](?: [A-Za-z]){2,}(?![A-Za-z'’])(?: [.,;:!?-](?![A-Za-z]))?)/g
const MAX_INITIALS = 3
const MIN_BREAKS_TO_JUDGE = 10

const RARE_RANK = 20_000
/** Makes one word likelier than two common ones. */
const COST_OF_A_WORD = 6

/** A name, or half a word, costs as much as two words, and more for each letter. */
const costOfUnknown = (word: string) => 20 + 3.5 * word.length

const costOf = (word: string) =>
  COST_OF_A_WORD +
  Math.log1p(dictionary.lookUp(word.toLowerCase()) ?? RARE_RANK)

const endsWithHyphen = (text: string) =>
  text.endsWith('-') || text.endsWith('\u2010')

/** How often the book has each word whole, and the words that its lines break. */
export async function countSpellings(
  lines: PrintedLine[],
  checkpoint: Checkpoint,
) {
  const counts = new Map<string, number>()
  const breaks: string[] = []
  await inSteps(lines, checkpoint, ({ text, dropCap }, i) => {
    const words: string[] = text.toLowerCase().match(WORD) ?? []
    if (endsWithHyphen(text)) {
      const head = words.pop()
      const tail = TAIL.exec(lines[i + 1]?.text ?? '')?.[0]
      if (head && tail) breaks.push(head + tail)
    }
    if (dropCap || (i > 0 && endsWithHyphen(lines[i - 1].text))) words.shift()
    for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1)
  })
  const count = (word: string) => counts.get(word.toLowerCase()) ?? 0
  return { count, breaks }
}

/** Goes by how the book spells a word elsewhere, and then by the dictionary. */
export async function learnSpelling(
  lines: PrintedLine[],
  checkpoint: Checkpoint,
): Promise<LineJoiner> {
  const { count, breaks } = await countSpellings(lines, checkpoint)
  const isWord = (word: string) =>
    count(word) > 0 || dictionary.lemmaOf(word.toLowerCase()) !== undefined
  // Word processors break a line only at a hyphen that the author wrote.
  const hyphenates =
    breaks.length < MIN_BREAKS_TO_JUDGE ||
    breaks.filter(isWord).length > breaks.length / 3

  function keepsHyphen(head: string, tail: string): boolean {
    const [apart, joined] = [count(`${head}-${tail}`), count(head + tail)]
    if (apart + joined > 0) return apart > joined
    if (!hyphenates || (/^[A-Z]/.test(tail) && /[a-z]$/.test(head))) return true
    return !isWord(head + tail) && isWord(head) && isWord(tail)
  }

  function withEnding(text: string, next: string): string {
    if (!endsWithHyphen(text))
      return /[^ ]—[^ ]/.test(text.slice(-2) + next.slice(0, 2))
        ? text
        : `${text} `
    const head = HEAD.exec(text.slice(-LONGEST_WORD))?.[1]
    const tail = TAIL.exec(next)?.[0]
    if (!head) return text.endsWith(' -') ? `${text} ` : text
    return tail && !keepsHyphen(head, tail) ? text.slice(0, -1) : text
  }

  /** "A" and "lice" are one word; "A" and "week" are two. */
  function withDropCap(initial: string, text: string): string {
    const letter = initial.slice(-1)
    const rest = TAIL.exec(text)?.[0] ?? ''
    const isOwnWord =
      'AIO'.includes(letter) &&
      rest.length > 1 &&
      (isWord(letter + rest)
        ? count(rest) > 10 * (count(letter + rest) + 1)
        : isWord(rest))
    return initial + (isOwnWord ? ' ' : '') + text
  }

  /** "T H E E N D" is the likeliest words that its letters spell. */
  function closeUp(spaced: string): string {
    const [, run, punctuation] = /^(.*?)( [.,;:!?-])?$/.exec(spaced) ?? []
    const letters = run.replace(/ /g, '')
    if (letters.length <= MAX_INITIALS && !isWord(letters)) return spaced
    const best = [{ words: [] as string[], cost: 0 }]
    for (let end = 1; end <= letters.length; end++)
      for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
        const word = letters.slice(start, end)
        const fits = word.length > 1 ? isWord(word) : 'aAI'.includes(word)
        const cost = best[start].cost + (fits ? costOf : costOfUnknown)(word)
        if (cost < (best[end]?.cost ?? Infinity))
          best[end] = { words: [...best[start].words, word], cost }
      }
    const { words } = best[letters.length]
    return words.join(' ') + (punctuation?.trim() ?? '')
  }

  return (paragraph) =>
    paragraph
      .map(({ text: printed, dropCap }, i) => {
        const text = printed.replace(
          LETTER_SPACED,
          (_, lead: string, run: string) => lead + closeUp(run),
        )
        const whole = dropCap ? withDropCap(dropCap, text) : text
        return i + 1 < paragraph.length
          ? withEnding(whole, paragraph[i + 1].text)
          : whole
      })
      .join('')
}
