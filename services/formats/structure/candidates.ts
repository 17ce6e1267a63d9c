import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_HEADINGS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import {
  type HeadingKind,
  invitesToPreview,
  kindOfHeading,
} from '@/services/formats/structure/named-heading'
import {
  isChapterHeading,
  MAX_HEADING_LENGTH,
  type NumberedHeading,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { inReadingOrder } from '@/services/formats/structure/reading-order'
import {
  endsSentence,
  isProse,
  looksLikeTitle,
  opensWithQuote,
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

export async function findCandidates(
  blocks: Block[],
  checkpoint: Checkpoint,
): Promise<Candidate[]> {
  const candidates: Candidate[] = []
  let opensWithI: Candidate | undefined
  await inSteps(blocks, checkpoint, (block, at) => {
    const { text } = block
    // Dialogue makes up most short paragraphs.
    if (text.length > MAX_HEADING_LENGTH || opensWithQuote(text)) return
    if (candidates.length > MAX_HEADINGS) throw new Refusal('file-too-large')
    const isMarked = block.headingLevel !== undefined
    const numbered = parseNumberedHeading(text)
    if (numbered) {
      // "I THE MILL" is numbered only if "II THE FORD" comes next.
      if (
        opensWithI &&
        text.startsWith('II ') &&
        numbered.rest === text.slice(3)
      )
        candidates.push(opensWithI)
      opensWithI = undefined
      if (
        isMarked ||
        isChapterHeading(numbered) ||
        !isLongSentence(numbered.rest)
      )
        candidates.push({ at, text, numbered })
    } else if (
      isMarked ||
      !endsSentence(text) ||
      looksLikeTitle(text) ||
      (block.opensFile && invitesToPreview(text))
    ) {
      if (text.startsWith('I ') && looksLikeTitle(text))
        opensWithI = {
          at,
          text,
          numbered: parseNumberedHeading(`I. ${text.slice(2)}`),
        }
      const kind = kindOfHeading(text)
      if (kind && (isMarked || !text.endsWith(',')))
        candidates.push({ at, text, kind })
    }
  })
  return inReadingOrder(candidates)
}

const isLongSentence = (text: string) => text.length > 80 && isProse(text)
