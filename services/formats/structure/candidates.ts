import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/steps'
import {
  type HeadingKind,
  kindOfHeading,
} from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  type NumberedHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import {
  endsSentence,
  isProse,
  looksLikeTitle,
} from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

/** A block that reads like a heading. Its neighbours decide whether it is one. */
export type Candidate = {
  at: number
  text: string
  numbered?: NumberedHeading
  kind?: HeadingKind
}

export type NumberedCandidate = Candidate & { numbered: NumberedHeading }

export const isNumbered = (
  candidate: Candidate,
): candidate is NumberedCandidate => candidate.numbered !== undefined

/** Dialogue makes up most short paragraphs. */
const QUOTES = '“‘"\''
const MAX_LENGTH = 320

export async function findCandidates(
  blocks: Block[],
  checkpoint: Checkpoint,
): Promise<Candidate[]> {
  const candidates: Candidate[] = []
  await inSteps(blocks, checkpoint, (block, at) => {
    const { text } = block
    if (text.length > MAX_LENGTH || QUOTES.includes(text[0])) return
    const isMarked = block.headingLevel !== undefined
    const numbered = parseNumberedHeading(text)
    if (numbered) {
      if (
        isMarked ||
        isChapterHeading(numbered) ||
        !isLongSentence(numbered.rest)
      )
        candidates.push({ at, text, numbered })
    } else if (isMarked || !endsSentence(text) || looksLikeTitle(text)) {
      const kind = kindOfHeading(text)
      if (kind && (isMarked || !text.endsWith(',')))
        candidates.push({ at, text, kind })
    }
  })
  return candidates
}

const isLongSentence = (text: string) => text.length > 80 && isProse(text)
