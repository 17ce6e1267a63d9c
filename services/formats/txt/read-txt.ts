import { createBlockList } from '@/services/formats/block-list'
import type { DraftReader } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_TEXT_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { tidy } from '@/services/formats/text/tidy'
import { isStarredNote, removeAsides } from '@/services/formats/txt/asides'
import { decodeText } from '@/services/formats/txt/decode-text'
import { chooseJoiner } from '@/services/formats/txt/join-lines'
import { splitParagraphs } from '@/services/formats/txt/paragraphs'
import { withoutRunningHeads } from '@/services/formats/txt/running-heads'
import { lineCount, splitStanzas } from '@/services/formats/txt/stanzas'
import { stage } from '@/services/pacing'

const MARKDOWN_HEADING = /^(#{1,6}) (.*)/

export const readTxt: DraftReader = async (bytes, checkpoint) => {
  if (bytes.length > MAX_TEXT_BYTES) throw new Refusal('file-too-large')
  const pieces = await decodeText(bytes, stage(checkpoint, 0, 0.2))
  const stanzas = await withoutRunningHeads(
    await splitStanzas(pieces, stage(checkpoint, 0.2, 0.35)),
    stage(checkpoint, 0.35, 0.4),
  )
  const paragraphs = await splitParagraphs(stanzas, stage(checkpoint, 0.4, 0.5))
  const joinLines = await chooseJoiner(paragraphs, stage(checkpoint, 0.5, 0.6))

  const { blocks, add } = createBlockList()
  let hadNotes = false
  await inSteps(
    paragraphs,
    stage(checkpoint, 0.6, 1),
    (paragraph, i) => {
      if (isStarredNote(paragraph, paragraphs[i - 1])) {
        hadNotes = true
        return
      }
      if (removeAsides(paragraphs, i)) hadNotes = true
      const text = tidy(joinLines(paragraph.lines))
      const heading = MARKDOWN_HEADING.exec(text)
      add({
        text: heading?.[2] ?? text,
        headingLevel: heading?.[1].length,
        gapAbove: paragraph.gapAbove,
      })
    },
    lineCount,
  )
  return { blocks, outline: [], hadNotes }
}
