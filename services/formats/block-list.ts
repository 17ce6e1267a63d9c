import type { Block } from '@/services/formats/draft'
import { MAX_CHARACTERS, MAX_PARAGRAPHS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { hasWords } from '@/services/formats/text/shape'

/** A converter keeps the line that stood for a picture in a plain text. */
const PICTURE = /^\[Illustration\b[^\]]*\]$/

export type BlockList = ReturnType<typeof createBlockList>

/** Collects the blocks that have words, and stops at once past a limit. */
export function createBlockList() {
  const blocks: Block[] = []
  let characters = 0
  function add(block: Block) {
    if (!hasWords(block.text) || PICTURE.test(block.text)) return
    characters += block.text.length
    if (characters > MAX_CHARACTERS) throw new Refusal('too-many-words')
    if (blocks.push(block) > MAX_PARAGRAPHS) throw new Refusal('file-too-large')
  }
  return { blocks, add }
}
