import type { Line } from '@/services/formats/pdf/lines'
import { inSteps } from '@/services/formats/steps'
import type { Checkpoint } from '@/services/pacing'

/** Mends words that the typesetter broke, going by the book's own spelling. */
export type WordMender = {
  /** What to put between two lines: ' ', '' or, to drop a hyphen, undefined. */
  joint(before: string, after: string): string | undefined
  withDropCap(initial: string, text: string): string
}

const WORD = /[a-zà-ÿ]+(?:-[a-zà-ÿ]+)*/g
const HEAD = /([A-Za-zÀ-ÿ]+)[-\u2010]$/
const TAIL = /^[A-Za-zÀ-ÿ]+/
const LONGEST_WORD = 30
/** Words of their own that far more often start or end a longer word. */
const AFFIX_BEFORE =
  /^(?:a|an|as|at|be|for|fore|in|im|mis|out|over|under|up|with|con|pro|per|re|un|dis)$/
const AFFIX_AFTER =
  /^(?:able|ably|age|ages|ant|ate|ed|er|ing|less|ness|ment|ship|hood|some|ward|wards|ally|ten|den|led|red|ted|ties|ting|ping|ring|king|sing|man|men|or|on|it|us|in|an|at|as|is|me|be|so)$/

const endsWithHyphen = (text: string) =>
  text.endsWith('-') || text.endsWith('\u2010')
const headOf = (text: string) => HEAD.exec(text.slice(-LONGEST_WORD))?.[1]

export async function learnSpelling(
  lines: Line[],
  checkpoint: Checkpoint,
): Promise<WordMender> {
  const counts = new Map<string, number>()
  const breaks: string[] = []
  await inSteps(lines, checkpoint, ({ text, dropCap }, i) => {
    const words = [...(text.toLowerCase().match(WORD) ?? [])]
    if (endsWithHyphen(text)) {
      const head = words.pop()
      const tail = TAIL.exec(lines[i + 1]?.text ?? '')?.[0]
      if (head && tail) breaks.push(head + tail.toLowerCase())
    }
    if (dropCap || (i > 0 && endsWithHyphen(lines[i - 1].text))) words.shift()
    for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1)
  })
  const count = (word: string) => counts.get(word.toLowerCase()) ?? 0
  // Word processors break a line only at a hyphen that the author wrote.
  const hyphenates =
    breaks.length < 10 || breaks.filter(count).length > breaks.length / 5

  function keepsHyphen(head: string, tail: string): boolean {
    const [apart, joined] = [count(`${head}-${tail}`), count(head + tail)]
    if (apart + joined > 0) return apart > joined
    if (!hyphenates || (/^[A-Z]/.test(tail) && /[a-z]$/.test(head))) return true
    return (
      count(head) > 0 &&
      count(tail) > 0 &&
      !AFFIX_BEFORE.test(head.toLowerCase()) &&
      !AFFIX_AFTER.test(tail)
    )
  }

  return {
    joint(before, after) {
      if (!endsWithHyphen(before))
        return /[^ ]—$/.test(before.slice(-2)) ? '' : ' '
      const [head, tail] = [headOf(before), TAIL.exec(after)?.[0]]
      if (!head) return before.endsWith(' -') ? ' ' : ''
      return tail && !keepsHyphen(head, tail) ? undefined : ''
    },
    withDropCap(initial, text) {
      const letter = initial.slice(-1)
      const rest = TAIL.exec(text)?.[0] ?? ''
      const isOwnWord =
        'AIO'.includes(letter) &&
        count(rest) > count(letter + rest) &&
        rest.length > 1
      return initial + (isOwnWord ? ' ' : '') + text
    },
  }
}
