import type { Block } from '@/services/formats/draft'
import { MAX_OUTLINE_DEPTH } from '@/services/formats/limits'
import type { Heading } from '@/services/formats/structure/choose-outline'
import { LONG_PROSE, type Measure } from '@/services/formats/structure/measure'
import {
  type HeadingKind,
  kindOfHeading,
} from '@/services/formats/structure/named-heading'
import {
  GROUP_WORDS,
  isChapterHeading,
  isGroupHeading,
  type NumberedHeading,
  opensCount,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'

/** The blocks from one heading to the next. */
export type Section = {
  /** '' where the book gives none. */
  title: string
  blocks: Block[]
  size: number
  depth: number
  inferred: boolean
  parent?: Section
  children: Section[]
  numbered?: NumberedHeading
  kind?: HeadingKind
}

export function cutSections(
  blocks: Block[],
  headings: Heading[],
  measure: Measure,
): Section[] {
  const opening: Heading = { title: '', at: 0, depth: Infinity }
  const starts = headings[0]?.at === 0 ? headings : [opening, ...headings]
  const numbers = starts.map(({ title }) => parseNumberedHeading(title))
  const restarts = numbers.filter(opensCount).length > 1
  const holds = (outer: Section, inner: Section) =>
    contains(outer, inner) || (restarts && isTitleOver(outer, inner))
  const open: Section[] = []
  return starts.map(({ title, at, depth, inferred = false }, i) => {
    const end = starts[i + 1]?.at ?? blocks.length
    const numbered = numbers[i]
    const section: Section = {
      title,
      blocks: blocks.slice(at, end),
      size: measure(at, end),
      depth,
      inferred,
      children: [],
      numbered,
      kind: numbered ? undefined : kindOfHeading(title),
    }
    // Notes that we found in the text neither hold nor end a listed section.
    const isInterruption = inferred && section.kind && section.kind !== 'story'
    if (isInterruption) return section
    while (
      open.length > 0 &&
      (open.length >= MAX_OUTLINE_DEPTH ||
        !holds(open[open.length - 1], section))
    )
      open.pop()
    section.parent = open[open.length - 1]
    section.parent?.children.push(section)
    open.push(section)
    return section
  })
}

/** Listed depths are often wrong, so what the headings say comes first. */
function contains(outer: Section, inner: Section): boolean {
  const [outside, inside] = [outer.numbered, inner.numbered]
  if (outside?.word && outside.word === inside?.word) return false
  if (isChapterHeading(outside) && isGroupHeading(inside)) return false
  if (outer.depth < inner.depth) return true
  // A flat list may have "Part One" beside its own chapters.
  if (
    !outside ||
    !inside ||
    !isGroupHeading(outside) ||
    outer.size > LONG_PROSE
  )
    return false
  return (
    !isGroupHeading(inside) ||
    (inside.word !== 'epilogue' &&
      GROUP_WORDS.indexOf(inside.word) > GROUP_WORDS.indexOf(outside.word))
  )
}

/** In a flat list, a title just before a first chapter groups that count. */
function isTitleOver(outer: Section, { numbered }: Section): boolean {
  if (!numbered || isGroupHeading(numbered) || !isBareTitle(outer)) return false
  const [firstChild] = outer.children
  return firstChild
    ? opensCount(firstChild.numbered) && !opensCount(numbered)
    : opensCount(numbered)
}

/** An unnumbered title with at most an epigraph under it. */
export const isBareTitle = ({ title, numbered, kind, size }: Section) =>
  title !== '' && !numbered && !kind && size < LONG_PROSE / 4

export const sizeWithChildren = (section: Section): number =>
  section.children.reduce(
    (size, child) => size + sizeWithChildren(child),
    section.size,
  )
