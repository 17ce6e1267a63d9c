import { createBlockList } from '@/services/formats/block-list'
import type { DraftReader } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_TEXT_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { tidy, tidyHeading } from '@/services/formats/text/tidy'
import { isBracketedHeading, takeAsides } from '@/services/formats/txt/asides'
import { decodeText } from '@/services/formats/txt/decode-text'
import { chooseJoiner } from '@/services/formats/txt/join-lines'
import { withoutPageMargins } from '@/services/formats/txt/page-margins'
import { markPagedTitles } from '@/services/formats/txt/paged-titles'
import { splitParagraphs, underlineOf } from '@/services/formats/txt/paragraphs'
import { withoutRunningHeads } from '@/services/formats/txt/running-heads'
import { lineCount, splitStanzas } from '@/services/formats/txt/stanzas'
import { stage } from '@/services/pacing'

const MARKDOWN_HEADING = /^(#{1,6}) (.*)/
const UNDERLINES = '=-'

export const readTxt: DraftReader = async (bytes, checkpoint) => {
  if (bytes.length > MAX_TEXT_BYTES) throw new Refusal('file-too-large')
  const pieces = await decodeText(bytes, stage(checkpoint, 0, 0.2))
  const stanzas = await withoutRunningHeads(
    await withoutPageMargins(
      await markPagedTitles(
        await splitStanzas(pieces, stage(checkpoint, 0.2, 0.3)),
        stage(checkpoint, 0.3, 0.32),
      ),
      stage(checkpoint, 0.32, 0.35),
    ),
    stage(checkpoint, 0.35, 0.4),
  )
  const paragraphs = await splitParagraphs(stanzas, stage(checkpoint, 0.4, 0.5))
  const joinLines = await chooseJoiner(paragraphs, stage(checkpoint, 0.5, 0.6))

  const { blocks, add } = createBlockList()
  await inSteps(
    paragraphs,
    stage(checkpoint, 0.6, 1),
    (paragraph, i) => {
      const notes = takeAsides(paragraphs, i)
      const { lines, gapAbove, isNote } = paragraph
      const underline = underlineOf(lines)
      const raw = underline ? lines[0] : joinLines(lines)
      const text = isBracketedHeading(raw) ? tidyHeading(raw) : tidy(raw)
      const heading = MARKDOWN_HEADING.exec(text)
      add({
        text: heading?.[2] ?? text,
        aside: isNote ? 'note' : undefined,
        headingLevel: underline
          ? UNDERLINES.indexOf(underline) + 1
          : heading?.[1].length,
        gapAbove,
      })
      for (const note of notes) add({ text: tidy(note), aside: 'note' })
    },
    lineCount,
  )
  if (blocks.length === 0) throw new Refusal('empty')
  return { blocks, outline: [] }
}
