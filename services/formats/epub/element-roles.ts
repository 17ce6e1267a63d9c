import { remembered } from '@/services/formats/remembered'

/** What an element means for the text inside it. */
export type Role =
  /** Not part of the book's text: styles, ruby, line numbers. */
  | 'skipped'
  /** A page number or a side note, which story may be marked as too. */
  | 'label'
  | 'caption'
  /** A note's mark, or the word that the note is about. */
  | 'reference'
  | 'note'
  /** A note by its class name alone, which converters also give to story. */
  | 'note-like'
  /** A heading's companion, such as a subtitle. */
  | 'heading'
  | 'matter'
  /** Story, even inside what the markup calls front or back matter. */
  | 'story'

const words = (list: string) => new Set(list.split(' '))
const anyWord = (list: string) =>
  new RegExp(`(?:^|[\\s:]|doc-)(?:${list.split(' ').join('|')})(?:\\s|$)`, 'i')

export const BLOCK_TAGS = words(
  'address article aside blockquote body caption center dd div dl dt figure footer h1 h2 h3 h4 h5 h6 header hgroup hr li main nav ol p pre section table td th tr ul',
)

const SKIPPED_TAGS = words(
  'title script style rt rp math audio video noscript template desc',
)

/** The EPUB 3 Structural Semantics Vocabulary and its DPUB-ARIA twin. */
const TYPES: [Role, RegExp][] = [
  ['skipped', anyWord('backlink page-list landmarks')],
  ['label', anyWord('pagebreak')],
  ['reference', anyWord('noteref annoref')],
  ['note', anyWord('footnote endnote rearnote annotation')],
  ['note-like', anyWord('note')],
  ['story', anyWord('prologue epilogue chapter conclusion')],
  ['heading', anyWord('title subtitle fulltitle bridgehead ordinal')],
  [
    'matter',
    anyWord(
      'frontmatter backmatter cover titlepage halftitlepage copyright-page imprint colophon toc loi lot dedication foreword preface introduction afterword acknowledgments appendix bibliography glossary index footnotes endnotes rearnotes other-credits contributors errata',
    ),
  ],
]

/** Class names that publishers and converters use where EPUB 2 has no types. */
const CLASSES: [Role, RegExp][] = [
  ['skipped', anyWord('lnum line-?(?:num|number)')],
  ['reference', anyWord('fnanchor noteref footnote-?(?:ref|link)')],
  [
    'label',
    anyWord('(?:x-ebookmaker-)?page-?(?:num|no|number) caption sidenote'),
  ],
  ['note-like', anyWord('footnotes? tnote transnote')],
]

const lookUpIn = (table: [Role, RegExp][]) =>
  remembered((value) => table.find(([, pattern]) => pattern.test(value))?.[0])
const typeRole = lookUpIn(TYPES)
const classRole = lookUpIn(CLASSES)

export function roleOf(
  tag: string,
  attributes: Record<string, string | undefined>,
): Role | undefined {
  if (SKIPPED_TAGS.has(tag) || attributes.hidden !== undefined) return 'skipped'
  if (tag === 'hgroup') return 'heading'
  if (tag === 'figcaption') return 'caption'
  const className = attributes.class
  const type = attributes['epub:type'] ?? attributes.role
  return (
    (type ? typeRole(type) : undefined) ??
    (className ? classRole(className) : undefined)
  )
}
