import { Parser } from 'htmlparser2'

import {
  attribute,
  childrenOf,
  findAll,
  parseXml,
  textOf,
  type XmlNode,
} from '@/services/formats/epub/xml'
import { MAX_OUTLINE_DEPTH } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'

/** `href` is '' for a label that only groups the links under it. */
export type ContentsLink = { title: string; depth: number; href: string }

function checked(depth: number) {
  if (depth >= MAX_OUTLINE_DEPTH) throw new Refusal('file-too-large')
  return depth
}

/** EPUB 2's contents. */
export function parseNcx(xml: string): ContentsLink[] {
  const linksUnder = (node: XmlNode, depth: number): ContentsLink[] =>
    childrenOf(node, 'navPoint').flatMap((point) => [
      {
        title: textOf(childrenOf(childrenOf(point, 'navLabel')[0], 'text')[0]),
        depth: checked(depth),
        href: attribute(childrenOf(point, 'content')[0], 'src'),
      },
      ...linksUnder(point, depth + 1),
    ])
  return findAll(parseXml(xml), 'navMap').flatMap((map) => linksUnder(map, 0))
}

/** EPUB 3's contents. Its labels mix text and tags, so it is read as HTML. */
export function parseNav(html: string): ContentsLink[] {
  const links: ContentsLink[] = []
  let isInContents = false
  let depth = 0
  let open: ContentsLink | undefined
  new Parser(
    {
      onopentag(tag, attributes) {
        if (tag === 'nav') {
          const type = attributes['epub:type'] ?? attributes.role ?? 'toc'
          isInContents = links.length === 0 && /\btoc\b/.test(type)
        } else if (!isInContents) return
        else if (tag === 'ol' || tag === 'ul') {
          checked(depth++)
          open = undefined
        } else if (tag === 'li')
          links.push((open = { title: '', depth, href: '' }))
        else if (tag === 'a' && open) open.href ||= attributes.href ?? ''
        else if (tag === 'br' && open) open.title += ' '
      },
      ontext(text) {
        if (open) open.title += text
      },
      onclosetag(tag) {
        if (tag === 'nav') isInContents = false
        else if (tag === 'li') open = undefined
        else if (isInContents && (tag === 'ol' || tag === 'ul')) depth--
      },
    },
    { recognizeSelfClosing: true },
  ).end(html)
  return links
}
