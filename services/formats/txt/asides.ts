import { looksLikeTitle } from '@/services/formats/text/shape'
import type { Stanza } from '@/services/formats/txt/stanzas'

const OPENING =
  /\[_?(Illustration|Picture|Image|Sidenote|Footnote|Transcriber|Editor|Decoration|Frontispiece)/i
/** A bracket that is never closed must not swallow the story. */
const MAX_ASIDE_PARAGRAPHS = 13
const MAX_NESTING = 4
const NUMBERED_NOTE = /^\s*\[(?:\d+|[A-Z*])\] /
const CHAPTER_LINE = /^ *chapter [\divxlc]+\.?$/im

/** "[3]" or "[3] The Mill", which would otherwise pass for a note or its mark. */
export const isBracketedHeading = (text: string) =>
  /^\s*\[\d{1,3}\](?: [A-Z][^.\n]*)?$/.test(text) && looksLikeTitle(text.trim())

/** Takes the aside that `text` opens with, emptying the next paragraphs if it runs on. */
function takeAside(text: string, following: Stanza[]) {
  let depth = 0
  let inside = ''
  for (let used = 0; used <= following.length; used++) {
    const part = used === 0 ? text : following[used - 1].lines.join('\n')
    const brackets = /[[\]]/g
    for (let match; depth <= MAX_NESTING && (match = brackets.exec(part));) {
      depth += match[0] === '[' ? 1 : -1
      if (depth > 0) continue
      for (const paragraph of following.slice(0, used)) paragraph.lines = []
      return {
        inside: inside + part.slice(0, match.index),
        after: part.slice(match.index + 1),
      }
    }
    inside += `${part}\n`
  }
  return { inside: text, after: '' }
}

/** Takes out "[Illustration: …]", "[Footnote 1: …]" and their kin. Returns the notes. */
export function takeAsides(paragraphs: Stanza[], index: number): string[] {
  const paragraph = paragraphs[index]
  const isStarred = isStarredNote(paragraph, paragraphs[index - 1])
  if (!isStarred && !paragraph.lines.some((line) => line.includes('[')))
    return []
  let rest = paragraph.lines.join('\n')
  if (isStarred || (NUMBERED_NOTE.test(rest) && !isBracketedHeading(rest))) {
    paragraph.isNote = true
    return []
  }
  const following = paragraphs.slice(index + 1, index + MAX_ASIDE_PARAGRAPHS)
  const notes: string[] = []
  let kept = ''
  for (let match; (match = OPENING.exec(rest));) {
    const { inside, after } = takeAside(rest.slice(match.index), following)
    // A chapter's heading can be part of the picture above it.
    kept += rest.slice(0, match.index) + (CHAPTER_LINE.exec(inside)?.[0] ?? '')
    rest = after
    if (/note|transcriber|editor/i.test(match[1]))
      notes.push(inside.replace(/^\[(?:[^:]{0,30}:)?/, ''))
  }
  paragraph.lines = (kept + rest)
    .split('\n')
    .filter((line) => line.trim() !== '')
  return notes
}

/** "* Translation." under a paragraph that has the same mark in it. */
const isStarredNote = (stanza: Stanza, above: Stanza | undefined) =>
  /^\s*\*(?: ?\(\d\))? ?[^\s*]/.test(stanza.lines[0] ?? '') &&
  stanza.lines.join('').split('*').length === 2 &&
  above !== undefined &&
  (/^\s*\* ?\(?\S/.test(above.lines[0] ?? '')
    ? /\(\d\)/.test(stanza.lines[0])
    : above.lines.some((line) => /\S ?\*(?:\s|$)/.test(line)))
