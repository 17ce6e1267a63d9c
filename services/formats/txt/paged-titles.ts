import { inSteps } from '@/services/formats/in-steps'
import type { Stanza } from '@/services/formats/txt/stanzas'
import type { Checkpoint } from '@/services/pacing'

const ENTRY = /^(.*[^ .])[ .]{3,}(\d{1,4})$/
const PAGED_TITLE = /^(\d{1,4}) +(\S+)(.*)$/
const MAX_LINE_LENGTH = 120
/** The printed contents stand among a book's first paragraphs. */
const CONTENTS_STANZAS = 300

const read = (pattern: RegExp, line: string) =>
  line.length < MAX_LINE_LENGTH ? pattern.exec(line.trim()) : null

/** Marks "15   The Mill" as a heading where the contents have "The Mill   15". */
export async function markPagedTitles(
  stanzas: Stanza[],
  checkpoint: Checkpoint,
) {
  const entries = new Map<number, string>()
  for (const { lines } of stanzas.slice(0, CONTENTS_STANZAS))
    for (const line of lines) {
      const [, title, page] = read(ENTRY, line) ?? []
      if (title) entries.set(Number(page), title)
    }

  const titles = new Map<Stanza, string>()
  await inSteps(stanzas, checkpoint, (stanza) => {
    const [line, ...more] = stanza.lines
    const [, page, first, rest] = read(PAGED_TITLE, line) ?? []
    if (!page || more.length > 0) return
    // The contents may be a word or a page out, but not both.
    if (
      entries.get(Number(page))?.split(' ')[0] === first ||
      entries.get(Number(page) + 1) === first + rest
    )
      titles.set(stanza, first + rest)
  })
  if (titles.size > Math.max(2, entries.size / 2))
    for (const [stanza, title] of titles) stanza.lines = [`## ${title}`]
  return stanzas
}
