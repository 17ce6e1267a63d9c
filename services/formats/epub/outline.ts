import type { OutlineEntry } from '@/services/formats/draft'
import {
  type Archive,
  percentDecoded,
  readXmlEntry,
} from '@/services/formats/epub/archive'
import {
  type ContentsLink,
  parseNav,
  parseNcx,
} from '@/services/formats/epub/contents'
import type { EpubPackage } from '@/services/formats/epub/package'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_HEADINGS } from '@/services/formats/limits'
import { inReadingOrder } from '@/services/formats/reading-order'
import { Refusal } from '@/services/formats/refusal'
import {
  isPlainlyNumbered,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'
import { tidy } from '@/services/formats/text/tidy'
import type { Checkpoint } from '@/services/pacing'

/** The index of a file's first block, and of the block that each id is in or before. */
export type Place = { start: number; anchors: Map<string, number> }

/** What converters call a file that has no heading. */
const GENERATED_LABEL =
  /^(?:(?:section|page) ?\d+|untitled|unnamed|\S+\.x?html?)$/i

/** The navigation document's entries, or the NCX's where it has more to offer. */
export async function readOutline(
  archive: Archive,
  { nav, ncx }: EpubPackage,
  places: Map<ZipEntry, Place>,
  checkpoint: Checkpoint,
): Promise<OutlineEntry[]> {
  async function entriesOf(
    file: ZipEntry | undefined,
    parse: (markup: string) => ContentsLink[],
  ) {
    if (!file) return []
    const links = parse(await readXmlEntry(file, checkpoint))
    if (links.length > MAX_HEADINGS) throw new Refusal('file-too-large')
    for (let i = links.length - 2; i >= 0; i--)
      links[i].href ||= links[i + 1].href

    const entries: OutlineEntry[] = []
    const linked = new Set<Place>()
    let missingChapters = 0
    await inSteps(links, checkpoint, ({ title, depth, href }) => {
      const [path, id = ''] = href.split('#')
      const entry = path ? archive(path, file.name) : file
      const label = tidy(title)
      if (GENERATED_LABEL.test(label)) return
      if (!entry && isPlainlyNumbered(parseNumberedHeading(label)))
        missingChapters++
      const place = entry && places.get(entry)
      if (!place) return
      const anchor =
        place.anchors.get(id) ?? place.anchors.get(percentDecoded(id))
      // A lost anchor would put a later chapter's name on the file's first one.
      if (id !== '' && anchor === undefined && linked.has(place)) return
      linked.add(place)
      entries.push({ title: label, depth, at: anchor ?? place.start })
    })
    // Contents whose links nearly all fail are stale; a few gaps are lost chapters.
    if (missingChapters > 0 && missingChapters <= entries.length)
      throw new Refusal('corrupt')
    return inReadingOrder(entries)
  }

  const fromNav = await entriesOf(nav, parseNav)
  const fromNcx = fromNav.length > 1 ? [] : await entriesOf(ncx, parseNcx)
  return fromNcx.length > fromNav.length ? fromNcx : fromNav
}
