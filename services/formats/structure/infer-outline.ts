import { formatsCopy } from '@/constants/copy/formats'
import type { Block, OutlineEntry } from '@/services/formats/draft'
import {
  type Candidate,
  findCandidates,
  isNumbered,
} from '@/services/formats/structure/candidates'
import { chooseSeries } from '@/services/formats/structure/chapter-series'
import { findContentsLists } from '@/services/formats/structure/contents-list'
import { findListedTitles } from '@/services/formats/structure/listed-titles'
import type { Measure } from '@/services/formats/structure/measure'
import {
  GROUP_WORDS,
  isGroupHeading,
  opensCount,
} from '@/services/formats/structure/numbered-heading'
import { inReadingOrder } from '@/services/formats/structure/reading-order'
import { withoutSectionsOfMatter } from '@/services/formats/structure/sections-of-matter'
import {
  couldBeTitle,
  isProse,
  looksLikeTitle,
  opensWithQuote,
} from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

export type InferredOutline = {
  /** Chapters and their groups. */
  chapters: OutlineEntry[]
  /** Prologues, prefaces, notes and the like. */
  named: OutlineEntry[]
  isInContentsList: (entry: { at: number }) => boolean
}

const CHAPTER_DEPTH = GROUP_WORDS.length + 1

/** Finds headings by their wording, for books whose file does not list them. */
export async function inferOutline(
  blocks: Block[],
  measure: Measure,
  checkpoint: Checkpoint,
): Promise<InferredOutline> {
  const all = await findCandidates(blocks, checkpoint)
  const lists = findContentsLists(all, blocks, measure)
  const isInContentsList = ({ at }: { at: number }) =>
    lists.some(({ from, to }) => at >= from && at < to)
  const candidates = all.filter((candidate) => !isInContentsList(candidate))
  const series = withoutSectionsOfMatter(
    chooseSeries(candidates.filter(isNumbered), blocks, measure),
    candidates,
    measure,
  )
  await checkpoint(1)

  // In "CHAPTER I / INTRODUCTION" the second line is the chapter's title.
  const titleLines = new Set(
    series
      .filter(({ numbered }) => !numbered.rest && !isGroupHeading(numbered))
      .map(({ at }) => at + 1),
  )
  const isOwnHeading = ({ at, numbered }: Candidate) =>
    numbered !== undefined || !titleLines.has(at)
  const taken = new Set(all.filter(isOwnHeading).map(({ at }) => at))

  const subtitleOf = ({ at, numbered }: Candidate) => {
    const next = blocks[at + 1]
    return next && !numbered?.rest && !taken.has(at + 1) && isSubtitle(next)
      ? next.text
      : undefined
  }
  // Where no other chapter has a title, a quoted line is the first line of dialogue.
  const hasSubtitles = series
    .map(subtitleOf)
    .some((text) => text && (!opensWithQuote(text) || couldBeTitle(text)))
  const titleOf = (candidate: Candidate) => {
    const subtitle = subtitleOf(candidate)
    return subtitle && (hasSubtitles || !opensWithQuote(subtitle))
      ? `${candidate.text} ${subtitle}`
      : candidate.text
  }
  const chapters = series.map((candidate) => ({
    title: titleOf(candidate),
    at: candidate.at,
    depth: isGroupHeading(candidate.numbered)
      ? groupDepth(candidate.numbered.word)
      : CHAPTER_DEPTH,
  }))

  // Where numbering restarts under a title, as in a collection, that is the group.
  const restarts = series.filter(
    ({ at, numbered }, i) =>
      opensCount(numbered) && !(series[i - 1]?.at >= at - 2),
  )
  const titledGroups = (restarts.length > 1 ? restarts : [])
    .filter(
      ({ at }) => at > 0 && !taken.has(at - 1) && isSubtitle(blocks[at - 1]),
    )
    .map(({ at }) => ({
      title: blocks[at - 1].text,
      at: at - 1,
      depth: CHAPTER_DEPTH - 1,
    }))

  const named = [
    ...candidates
      .filter((candidate) => candidate.kind && isOwnHeading(candidate))
      .map((candidate) => ({
        title: candidate.kind === 'story' ? titleOf(candidate) : candidate.text,
        at: candidate.at,
        depth: CHAPTER_DEPTH,
      })),
    ...lists.map(({ from }) => ({
      title: all.some(({ at, kind }) => at === from && kind)
        ? blocks[from].text
        : formatsCopy.contents,
      at: from,
      depth: CHAPTER_DEPTH,
    })),
  ]

  const listed = findListedTitles(blocks, all, series, measure)
  return {
    chapters: inReadingOrder(
      listed.length > 0
        ? listed.map((at) => ({
            title: blocks[at].text,
            at,
            depth: CHAPTER_DEPTH,
          }))
        : [...chapters, ...titledGroups],
    ),
    named,
    isInContentsList,
  }
}

/** A numbered epilogue stands beside the books before it, not inside the last. */
const groupDepth = (word: string) =>
  GROUP_WORDS.indexOf(word === 'epilogue' ? 'book' : word)

const isSubtitle = ({ text, headingLevel, gapAbove }: Block) =>
  text !== '' &&
  (headingLevel !== undefined ||
    looksLikeTitle(text) ||
    (gapAbove === 0 && couldBeTitle(text) && !isProse(text)))
