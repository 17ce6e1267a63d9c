import type { Block } from '@/services/formats/draft'
import { MAX_PAGE, sizeOf } from '@/services/formats/structure/measure'

const IMPRINT =
  /all rights reserved|\bISBN\b|©|\bcopyright,? (?:\(c\)|\d{4}|by)|first published (?:in|by)|library of congress|is a work of fiction|public domain|https?:\/\/|\bwww\./i

/** Whether any of these blocks is a publisher's notice. */
export const hasImprint = (blocks: Block[]) =>
  blocks.some(({ text }) => IMPRINT.test(text))

/** Where the publisher's pages that an EPUB's contents omit begin, after its last chapter. */
export function startOfClosingImprint(blocks: Block[]): number {
  let start = blocks.length
  for (let at = blocks.length - 1; at > 0; at--) {
    if (!blocks[at].opensFile) continue
    const page = blocks.slice(at, start)
    if (sizeOf(page) > MAX_PAGE) break
    if (hasImprint(page)) start = at
  }
  return start
}
