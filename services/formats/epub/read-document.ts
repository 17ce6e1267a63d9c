import { Parser } from 'htmlparser2'

import type { Block } from '@/services/formats/draft'
import {
  BLOCK_TAGS,
  type Role,
  roleOf,
} from '@/services/formats/epub/element-roles'
import { MAX_MARKUP_DEPTH } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import { endsSentence, hasWords } from '@/services/formats/text/shape'
import { tidy } from '@/services/formats/text/tidy'
import type { Checkpoint } from '@/services/pacing'

export type EpubDocument = {
  blocks: Block[]
  /** For each id, the index of the block that it is in or before. */
  anchors: Map<string, number>
  hadNotes: boolean
}

/** What holds for the text inside an element. */
type Scope = {
  isSkipped?: boolean
  isMatter?: boolean
  isPreformatted?: boolean
  headingLevel?: number
}

const CHARACTERS_PER_STEP = 64 * 1024
const SUBTITLE_LEVEL = 6
const NOTE_MARK = /^\s*[[(]?(?:\d{1,4}|[*†‡§]+|[a-z])[\])]?\s*$/
const BLANK_LINE = /\n[ \t\r]*\n/
const DROP_CAP = /^['"‘“]?[A-Z]$/

/** Turns one XHTML file into paragraphs, however sloppy its markup. */
export async function readDocument(
  markup: string,
  checkpoint: Checkpoint,
): Promise<EpubDocument> {
  const document: EpubDocument = {
    blocks: [],
    anchors: new Map(),
    hadNotes: false,
  }
  const { blocks, anchors } = document
  const outer: Scope[] = []
  let scope: Scope = {}
  let text = ''
  /** Where the open superscript or link began, in case it is a note mark. */
  let markStart = -1
  let dropCap = ''

  function endBlock() {
    const line = text.length > 1 || text > ' ' ? tidy(text) : ''
    text = ''
    markStart = -1
    if (line === '' || !hasWords(line)) return
    const { headingLevel, isMatter } = scope
    const previous = blocks[blocks.length - 1]
    // A drop cap in a box of its own leaves the paragraph starting mid-word.
    if (
      previous &&
      !previous.headingLevel &&
      previous.text.length < 3 &&
      DROP_CAP.test(previous.text) &&
      /^[a-z]/.test(line)
    )
      previous.text += line
    else
      blocks.push({
        text:
          dropCap && /^(?:[a-z]|[A-Z]+\b)/.test(line) ? dropCap + line : line,
        headingLevel,
        isMatter,
      })
    dropCap = ''
  }

  function enter(tag: string, role: Role | undefined): Scope {
    if (role === 'note') document.hadNotes = true
    if (role === 'skipped' || role === 'note')
      return { ...scope, isSkipped: true }
    if (role === 'matter' || role === 'story')
      return BLOCK_TAGS.has(tag)
        ? { ...scope, isMatter: role === 'matter' }
        : scope
    if (tag === 'pre') return { ...scope, isPreformatted: true }
    if (tag.length === 2 && tag[0] === 'h' && tag !== 'hr')
      return { ...scope, headingLevel: Number(tag[1]) || undefined }
    return role === 'heading' && BLOCK_TAGS.has(tag)
      ? { ...scope, headingLevel: SUBTITLE_LEVEL }
      : scope
  }

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (outer.push(scope) > MAX_MARKUP_DEPTH)
          throw new Refusal('file-too-large')
        if (BLOCK_TAGS.has(tag)) endBlock()
        else if (tag === 'br') {
          if (!scope.headingLevel && breaksParagraph(text)) endBlock()
          else text += ' '
        } else if (
          markStart < 0 &&
          (tag === 'sup' || (tag === 'a' && attributes.href?.includes('#')))
        )
          markStart = text.length
        else if (
          tag === 'img' &&
          text.trim() === '' &&
          DROP_CAP.test(attributes.alt ?? '')
        )
          dropCap = attributes.alt

        const id = attributes.id ?? attributes.name
        if (id !== undefined && !anchors.has(id)) anchors.set(id, blocks.length)
        if (!scope.isSkipped) scope = enter(tag, roleOf(tag, attributes))
      },
      ontext(piece) {
        if (scope.isSkipped) return
        if (!scope.isPreformatted) text += piece
        else
          piece.split(BLANK_LINE).forEach((paragraph, i) => {
            if (i > 0) endBlock()
            text += paragraph
          })
      },
      onclosetag(tag) {
        if (BLOCK_TAGS.has(tag)) endBlock()
        else if (markStart >= 0 && (tag === 'sup' || tag === 'a')) {
          const before = text.slice(0, markStart)
          if (
            before.trim() !== '' &&
            !scope.headingLevel &&
            NOTE_MARK.test(text.slice(markStart))
          )
            text = before
          markStart = -1
        }
        scope = outer.pop() ?? {}
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  )
  for (let at = 0; at < markup.length; at += CHARACTERS_PER_STEP) {
    await checkpoint(at / markup.length)
    parser.write(markup.slice(at, at + CHARACTERS_PER_STEP))
  }
  parser.end()
  endBlock()
  return document
}

/** Some books have no paragraphs but line breaks; verse has them mid-sentence. */
function breaksParagraph(text: string): boolean {
  const line = text.trim()
  return endsSentence(line) || parseNumberedHeading(line) !== undefined
}
