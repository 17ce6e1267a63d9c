import { formatsCopy } from '@/constants/copy/formats'
import type { Block, DraftReader } from '@/services/formats/draft'
import { MAX_TEXT_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { inSteps } from '@/services/formats/steps'
import { hasWords } from '@/services/formats/text/shape'
import { tidy } from '@/services/formats/text/tidy'
import { isStarredNote, removeAsides } from '@/services/formats/txt/asides'
import { decodeText } from '@/services/formats/txt/decode-text'
import { chooseJoiner } from '@/services/formats/txt/join-lines'
import {
  splitParagraphs,
  splitStanzas,
} from '@/services/formats/txt/paragraphs'
import { stage } from '@/services/pacing'

export const readTxt: DraftReader = async (bytes, checkpoint) => {
  if (bytes.length > MAX_TEXT_BYTES) throw new Refusal('file-too-large')
  const pieces = await decodeText(bytes, stage(checkpoint, 0, 0.3))
  const stanzas = await splitStanzas(pieces, stage(checkpoint, 0.3, 0.5))

  const joinLines = await chooseJoiner(stanzas, stage(checkpoint, 0.5, 0.5))

  const blocks: Block[] = []
  let hadNotes = false
  await inSteps(stanzas, stage(checkpoint, 0.5, 1), (stanza, i) => {
    if (isStarredNote(stanza, stanzas[i - 1])) {
      hadNotes = true
      return
    }
    if (removeAsides(stanzas, i)) hadNotes = true
    if (stanza.lines.length === 0) return
    splitParagraphs(stanza.lines).forEach((paragraph, order) => {
      const text = tidy(joinLines(paragraph))
      if (hasWords(text))
        blocks.push({ text, gapAbove: order === 0 ? stanza.gapAbove : 0 })
    })
  })
  return { blocks, outline: [], leftOut: hadNotes ? [formatsCopy.notes] : [] }
}
