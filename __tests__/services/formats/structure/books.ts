import { type EpubLink, makeEpub } from '@/__tests__/support/make-epub'
import type { BookText } from '@/services/formats/book-text'

import { prose, read, times } from '../helpers'

/**
 * A book in shorthand, one block between bars. `a` is a chapter's worth of paragraphs
 * about "a", `a*3` is three times that and `a/4` a quarter. They could be story or
 * matter; `a!` narrates and `a?` talks about books. Each leading `^` is one more blank
 * line, `#` marks a heading, and `@` opens a file.
 */
type Sketch = string

const PARAGRAPHS = 12
const TEXT = /^([a-z])([!?]?)(?:([*/])(\d+))?$/

const ENDINGS = {
  '': '',
  '!': ' He ran, and she and I ran after him.',
  '?': ' Readers love the novel and its author.',
}

function paragraphsOf(part: string): string[] {
  const [, subject, kind, sign, by = 1] = TEXT.exec(part) ?? []
  if (!subject) return [part]
  const count = Math.ceil(PARAGRAPHS * (sign === '/' ? 1 / +by : +by))
  return times(count, () => prose(`${subject}-man`, 3) + ENDINGS[kind])
}

export const txt = (sketch: Sketch) =>
  sketch
    .split('|')
    .map((part) =>
      part.replace(/^(\^*)(.*)/s, (_, gap, rest) =>
        '\n'.repeat(gap.length).concat(paragraphsOf(rest).join('\n\n')),
      ),
    )
    .join('\n\n')

const markupOf = (part: string) => {
  const [, hashes, title] = /^(#+) (.*)/.exec(part) ?? []
  if (title) return `<h${hashes.length}>${title}</h${hashes.length}>`
  return part.startsWith('<')
    ? part
    : paragraphsOf(part)
        .map((text) => `<p>${text}</p>`)
        .join('')
}

/** `contents` is like "Part One=1|>The Mill=2": a file's number, and `>` for each level. */
export function epub(sketch: Sketch, contents = '') {
  const top: EpubLink[] = []
  for (const entry of contents.split('|').filter(Boolean)) {
    const [, depth, title, file] = /^(>*)(.*)=(\d+)/.exec(entry)
    const siblings = [...depth].reduce(
      (links) => (links.at(-1).children ??= []),
      top,
    )
    siblings.push({ title, href: `c${file}.xhtml` })
  }
  const files = sketch
    .split('|@')
    .map((file) => ({ body: file.split('|').map(markupOf).join('') }))
  return makeEpub({ files, contents: top })
}

/** One file for each "Title:text", all of them listed. */
export function listed(sketch: Sketch) {
  const sections = sketch.split('|').map((part) => part.split(/:(?! )/))
  return epub(
    sections
      .map(([title, ...text]) =>
        [`## ${title.replace(/^>+/, '')}`, ...text].join('|'),
      )
      .join('|@'),
    sections.map(([title], i) => `${title}=${i + 1}`).join('|'),
  )
}

/** "Chapter 1=a|Chapter 2=bc": each chapter's label, and whom it is about. */
export const sketchOf = ({ chapters }: BookText) =>
  chapters
    .map(({ title, text }) => {
      const subjects = new Set(text.match(/\b[a-z](?=-man\b)/g))
      return `${title.replace(/^パート.*/, 'part')}=${[...subjects].join('')}`
    })
    .join('|')

export const gives = async (
  _: string,
  file: string | Uint8Array,
  chapters: string,
) => expect(sketchOf(await read(file))).toBe(chapters)
