import { inSteps } from '@/services/formats/in-steps'
import {
  learnSpelling,
  type PrintedLine,
} from '@/services/formats/text/word-breaks'
import type { Stanza } from '@/services/formats/txt/stanzas'
import { type Checkpoint, stage } from '@/services/pacing'

/** Text copied from print breaks far more words than this; typed text, fewer. */
const PRINTED_SHARE_OF_LINES = 0.01

const breaksWord = (line: string) =>
  line.endsWith('-') && /[A-Za-z]-$/.test(line.slice(-2))
const printed = (line: string): PrintedLine => ({ text: line.trim() })

const keepingHyphens = (lines: string[]) =>
  lines.some(breaksWord)
    ? lines
        .map((line) => (breaksWord(line) ? line.trim() : `${line.trim()} `))
        .join('')
    : lines.join(' ')

/** Learning the book's spelling takes a whole pass, which few text files need. */
export async function chooseJoiner(stanzas: Stanza[], checkpoint: Checkpoint) {
  let lineCount = 0
  let breaks = 0
  await inSteps(stanzas, stage(checkpoint, 0, 0.2), ({ lines }) => {
    lineCount += lines.length
    breaks += lines.filter(breaksWord).length
  })
  if (breaks <= lineCount * PRINTED_SHARE_OF_LINES) return keepingHyphens
  const all: PrintedLine[] = []
  await inSteps(stanzas, stage(checkpoint, 0.2, 0.3), ({ lines }) =>
    lines.forEach((line) => all.push(printed(line))),
  )
  const join = await learnSpelling(all, stage(checkpoint, 0.3, 1))
  return (lines: string[]) => join(lines.map(printed))
}
