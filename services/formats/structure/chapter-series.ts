import { addToGroup } from '@/services/formats/add-to-group'
import type { Block } from '@/services/formats/draft'
import type { NumberedCandidate } from '@/services/formats/structure/candidates'
import {
  type Measure,
  median,
  sizesUnder,
} from '@/services/formats/structure/measure'
import {
  isChapterHeading,
  isGroupHeading,
} from '@/services/formats/structure/numbered-heading'
import { startsLowerCase } from '@/services/formats/text/shape'

/** A numbered list inside a chapter has items far smaller than this share. */
const MIN_SHARE_OF_EVEN_SPLIT = 0.2
const MIN_SHARE_OF_BOOK = 0.5

const styleOf = ({ numbered }: NumberedCandidate) =>
  numbered.word || `${numbered.notation}${numbered.rest ? ' titled' : ''}`

/** Picks the numbered headings that are the book's chapters and their groups. */
export function chooseSeries(
  candidates: NumberedCandidate[],
  blocks: Block[],
  measure: Measure,
): NumberedCandidate[] {
  const styles = new Map<string, NumberedCandidate[]>()
  for (const candidate of candidates)
    addToGroup(styles, styleOf(candidate), candidate)
  const series = [...styles.values()].map(inOrder).filter((s) => s.length > 0)
  const groups = series.filter(([first]) => isGroupHeading(first.numbered))
  const others = series.filter((members) => !groups.includes(members))

  const spansTheBook = (members: NumberedCandidate[]) => {
    const sizes = sizesUnder(members, measure)
    const covered = measure(members[0].at)
    return (
      covered >= measure() * MIN_SHARE_OF_BOOK &&
      median(sizes.slice(0, -1)) >=
        (covered / members.length) * MIN_SHARE_OF_EVEN_SPLIT
    )
  }
  // Page numbers count up too, but they mostly interrupt a sentence.
  const followsFullStops = (members: NumberedCandidate[]) =>
    members.filter(
      ({ at }) =>
        at > 0 &&
        at + 1 < blocks.length &&
        startsLowerCase(blocks[at + 1].text),
    ).length <=
    members.length / 4
  const main =
    others.find(([first]) => isChapterHeading(first.numbered)) ??
    // The outermost series opens first: "I. A Title" comes before its "I".
    others
      .filter(followsFullStops)
      .filter(spansTheBook)
      .sort((a, b) => a[0].at - b[0].at)[0] ??
    []

  // Letters may open a book, and the word for chapter may change midway.
  const worded = others
    .filter((members) => members !== main && members[0].numbered.word)
    .flatMap((members) =>
      isChapterHeading(members[0].numbered)
        ? members
        : members.filter(({ at }) => at < main[0]?.at),
    )
  const chosen = new Set([...groups.flat(), ...worded, ...main])
  for (const stray of gapFillers(main, candidates)) chosen.add(stray)
  return candidates.filter((candidate) => chosen.has(candidate))
}

/** Keeps the members that count on from a neighbour, allowing one missing or misprinted. */
function inOrder(members: NumberedCandidate[]): NumberedCandidate[] {
  const { numbered } = members[0]
  if (isChapterHeading(numbered)) return withoutRunningHeads(members)
  const numbers = members.map((member) => member.numbered.number)
  const counts = (a: number, b: number) => b - a === 1 || b - a === 2
  const kept = members.filter(
    (_, i) =>
      numbers[i + 1] - numbers[i - 1] === 2 ||
      [1, 2].some(
        (distance) =>
          counts(numbers[i - distance], numbers[i]) ||
          counts(numbers[i], numbers[i + distance]),
      ),
  )
  const startsLow = kept.some((member) => member.numbered.number <= 2)
  return startsLow || numbered.word ? kept : []
}

/** A book converted from a PDF repeats a chapter's heading on each of its pages. */
const withoutRunningHeads = (members: NumberedCandidate[]) =>
  members.filter(
    ({ text, numbered }, i) =>
      numbered.rest === '' ||
      numbered.number !== members[i - 1]?.numbered.number ||
      (text !== members[i - 1].text && text !== members[i + 1]?.text),
  )

/** Headings in another style that carry the main series' count on. */
function gapFillers(main: NumberedCandidate[], all: NumberedCandidate[]) {
  const fillers: NumberedCandidate[] = []
  let nextIndex = 0
  let latest: NumberedCandidate | undefined
  /** The count of a run inside the current chapter, such as its sections. */
  let inner = -1
  for (const candidate of all) {
    const next: NumberedCandidate | undefined = main[nextIndex]
    const { number, notation, word, rest } = candidate.numbered
    if (candidate === next) {
      latest = candidate
      nextIndex++
      inner = -1
    } else if (
      latest &&
      !word &&
      number === latest.numbered.number + 1 &&
      number !== next?.numbered.number &&
      number !== inner + 1 &&
      notation === latest.numbered.notation &&
      (rest !== '' ||
        latest.numbered.word === '' ||
        latest.numbered.rest === '')
    ) {
      fillers.push(candidate)
      latest = candidate
    } else if (!word) inner = number
  }
  return fillers
}
