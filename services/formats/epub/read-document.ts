import { Parser } from 'htmlparser2'

import type { BlockList } from '@/services/formats/block-list'
import type { Block } from '@/services/formats/draft'
import { createCascade } from '@/services/formats/epub/cascade'
import {
  BLOCK_TAGS,
  type Role,
  roleOf,
} from '@/services/formats/epub/element-roles'
import { type NoteEvidence, opensLikeNote } from '@/services/formats/epub/notes'
import type { StyleSheet } from '@/services/formats/epub/style-sheet'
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
import { WRITTEN_MARKS } from '@/services/formats/text/marks'
import {
  countWords,
  endsSentence,
  hasWords,
  isInitial,
  isProse,
  startsLowerCase,
} from '@/services/formats/text/shape'
import { tidy, tidyHeading } from '@/services/formats/text/tidy'
import { type Checkpoint, inSlices } from '@/services/pacing'

type Mark = keyof typeof WRITTEN_MARKS

/** What holds for the text inside an element. */
type Scope = {
  isSkipped?: boolean
  isHidden?: boolean
  label?: 'label' | 'caption' | 'reference'
  isListItem?: boolean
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
/** Unlike "note 3" or "iv". */
const GLOSSED_WORDS = /^(?![ivx]+$|notes?$)[A-Za-z][A-Za-z'’ -]+[.,;:!?]?$/
const PAGE_ID = /^(?:page|pg)/i
const BLANK_LINE = /\n[ \t\r]*\n/

/** Adds one XHTML file's paragraphs to the list, however sloppy its markup. Returns where each id leads. */
export async function readDocument(
  markup: string,
  { blocks, add }: BlockList,
  notes: NoteEvidence,
  sheets: StyleSheet[],
  checkpoint: Checkpoint,
) {
  const anchors = new Map<string, number>()
  const cascade = createCascade(sheets, markup)
  const outer: Scope[] = []
  let scope: Scope = {}
  let text = ''
  /** The open superscript, link or page anchor, in case it holds a mark. */
  let mark:
    { start: number; depth: number; kind: Mark; href?: string } | undefined
  /** A note mark leads to the open paragraph, and the paragraph's own mark leads back. */
  let isReferredTo = false
  let linksBack = false
  /** The text of a note that stands inside the open paragraph. */
  let innerNote = ''
  let label = ''
  /** What was left out just before the next piece of text. */
  let gap: Mark | undefined
  let foreign: string[] = []
  let dropCap = ''
  let drawnHeading = ''

  function addText(piece: string) {
    if (scope.isInnerNote) return void (innerNote += piece)
    if (gap && text !== '' && !(mark && NOTE_MARK.test(piece)))
      text += text.endsWith(' ') || /^\s/.test(piece) ? '' : WRITTEN_MARKS[gap]
    gap = undefined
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
      mark = undefined
      cuts.forEach(addBlock)
    }
  }

  /** A sentence is kept: as story, or as a note where it would break into a paragraph. */
  function endLabel() {
    if (label === '') return
    const line = tidy(label)
    const isSentence = isProse(line) && countWords(line) >= MIN_SENTENCE_WORDS
    if (scope.label === 'reference' && GLOSSED_WORDS.test(line)) addText(label)
    else if (!isSentence) keepOfSkipped(label)
    else if (scope.label === 'caption') {
      const caption: Block = { text: line, aside: 'note' }
      notes.captions.push(caption)
      add(caption)
    } else if (text.trim() === '') addText(`${label} `)
    else innerNote += ` ${label}`
    label = ''
  }

  function endBlock() {
    endLabel()
    const raw = text.trim() || drawnHeading
    text = drawnHeading = ''
    mark = undefined
    if (raw !== '') {
      addBlock(raw)
      isReferredTo = linksBack = false
    }
    if (innerNote !== '') add({ text: tidy(innerNote), aside: 'note' })
    innerNote = ''
    foreign = []
  }

  function addBlock(raw: string) {
    const { headingLevel, isMatter, isListItem, note } = scope
    const line = headingLevel ? tidyHeading(raw) : tidy(raw)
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
        aside: note || (isReferredTo && linksBack) ? 'note' : undefined,
        headingLevel,
        isMatter,
      }
      if (foreign.length > 0) block.foreign = foreign.map(tidy).filter(hasWords)
      if (isListItem) block.isListItem = true
      if (note === 'note-like') notes.noteLike.set(block, opensLikeNote(raw))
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
    if (role === 'label' || role === 'caption' || role === 'reference')
      return { ...scope, label: scope.label ?? role }
    if (role === 'note' || role === 'note-like')
      return BLOCK_TAGS.has(tag)
        ? { ...scope, note: role }
        : { ...scope, isInnerNote: true }
    if (role === 'matter' || role === 'story')
      return BLOCK_TAGS.has(tag)
        ? { ...scope, isMatter: role === 'matter' }
        : scope
    if (tag === 'li') return { ...scope, isListItem: true }
    if (tag === 'pre') return { ...scope, isPreformatted: true }
    if (tag.length === 2 && tag[0] === 'h' && tag !== 'hr')
      return { ...scope, headingLevel: Number(tag[1]) || undefined }
    return role === 'heading' && BLOCK_TAGS.has(tag)
      ? { ...scope, headingLevel: SUBTITLE_LEVEL }
      : scope
  }

  function countMark(href = '') {
    notes.marks++
    if (href.includes('#')) notes.targets.add(href.split('#')[1])
  }

  function endMark({ start, kind, href }: NonNullable<typeof mark>) {
    const [before, inside] = [text.slice(0, start), text.slice(start)]
    const isLinked = href !== undefined || kind === 'page'
    mark = undefined
    if (scope.headingLevel || !NOTE_MARK.test(inside)) return
    if (before.trim() === '') linksBack = href !== undefined
    // A linked "a" between spaces is a word.
    else if (!isLinked || !/\sa$/.test(text)) {
      text = before + (/\s/.test(inside) ? ' ' : '')
      gap = kind
      if (kind === 'note') countMark(href)
    }
  }

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (outer.push(scope) > MAX_MARKUP_DEPTH)
          throw new Refusal('file-too-large')
        // A page's title, such as "V", is no initial.
        if (tag === 'body') dropCap = ''
        if (BLOCK_TAGS.has(tag)) endBlock()
        else if (tag === 'br') {
          if (scope.label) label += ' '
          else if (!scope.headingLevel && breaksParagraph(text)) endBlock()
          else text = `${text.trimEnd()} `
        } else if (tag === 'img') {
          if (attributes.alt && text.trim() === '') readPicture(attributes.alt)
        } else if (mark?.start === text.length) mark.href ??= attributes.href
        else {
          const kind = markOf(tag, attributes)
          if (kind)
            mark = {
              start: text.length,
              depth: outer.length,
              kind,
              href: attributes.href,
            }
        }

        const id = attributes.id ?? attributes.name
        if (id !== undefined) {
          if (!anchors.has(id)) anchors.set(id, blocks.length)
          isReferredTo ||= notes.targets.has(id) && text.trim() === ''
        }
        const isHidden = cascade?.enter(tag, attributes)
        if (scope.isSkipped) return
        const role = roleOf(tag, attributes)
        if (role === 'reference') countMark(attributes.href)
        scope = enter(tag, role)
        if (isHidden || scope.isHidden) scope = { ...scope, isHidden }
        const language = attributes['xml:lang'] ?? attributes.lang
        if (language && tag !== 'html' && tag !== 'body')
          scope = { ...scope, isForeign: !/^en/i.test(language) }
      },
      ontext(piece) {
        if (scope.isSkipped || scope.isHidden) return keepOfSkipped(piece)
        if (scope.label) label += piece
        else addText(piece)
      },
      onclosetag(tag) {
        if (BLOCK_TAGS.has(tag)) endBlock()
        else if (mark?.depth === outer.length) endMark(mark)
        cascade?.leave()
        const parent = outer.pop() ?? {}
        const isGlossed =
          scope.label === 'reference' && GLOSSED_WORDS.test(label.trim())
        if (!parent.label) endLabel()
        if (scope.isInnerNote || (scope.label === 'reference' && !isGlossed))
          gap = 'note'
        else if (
          scope.isSkipped ||
          scope.isHidden ||
          (scope.label && !isGlossed)
        )
          gap = 'page'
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
  return anchors
}

function markOf(
  tag: string,
  { href, id }: Record<string, string | undefined>,
): Mark | undefined {
  if (tag === 'sup' || (tag === 'a' && href?.includes('#'))) return 'note'
  return id && PAGE_ID.test(id) ? 'page' : undefined
}

/** Some books have no paragraphs but line breaks; verse has them mid-sentence. */
function breaksParagraph(text: string): boolean {
  const line = text.trim()
  return endsSentence(line) || isPlainlyNumbered(parseNumberedHeading(line))
}
