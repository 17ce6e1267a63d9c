import { strToU8, zipSync } from 'fflate'

export type EpubFile = {
  /** The markup inside `<body>`. */
  body: string
  /** More markup for `<head>`. */
  head?: string
  /** Lists the file in the contents, unless `contents` is given. */
  title?: string
  /** Beside the package file. The default is `c1.xhtml`, `c2.xhtml` and so on. */
  path?: string
  linear?: boolean
}

export type EpubLink = { title: string; href: string; children?: EpubLink[] }

export type EpubOptions = {
  title?: string
  author?: string
  /** The spine, in order. */
  files: EpubFile[]
  /** An empty list gives a book with no contents file. */
  contents?: EpubLink[]
  /** 3 writes a navigation document, 2 an NCX. */
  version?: 2 | 3
  /** Zip entries to add or replace, by full path. `null` removes one. */
  entries?: Record<string, string | Uint8Array | null>
}

const XML = '<?xml version="1.0" encoding="utf-8"?>'
const CONTAINER = `${XML}<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0"><rootfiles><rootfile full-path="OEBPS/book.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`
/** So that the same options give the same bytes. */
const FIXED_TIME = new Date(2020, 0, 1)

const escaped = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;')

const xhtml = (body: string, head = '') =>
  `${XML}<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>Page</title>${head}</head><body>${body}</body></html>`

const navList = (links: EpubLink[]): string =>
  `<ol>${links
    .map(
      ({ title, href, children }) =>
        `<li><a href="${href}">${escaped(title)}</a>${children ? navList(children) : ''}</li>`,
    )
    .join('')}</ol>`

const navPoints = (links: EpubLink[]): string =>
  links
    .map(
      ({ title, href, children = [] }) =>
        `<navPoint><navLabel><text>${escaped(title)}</text></navLabel><content src="${href}"/>${navPoints(children)}</navPoint>`,
    )
    .join('')

const contentsFile = (links: EpubLink[], version: 2 | 3) =>
  version === 3
    ? {
        path: 'nav.xhtml',
        attributes: 'media-type="application/xhtml+xml" properties="nav"',
        text: xhtml(`<nav epub:type="toc">${navList(links)}</nav>`),
      }
    : {
        path: 'toc.ncx',
        attributes: 'media-type="application/x-dtbncx+xml"',
        text: `${XML}<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap>${navPoints(links)}</navMap></ncx>`,
      }

/** `makeEpub({ files: [{ title: 'Chapter 1', body: '<p>It rained.</p>' }] })` */
export function makeEpub({
  title = 'The Mill',
  author = 'Ann Pell',
  files,
  contents,
  version = 3,
  entries,
}: EpubOptions): Uint8Array {
  const spine = files.map((file, i) => {
    const path = file.path ?? `c${i + 1}.xhtml`
    return { ...file, id: `c${i + 1}`, path, href: encodeURI(path) }
  })
  const links =
    contents ??
    spine.flatMap(({ title, href }) => (title ? [{ title, href }] : []))
  const toc = links.length > 0 ? contentsFile(links, version) : undefined

  const items = spine.map(
    ({ id, href }) =>
      `<item id="${id}" href="${href}" media-type="application/xhtml+xml"/>`,
  )
  if (toc) items.push(`<item id="toc" href="${toc.path}" ${toc.attributes}/>`)
  const itemrefs = spine.map(
    ({ id, linear = true }) =>
      `<itemref idref="${id}" linear="${linear ? 'yes' : 'no'}"/>`,
  )
  const metadata = `<metadata xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${escaped(title)}</dc:title><dc:creator>${escaped(author)}</dc:creator></metadata>`

  const all: NonNullable<EpubOptions['entries']> = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': CONTAINER,
    'OEBPS/book.opf': `${XML}<package xmlns="http://www.idpf.org/2007/opf" version="${version}.0">${metadata}<manifest>${items.join('')}</manifest><spine>${itemrefs.join('')}</spine></package>`,
    ...(toc && { [`OEBPS/${toc.path}`]: toc.text }),
    ...Object.fromEntries(
      spine.map(({ path, body, head }) => [`OEBPS/${path}`, xhtml(body, head)]),
    ),
    ...entries,
  }
  return zipSync(
    Object.fromEntries(
      Object.entries(all).flatMap(([path, content]) =>
        content === null
          ? []
          : [[path, typeof content === 'string' ? strToU8(content) : content]],
      ),
    ),
    { mtime: FIXED_TIME },
  )
}
