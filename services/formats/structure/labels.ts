import { formatsCopy } from '@/constants/copy/formats'
import type { Block } from '@/services/formats/draft'
import { sizeOf, sum } from '@/services/formats/structure/measure'
import { isMatterTitle } from '@/services/formats/structure/named-heading'
import type { Section } from '@/services/formats/structure/sections'
import { comparable } from '@/services/formats/text/shape'

export type Unlabelled = { section: Section; blocks: Block[] }

/** Names each chapter by its heading, and by its groups' where numbering restarts. */
export function labelChapters(chapters: Unlabelled[], bookTitle: string) {
  const seen = new Set<string>()
  const numberingRestarts = chapters.some(
    ({ section: { numbered, title } }) => {
      const key = numbered ? `${numbered.word} ${numbered.number}` : title
      return title !== '' && (seen.has(key) || !seen.add(key))
    },
  )
  const ancestorsOf = ({ parent }: Section): Section[] =>
    parent ? [...ancestorsOf(parent), parent] : []
  const lastOnes =
    chapters.length > 0
      ? ancestorsOf(chapters[chapters.length - 1].section)
      : []
  const sharedByAll = lastOnes.filter((group) =>
    ancestorsOf(chapters[0].section).includes(group),
  )
  const groupsOf = (section: Section) =>
    ancestorsOf(section)
      .filter(
        (group) =>
          !sharedByAll.includes(group) &&
          !isMatterTitle(group.title) &&
          comparable(group.title) !== comparable(bookTitle),
      )
      .map(({ title }) => title)

  const total = sum(chapters.map(({ blocks }) => sizeOf(blocks)))
  let offset = 0
  return chapters.map(({ section, blocks }) => {
    const own =
      section.title ||
      (offset === 0
        ? formatsCopy.opening
        : formatsCopy.untitledAt(Math.floor((offset * 100) / total)))
    offset += sizeOf(blocks)
    const groups =
      numberingRestarts && section.kind !== 'story' ? groupsOf(section) : []
    return { title: [...groups, own].join(' / '), blocks }
  })
}
