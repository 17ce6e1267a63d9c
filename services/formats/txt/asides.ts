import type { Stanza } from '@/services/formats/txt/stanzas'

const OPENING =
  /\[_?(Illustration|Picture|Image|Sidenote|Footnote|Transcriber|Editor|Decoration|Frontispiece)/i
/** A bracket that is never closed must not swallow the story. */
const MAX_ASIDE_STANZAS = 12
const CHAPTER_LINE = /^\s*chapter [\divxlc]+\.?$/i

/** Where the bracket at `from` closes, or -1. */
function closingBracket(text: string, from: number): number {
  let depth = 0
  const brackets = /[[\]]/g
  brackets.lastIndex = from
  for (let match; (match = brackets.exec(text));) {
    depth += match[0] === '[' ? 1 : -1
    if (depth === 0) return match.index
  }
  return -1
}

/**
 * Takes "[Illustration: …]", "[Footnote 1: …]" and their kin out of a stanza,
 * and out of the next ones where a caption runs on. Says if there was a note.
 */
export function removeAsides(stanzas: Stanza[], index: number): boolean {
  const stanza = stanzas[index]
  if (!stanza.lines.some((line) => line.includes('['))) return false
  let text = stanza.lines.join('\n')
  if (/^\s*\[(?:\d+|[A-Z*])\] /.test(text)) {
    stanza.lines = []
    return true
  }
  let hadNote = false
  for (let match; (match = OPENING.exec(text));) {
    let whole = text
    let last = index
    let end = closingBracket(whole, match.index)
    while (end < 0 && last - index < MAX_ASIDE_STANZAS && stanzas[last + 1]) {
      whole += `\n${stanzas[++last].lines.join('\n')}`
      end = closingBracket(whole, match.index)
    }
    if (end < 0) {
      text = text.slice(0, match.index)
      break
    }
    for (let i = index + 1; i <= last; i++) stanzas[i].lines = []
    // A chapter's heading can be part of the picture above it.
    const heading = whole
      .slice(match.index, end)
      .split('\n')
      .find((line) => CHAPTER_LINE.test(line))
    text = whole.slice(0, match.index) + (heading ?? '') + whole.slice(end + 1)
    hadNote ||= /note/i.test(match[1])
  }
  stanza.lines = text.split('\n').filter((line) => line.trim() !== '')
  return hadNote
}

/** "* Translation." under a paragraph that has the same mark in it. */
export const isStarredNote = (stanza: Stanza, above: Stanza | undefined) =>
  /^\s*\*(?: ?\(\d\))? ?[^\s*]/.test(stanza.lines[0] ?? '') &&
  stanza.lines.join('').split('*').length === 2 &&
  above !== undefined &&
  (/^\s*\* ?\(?\S/.test(above.lines[0] ?? '')
    ? /\(\d\)/.test(stanza.lines[0])
    : above.lines.some((line) => /\S ?\*(?:\s|$)/.test(line)))
