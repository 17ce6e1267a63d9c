import type { Block } from '@/services/formats/draft'
import type { Heading } from '@/services/formats/structure/choose-outline'
import type { Measure } from '@/services/formats/structure/measure'
import {
  type HeadingKind,
  kindOfHeading,
} from '@/services/formats/structure/named-heading'
import {
  type NumberedHeading,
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
  const open: Section[] = []
  return starts.map(({ title, at, depth, inferred = false }, i) => {
    const end = starts[i + 1]?.at ?? blocks.length
    while (open.length > 0 && open[open.length - 1].depth >= depth) open.pop()
    const numbered = parseNumberedHeading(title)
    const section: Section = {
      title,
      blocks: blocks.slice(at, end),
      size: measure(at, end),
      depth,
      inferred,
      parent: open[open.length - 1],
      children: [],
      numbered,
      kind: numbered ? undefined : kindOfHeading(title),
    }
    section.parent?.children.push(section)
    open.push(section)
    return section
  })
}

export const sizeWithChildren = (section: Section): number =>
  section.children.reduce(
    (size, child) => size + sizeWithChildren(child),
    section.size,
  )
