import type { Block } from '@/services/formats/draft'
import type { Candidate } from '@/services/formats/structure/candidates'
import { LONG_PROSE, type Measure } from '@/services/formats/structure/measure'
import {
  comparable,
  isRunningProse,
  isUpperCase,
  looksLikeTitle,
} from '@/services/formats/text/shape'

const MAX_LIST_BLOCKS = 400
const MAX_TITLE = 100
const MIN_TITLE = 3
const MIN_SHARE_OF_LIST = 0.5

/**
 * Unnumbered headings, as in a collection of stories, found through the
 * contents list that names them. Returns their block indexes.
 */
export function findListedTitles(
  blocks: Block[],
  candidates: Candidate[],
  series: Candidate[],
  measure: Measure,
): number[] {
  const heading = candidates.find(
    ({ kind, text }) => kind === 'list' && /contents/i.test(text),
  )
  if (!heading) return []
  if (series.length > 0 && measure(0, series[0].at) < measure() / 4) return []

  let list = ''
  let end = heading.at + 1
  for (; end < Math.min(blocks.length, heading.at + MAX_LIST_BLOCKS); end++) {
    const key = comparable(blocks[end].text)
    // The list is over where its first title, or any, comes again as a heading.
    const repeats = key.length >= MIN_TITLE && list.startsWith(key)
    if (repeats || isRunningProse(blocks[end].text)) break
    list += key
  }
  // The heading just above the first prose belongs to the story.
  const last = comparable(blocks[end - 1].text)
  if (
    end - 1 > heading.at + 1 &&
    list.indexOf(last) < list.length - last.length
  ) {
    list = list.slice(0, -last.length)
    end--
  }

  const named = new Set(candidates.map(({ at }) => at))
  const titles: number[] = []
  let searchFrom = 0
  let matched = 0
  for (let at = end; at < blocks.length; at++) {
    const { text } = blocks[at]
    if (
      text.length > MAX_TITLE ||
      named.has(at) ||
      !looksLikeTitle(unquoted(text))
    )
      continue
    const key = comparable(text)
    const found = key.length >= MIN_TITLE ? list.indexOf(key, searchFrom) : -1
    if (found < 0 || found > searchFrom + 2 * MAX_TITLE) {
      // The list may misspell a title that is set just like the others.
      if (
        titles.length > 1 &&
        isSetAlike(blocks[at], blocks[titles[titles.length - 1]])
      )
        titles.push(at)
      continue
    }
    titles.push(at)
    searchFrom = found + key.length
    matched += key.length
  }
  const isConvincing =
    titles.length > 1 &&
    matched >= list.replace(/\d/g, '').length * MIN_SHARE_OF_LIST &&
    measure(titles[0]) > LONG_PROSE
  return isConvincing ? titles : []
}

const unquoted = (text: string) => text.replace(/^["“‘']|["”’']$/g, '')

const isSetAlike = (block: Block, title: Block) =>
  (block.gapAbove ?? 0) > 2 &&
  block.gapAbove === title.gapAbove &&
  isUpperCase(block.text) === isUpperCase(title.text)
