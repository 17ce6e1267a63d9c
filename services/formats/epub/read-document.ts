import { Parser } from 'htmlparser2'

import type { BlockList } from '@/services/formats/block-list'
import {
  BLOCK_TAGS,
  type Role,
  roleOf,
} from '@/services/formats/epub/element-roles'
import { MAX_MARKUP_DEPTH } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { namesHeading } from '@/services/formats/structure/named-heading'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import {
  cutLongParagraph,
  MAX_PARAGRAPH_LENGTH,
} from '@/services/formats/text/long-paragraph'
import {
  endsSentence,
  isInitial,
  startsLowerCase,
} from '@/services/formats/text/shape'
import { tidy } from '@/services/formats/text/tidy'
import { type Checkpoint, inSlices } from '@/services/pacing'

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

/** Adds one XHTML file's paragraphs to the list, however sloppy its markup. */
export async function readDocument(
  markup: string,
  { blocks, add }: BlockList,
  checkpoint: Checkpoint,
) {
  const anchors = new Map<string, number>()
  let hadNotes = false
  const outer: Scope[] = []
  let scope: Scope = {}
  let text = ''
  /** Where the open superscript or link began, in case it is a note mark. */
  let markStart = -1
  let dropCap = ''
  let drawnHeading = ''

  function endBlock() {
    const raw = text.trim() || drawnHeading
    text = drawnHeading = ''
    markStart = -1
    if (raw !== '') addBlock(raw)
  }

  function addBlock(raw: string) {
    const line = tidy(raw)
    const { headingLevel, isMatter } = scope
    const previous = blocks[blocks.length - 1]
    // A drop cap in a box of its own leaves the paragraph starting mid-word.
    if (
      previous &&
      !previous.headingLevel &&
      previous.text.length < 3 &&
      isInitial(previous.text) &&
      startsLowerCase(line)
    )
      previous.text += line
    else
      add({
        text:
          dropCap && /^(?:[a-z]|[A-Z]+\b)/.test(line) ? dropCap + line : line,
        headingLevel,
        isMatter,
      })
    dropCap = ''
  }

  /** Most `alt` texts describe a picture; a few spell the letters drawn in it. */
  function readPicture(alt: string) {
    if (scope.headingLevel && namesHeading(alt)) drawnHeading = alt
    else if (isInitial(alt)) dropCap = alt
  }

  function enter(tag: string, role: Role | undefined): Scope {
    if (role === 'note') hadNotes = true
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
          else text = `${text.trimEnd()} `
        } else if (
          markStart < 0 &&
          (tag === 'sup' || (tag === 'a' && attributes.href?.includes('#')))
        )
          markStart = text.length
        else if (tag === 'img' && attributes.alt && text.trim() === '')
          readPicture(attributes.alt)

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
        if (text.length > MAX_PARAGRAPH_LENGTH) {
          const cuts = cutLongParagraph(text)
          text = cuts.pop() ?? ''
          markStart = -1
          cuts.forEach(addBlock)
        }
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
    {
      recognizeSelfClosing: true,
      recognizeCDATA: true,
      // The parser skips through text far faster when it need not look for entities.
      decodeEntities: markup.includes('&'),
    },
  )
  await inSlices(markup.length, CHARACTERS_PER_STEP, checkpoint, (from, to) =>
    parser.write(markup.slice(from, to)),
  )
  parser.end()
  endBlock()
  return { anchors, hadNotes }
}

/** Some books have no paragraphs but line breaks; verse has them mid-sentence. */
function breaksParagraph(text: string): boolean {
  const line = text.trim()
  return endsSentence(line) || parseNumberedHeading(line) !== undefined
}
