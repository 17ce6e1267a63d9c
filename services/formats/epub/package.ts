import { type Archive, readXmlEntry } from '@/services/formats/epub/archive'
import {
  attribute,
  findAll,
  parseXml,
  textOf,
  type XmlNode,
} from '@/services/formats/epub/xml'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { statedValue } from '@/services/formats/metadata'
import { Refusal } from '@/services/formats/refusal'
import type { Checkpoint } from '@/services/pacing'

export type SpineItem = {
  entry: ZipEntry
  /** Outside the reading order, or a page that the package calls matter. */
  isAside: boolean
}

export type EpubPackage = {
  title?: string
  author?: string
  spine: SpineItem[]
  nav?: ZipEntry
  ncx?: ZipEntry
}

export async function readPackage(
  archive: Archive,
  checkpoint: Checkpoint,
): Promise<EpubPackage> {
  const readXml = async (entry: ZipEntry) =>
    parseXml(await readXmlEntry(entry, checkpoint))

  const container = archive('META-INF/container.xml')
  // Word documents and plain archives are zip files too.
  if (!container) throw new Refusal('unsupported')
  const [rootfile] = findAll(await readXml(container), 'rootfile')
  const file = archive(attribute(rootfile, 'full-path'))
  if (!file) throw new Refusal('corrupt')

  const opf = await readXml(file)
  const items = findAll(opf, 'item')
  const byId = new Map(items.map((item) => [attribute(item, 'id'), item]))
  const entryOf = (item?: XmlNode) =>
    item && archive(attribute(item, 'href'), file.name)
  const nav = entryOf(
    items.find((item) => /(^| )nav( |$)/.test(attribute(item, 'properties'))),
  )
  const ncx = entryOf(
    items.find((item) =>
      /ncx/.test(attribute(item, 'media-type') + attribute(item, 'href')),
    ),
  )

  const spine = findAll(opf, 'itemref').flatMap((ref) => {
    const item = byId.get(attribute(ref, 'idref'))
    if (attribute(item, 'media-type').startsWith('image/')) return []
    const entry = entryOf(item)
    const isAside = attribute(ref, 'linear') === 'no'
    if (entry) return [{ entry, isAside: isAside || entry === nav }]
    if (isAside || /cover/i.test(attribute(ref, 'idref'))) return []
    throw new Refusal('corrupt')
  })
  if (spine.length === 0) throw new Refusal('corrupt')

  const [metadata = opf] = findAll(opf, 'metadata')
  const authors = findAll(metadata, 'creator').filter((creator) =>
    ['', 'aut'].includes(attribute(creator, 'role')),
  )
  return {
    title: statedValue(textOf(findAll(metadata, 'title')[0])),
    author: statedValue(textOf(authors[0])),
    spine,
    nav,
    ncx,
  }
}
