/** Positions are in points from the page's bottom left corner. */
export type PdfLine = {
  text: string
  size?: number
  /** Points added after each letter. */
  spacing?: number
  x?: number
  /** Without it, the line follows the one above. */
  y?: number
}

export type PdfBookmark = {
  title: string
  /** From 1. A page that the file lacks gives a dangling bookmark. */
  page: number
  /** Without it, the bookmark leads to the whole page. */
  y?: number
  x?: number
  children?: PdfBookmark[]
}

export type PdfOptions = {
  title?: string
  author?: string
  /** Each page's lines; '' is a blank line. Pages without lines make a scan. */
  pages: (string | PdfLine)[][]
  bookmarks?: PdfBookmark[]
  /** Marks the file as encrypted, with a password or by a vendor's DRM. */
  lock?: 'password' | 'drm'
  /** Sets the text in MS Mincho, which the file does not embed. */
  mincho?: boolean
}

/** Lines are set in Courier, so 72 characters fill one. */
export const PDF_LAYOUT = { left: 90, top: 700, leading: 12, size: 10 }

const WIN_ANSI: Record<string, string | undefined> = {
  '‘': '\x91',
  '’': '\x92',
  '“': '\x93',
  '”': '\x94',
  '–': '\x96',
  '—': '\x97',
}
const COURIER =
  '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>'
const MINCHO = `<< /Type /Font /Subtype /Type0 /BaseFont /MS-Mincho /Encoding /90ms-RKSJ-H /DescendantFonts [<<
  /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Mincho /DW 500
  /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
  /FontDescriptor << /Type /FontDescriptor /FontName /MS-Mincho /Flags 6 >> >>] >>`
const KEY = `<${'ab'.repeat(32)}>`
const LOCKS = {
  password: `/Filter /Standard /V 1 /R 2 /P -4 /O ${KEY} /U ${KEY}`,
  drm: '/Filter /EBX_HANDLER /V 4',
}

const literal = (text: string) =>
  `(${text.replace(/[\\()‘’“”–—]/g, (mark) => WIN_ANSI[mark] ?? `\\${mark}`)})`

function contentStream(lines: (string | PdfLine)[]): string {
  let row = 0
  const drawn = lines
    .map((line) => {
      const {
        text,
        size = PDF_LAYOUT.size,
        spacing = 0,
        x = PDF_LAYOUT.left,
        y = PDF_LAYOUT.top - PDF_LAYOUT.leading * row++,
      } = typeof line === 'string' ? { text: line } : line
      return `BT /F1 ${size} Tf ${spacing} Tc ${x} ${y} Td ${literal(text)} Tj ET`
    })
    .join('\n')
  return `<< /Length ${drawn.length} >>\nstream\n${drawn}\nendstream`
}

/** `makePdf({ pages: [['Chapter 1', '', 'It rained.']], bookmarks: [{ title: 'Chapter 1', page: 1 }] })` */
export function makePdf({
  title = '',
  author = '',
  pages,
  bookmarks = [],
  lock,
  mincho,
}: PdfOptions): Uint8Array {
  const objects = new Map<string, string>()
  const add = (body = 'null') => {
    const reference = `${objects.size + 1} 0 R`
    objects.set(reference, body)
    return reference
  }

  const font = add(mincho ? MINCHO : COURIER)
  const tree = add()
  const kids = pages.map((lines) =>
    add(
      `<< /Type /Page /Parent ${tree} /MediaBox [0 0 612 792] /Resources << /Font << /F1 ${font} >> >> /Contents ${add(contentStream(lines))} >>`,
    ),
  )
  objects.set(
    tree,
    `<< /Type /Pages /Kids [${kids.join(' ')}] /Count ${kids.length} >>`,
  )

  function addBookmarks(siblings: PdfBookmark[], parent: string): string {
    if (siblings.length === 0) return ''
    const own = siblings.map(() => add())
    siblings.forEach(({ title, page, x = 0, y, children = [] }, i) => {
      const view = y === undefined ? '/Fit' : `/XYZ ${x} ${y} 0`
      const next = own[i + 1] ? `/Next ${own[i + 1]}` : ''
      objects.set(
        own[i],
        `<< /Title ${literal(title)} /Parent ${parent} /Dest [${kids[page - 1] ?? font} ${view}] ${next} ${addBookmarks(children, own[i])} >>`,
      )
    })
    return `/First ${own[0]} /Last ${own[own.length - 1]} /Count ${own.length}`
  }
  const outline = add()
  objects.set(outline, `<< ${addBookmarks(bookmarks, outline)} >>`)

  const root = add(`<< /Type /Catalog /Pages ${tree} /Outlines ${outline} >>`)
  const info = add(`<< /Title ${literal(title)} /Author ${literal(author)} >>`)
  const encryption = lock
    ? `/Encrypt ${add(`<< ${LOCKS[lock]} >>`)} /ID [${KEY} ${KEY}]`
    : ''
  return serialise(
    [...objects.values()],
    `/Root ${root} /Info ${info} ${encryption}`,
  )
}

function serialise(objects: string[], trailer: string): Uint8Array {
  let file = '%PDF-1.4\n'
  const size = objects.length + 1
  let table = `xref\n0 ${size}\n0000000000 65535 f \n`
  objects.forEach((body, i) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`
    file += `${i + 1} 0 obj\n${body}\nendobj\n`
  })
  file += `${table}trailer\n<< /Size ${size} ${trailer} >>\nstartxref\n${file.length}\n%%EOF\n`
  return new Uint8Array(Buffer.from(file, 'latin1'))
}
