import type { Block, Draft } from '@/services/formats/draft'

const START =
  /^START OF (?:THE|THIS) PROJECT GUTENBERG|END ?THE SMALL PRINT|^START OF THE PG/i
const END =
  /^(?:(?:THE )?END OF (?:THE |THIS )?PROJECT GUTENBERG|(?:THE )?FULL PROJECT GUTENBERG.{0,3} LICEN[CS]E|START: FULL LICEN[CS]E)/i
const CREDIT =
  /^\[?(?:(?:This )?e-?(?:text|book) (?:was )?(?:prepared|produced)|Produced by|Transcribed (?:from|by)|Scanned (?:and|by)|Note: Project Gutenberg)|Project Gutenberg|gutenberg\.(?:org|net)|Distributed Proofread|pgdp\.net/i

const BANNER =
  /^(?:The )?Project Gutenberg(?:['’]s)? E-?(?:Book|Text)(?: of|,) (.+?)(?:,? by (?:(.{1,40}?)|.+))?\.?$/i

const HEADER_BLOCKS = 150
const FOOTER_BLOCKS = 400
const CREDIT_BLOCKS = 15
const MAX_CREDIT_LENGTH = 600

const readBanner = (text = '') => BANNER.exec(text) ?? []

const field = (header: Block[], name: string) => {
  const pattern = new RegExp(
    `${name} ?: (.+?)(?: (?:Author|Illustrator|Translators?|Editor|(?:Release|Posting) [Dd]ate|Language) ?:|$)`,
  )
  return header.map(({ text }) => pattern.exec(text)?.[1]).find(Boolean)
}

/** Sets aside Project Gutenberg's header, credits and licence, and reads its fields. */
export function setGutenbergAside(draft: Draft) {
  const { blocks } = draft
  const tail = Math.max(0, blocks.length - FOOTER_BLOCKS)
  let end = blocks.findIndex(({ text }, i) => i >= tail && END.test(text))
  if (end < 0) end = blocks.length

  let start = 0
  blocks.slice(0, Math.min(end - 1, HEADER_BLOCKS)).forEach(({ text }, i) => {
    if (START.test(text)) start = i + 1
  })
  if (start === 0 && end === blocks.length) return

  if (BANNER.test(blocks[end - 1]?.text)) end--
  const header = blocks.slice(0, start)
  const credits = blocks
    .slice(start, start + CREDIT_BLOCKS)
    .filter(({ text }) => text.length < MAX_CREDIT_LENGTH && CREDIT.test(text))
  for (const block of [...header, ...credits, ...blocks.slice(end)])
    block.aside = 'gutenberg'

  // The "Title" field runs on into the subtitle; the first line does not.
  const [, title, author] = readBanner(header[0]?.text)
  draft.title =
    readBanner(draft.title)[1] ?? draft.title ?? title ?? field(header, 'Title')
  draft.author ??= field(header, 'Author') ?? author
}
