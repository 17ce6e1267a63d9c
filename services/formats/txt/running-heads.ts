import { inSteps } from '@/services/formats/in-steps'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { looksLikeTitle, startsLowerCase } from '@/services/formats/text/shape'
import { MAX_STANZA_LINES, type Stanza } from '@/services/formats/txt/stanzas'
import type { Checkpoint } from '@/services/pacing'

const PAGE_NUMBER = /^\d{1,4}(?:\s+|$)|\s\d{1,4}$/
const MID_SENTENCE = /(?:[a-z]-?|,)$/
/** A footer, a page number and a header. */
const MAX_LINES_AT_BREAK = 3
const MIN_PAGE_BREAKS = 3

/** A title or a number alone on its line. `name` is the line less its page number. */
function headOf({ lines }: Stanza) {
  const text = lines.length === 1 ? lines[0].trim() : ''
  if (text === '' || !looksLikeTitle(text)) return undefined
  const parsed = parseNumberedHeading(text)
  // In "Emma 12" the number is the page's.
  const heading =
    parsed?.notation !== 'digits' || isPlainlyNumbered(parsed)
      ? parsed
      : undefined
  const name =
    heading?.word && heading.rest === ''
      ? text
      : text.replace(PAGE_NUMBER, '').trim()
  const chapter = heading?.word && `${heading.word} ${heading.number}`
  return { name, hasNumber: name !== text, chapter }
}

const stopsMidSentence = ({ lines }: Stanza) =>
  MID_SENTENCE.test(lines[lines.length - 1].trimEnd().slice(-2))

/** The names of the lines that interrupt a sentence, for each place where some do. */
async function findPageBreaks(stanzas: Stanza[], checkpoint: Checkpoint) {
  const breaks: string[][] = []
  await inSteps(stanzas, checkpoint, ({ lines }, i) => {
    if (!startsLowerCase(lines[0].trimStart())) return
    const heads = []
    for (let at = i - 1; at >= 0 && heads.length <= MAX_LINES_AT_BREAK; at--) {
      const head = headOf(stanzas[at])
      if (head) heads.push(head)
      else {
        if (stopsMidSentence(stanzas[at]) && heads.some((h) => h.hasNumber))
          breaks.push(heads.map(({ name }) => name))
        return
      }
    }
  })
  return breaks
}

/** Text saved from a PDF or a scan still has its page numbers and running heads. */
export async function withoutRunningHeads(
  stanzas: Stanza[],
  checkpoint: Checkpoint,
): Promise<Stanza[]> {
  const breaks = await findPageBreaks(stanzas, checkpoint)
  if (breaks.length < MIN_PAGE_BREAKS) return stanzas

  const running = new Set(breaks.flat())
  const seen = new Set<string>()
  const kept: Stanza[] = []
  let chapter = ''
  let interrupted: Stanza | undefined
  await inSteps(
    stanzas,
    () => checkpoint(1),
    (stanza) => {
      const head = headOf(stanza)
      // A chapter's heading stands once before it runs along the top of its pages.
      const isRunning =
        head &&
        (head.chapter
          ? head.chapter === chapter
          : running.has(head.name) || (head.hasNumber && seen.has(head.name)))
      if (head) seen.add(head.name)
      chapter = head?.chapter || chapter
      if (isRunning) {
        const above: Stanza | undefined = kept[kept.length - 1]
        if (above && !headOf(above) && stopsMidSentence(above))
          interrupted = above
        return
      }
      if (interrupted && !head && interrupted.lines.length < MAX_STANZA_LINES)
        interrupted.lines.push(...stanza.lines)
      else kept.push(stanza)
      interrupted = undefined
    },
  )
  return kept
}
