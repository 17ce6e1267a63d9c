import { formatsCopy } from '@/constants/copy/formats'
import type { Block, DraftReader, OutlineEntry } from '@/services/formats/draft'
import {
  type Archive,
  openArchive,
  percentDecoded,
  readEntry,
  readXmlEntry,
} from '@/services/formats/epub/archive'
import { parseNav, parseNcx } from '@/services/formats/epub/contents'
import { refuseEncrypted, refuseScrambled } from '@/services/formats/epub/drm'
import { type EpubPackage, readPackage } from '@/services/formats/epub/package'
import { readDocument } from '@/services/formats/epub/read-document'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { MAX_PARAGRAPHS, MAX_TEXT_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { sum } from '@/services/formats/structure/measure'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import { inReadingOrder } from '@/services/formats/structure/reading-order'
import { tidy } from '@/services/formats/text/tidy'
import { type Checkpoint, stage } from '@/services/pacing'

/** Where a file's blocks begin in the book, and where its ids are among them. */
type Place = { start: number; anchors: Map<string, number> }

export const readEpub: DraftReader = async (bytes, checkpoint) => {
  const archive = openArchive(bytes)
  const epub = await readPackage(archive, stage(checkpoint, 0, 0))
  await refuseEncrypted(archive, epub.spine, stage(checkpoint, 0, 0))
  const totalBytes = sum(epub.spine.map(({ entry }) => entry.size))
  if (totalBytes > MAX_TEXT_BYTES) throw new Refusal('file-too-large')

  const blocks: Block[] = []
  const places = new Map<ZipEntry, Place>()
  let hadNotes = false
  let bytesRead = 0
  for (const { entry, isAside } of epub.spine) {
    if (places.has(entry)) continue
    const share = (part: number) => (bytesRead + entry.size * part) / totalBytes
    const markup = await readEntry(
      entry,
      stage(checkpoint, share(0), share(0.5)),
    )
    refuseScrambled(archive, markup)
    const document = await readDocument(
      markup,
      stage(checkpoint, share(0.5), share(1)),
    )
    bytesRead += entry.size

    places.set(entry, { start: blocks.length, anchors: document.anchors })
    hadNotes ||= document.hadNotes
    document.blocks.forEach((block, i) => {
      if (i === 0) block.opensFile = true
      if (isAside) block.isMatter = true
      blocks.push(block)
    })
    if (blocks.length > MAX_PARAGRAPHS) throw new Refusal('file-too-large')
  }

  return {
    title: epub.title,
    author: epub.author,
    blocks,
    outline: await readOutline(archive, epub, places, stage(checkpoint, 1, 1)),
    leftOut: hadNotes ? [formatsCopy.notes] : [],
  }
}

async function readOutline(
  archive: Archive,
  { nav, ncx }: EpubPackage,
  places: Map<ZipEntry, Place>,
  checkpoint: Checkpoint,
): Promise<OutlineEntry[]> {
  let outline: OutlineEntry[] = []
  for (const [file, parse] of [
    [nav, parseNav],
    [ncx, parseNcx],
  ] as const) {
    if (!file || outline.length > 1) continue
    const links = parse(await readXmlEntry(file, checkpoint))
    const linked = new Set<Place>()
    let missingChapters = 0
    const entries = links.flatMap(({ title, depth, href }, i) => {
      const target =
        href || links.slice(i).find((link) => link.href)?.href || ''
      const [path, id = ''] = target.split('#')
      const entry = path ? archive(path, file.name) : file
      const label = tidy(title)
      if (!entry && parseNumberedHeading(label)) missingChapters++
      const place = entry && places.get(entry)
      if (!place) return []
      const anchor =
        place.anchors.get(id) ?? place.anchors.get(percentDecoded(id))
      // A lost anchor would put a later chapter's name on the file's first one.
      if (id !== '' && anchor === undefined && linked.has(place)) return []
      linked.add(place)
      const offset = anchor ?? 0
      return [{ title: label, depth, at: place.start + offset }]
    })
    // Contents whose links nearly all fail are stale; a few gaps are lost chapters.
    if (missingChapters > 0 && missingChapters <= entries.length)
      throw new Refusal('corrupt')
    if (entries.length > outline.length) outline = entries
  }
  return inReadingOrder(outline)
}
