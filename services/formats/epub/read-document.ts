import { Parser } from 'htmlparser2'

import type { BlockList } from '@/services/formats/block-list'
import type { Block } from '@/services/formats/draft'
import {
  BLOCK_TAGS,
  type Role,
  roleOf,
} from '@/services/formats/epub/element-roles'
import {
  isHiddenBy,
  type StyleSheet,
} from '@/services/formats/epub/style-sheet'
import { MAX_MARKUP_DEPTH } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { namesHeading } from '@/services/formats/structure/named-heading'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import {
  cutLongParagraph,
  MAX_PARAGRAPH_LENGTH,
} from '@/services/formats/text/long-paragraph'
import {
  countWords,
  endsSentence,
  hasWords,
  isInitial,
  isProse,
  startsLowerCase,
} from '@/services/formats/text/shape'
import { gapAtMark, tidy } from '@/services/formats/text/tidy'
import { type Checkpoint, inSlices } from '@/services/pacing'

/** What holds for the text inside an element. */
type Scope = {
  isSkipped?: boolean
  isLabel?: boolean
  isInnerNote?: boolean
  note?: 'note' | 'note-like'
  isMatter?: boolean
  /** Set where an element's language is not English. */
  isForeign?: boolean
  isPreformatted?: boolean
  headingLevel?: number
}

const CHARACTERS_PER_STEP = 64 * 1024
const SUBTITLE_LEVEL = 6
/** More than "p. 12." has. */
const MIN_SENTENCE_WORDS = 3
const NOTE_MARK = /^\s*[[(]?(?:\d{1,4}|[*†‡§]+|[a-z])[\])]?\s*$/
const BLANK_LINE = /\n[ \t\r]*\n/

/** Adds one XHTML file's paragraphs to the list, however sloppy its markup. */
export async function readDocument(
  markup: string,
  { blocks, add }: BlockList,
  sheet: StyleSheet,
  checkpoint: Checkpoint,
) {
  const anchors = new Map<string, number>()
  const noteLike: Block[] = []
  let noteMarks = 0
  const outer: Scope[] = []
  let scope: Scope = {}
  let text = ''
  /** Where the open superscript or link began, in case it is a note mark. */
  let markStart = -1
  /** The text of a note that stands inside the open paragraph. */
  let innerNote = ''
  let label = ''
  let followsMark = false
  let foreign: string[] = []
  let dropCap = ''
  let drawnHeading = ''

  function addText(piece: string) {
    if (scope.isInnerNote) return void (innerNote += piece)
    if (followsMark && !(markStart >= 0 && NOTE_MARK.test(piece)))
      text += gapAtMark(text, piece)
    followsMark = false
    if (scope.isForeign) foreign.push(piece)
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
  }

  /** A sentence is kept: as story, or as a note where it would break into a paragraph. */
  function endLabel() {
    if (label === '') return
    const line = tidy(label)
    if (!isProse(line) || countWords(line) < MIN_SENTENCE_WORDS)
      keepOfSkipped(label)
    else if (text.trim() === '') addText(`${label} `)
    else innerNote += ` ${label}`
    label = ''
  }

  function endBlock() {
    endLabel()
    const raw = text.trim() || drawnHeading
    text = drawnHeading = ''
    markStart = -1
    if (raw !== '') addBlock(raw)
    if (innerNote !== '') add({ text: tidy(innerNote), aside: 'note' })
    innerNote = ''
    foreign = []
  }

  function addBlock(raw: string) {
    const line = tidy(raw)
    const { headingLevel, isMatter, note } = scope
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
    else {
      const block: Block = {
        text:
          dropCap && /^(?:[a-z]|[A-Z]+\b)/.test(line) ? dropCap + line : line,
        aside: note && 'note',
        headingLevel,
        isMatter,
      }
      if (foreign.length > 0) block.foreign = foreign.map(tidy).filter(hasWords)
      if (note === 'note-like') noteLike.push(block)
      add(block)
    }
    dropCap = ''
  }

  /** Most `alt` texts describe a picture; a few spell the letters drawn in it. */
  function readPicture(alt: string) {
    if (scope.headingLevel && namesHeading(alt)) drawnHeading = alt
    else if (isInitial(alt)) dropCap = alt
  }

  /** A page mark may hold the space between two words, and a pictured initial its letter. */
  function keepOfSkipped(piece: string) {
    if (text.trim() === '' && isInitial(piece)) dropCap = piece
    else if (/^\s|\s$/.test(piece)) text += ' '
  }

  function enter(tag: string, role: Role | undefined): Scope {
    if (role === 'skipped') return { ...scope, isSkipped: true }
    if (role === 'label') return { ...scope, isLabel: true }
    if (role === 'note' || role === 'note-like')
      return BLOCK_TAGS.has(tag)
        ? { ...scope, note: role }
        : { ...scope, isInnerNote: true }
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
          if (scope.isLabel) label += ' '
          else if (!scope.headingLevel && breaksParagraph(text)) endBlock()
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
        if (scope.isSkipped) return
        if (
          tag === 'a' &&
          /noteref|fnanchor/.test(Object.values(attributes).join())
        )
          noteMarks++
        // A heading may be hidden only to show a picture of it.
        const isHidden =
          !/^h\d$/.test(tag) && isHiddenBy(sheet, tag, attributes)
        scope = enter(tag, isHidden ? 'skipped' : roleOf(tag, attributes))
        const language = attributes['xml:lang'] ?? attributes.lang
        if (language && tag !== 'html' && tag !== 'body')
          scope = { ...scope, isForeign: !/^en/i.test(language) }
      },
      ontext(piece) {
        if (scope.isSkipped) return keepOfSkipped(piece)
        if (scope.isLabel) label += piece
        else addText(piece)
      },
      onclosetag(tag) {
        if (BLOCK_TAGS.has(tag)) endBlock()
        else if (markStart >= 0 && (tag === 'sup' || tag === 'a')) {
          const before = text.slice(0, markStart)
          if (
            before.trim() !== '' &&
            !scope.headingLevel &&
            NOTE_MARK.test(text.slice(markStart))
          ) {
            text = before + (/\s/.test(text.slice(markStart)) ? ' ' : '')
            followsMark = true
            noteMarks++
          }
          markStart = -1
        }
        const parent = outer.pop() ?? {}
        if (!parent.isLabel) endLabel()
        if (scope.isSkipped || scope.isLabel || scope.isInnerNote)
          followsMark = true
        scope = parent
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
  return { anchors, noteLike, noteMarks }
}

/** Some books have no paragraphs but line breaks; verse has them mid-sentence. */
function breaksParagraph(text: string): boolean {
  const line = text.trim()
  return endsSentence(line) || isPlainlyNumbered(parseNumberedHeading(line))
}
