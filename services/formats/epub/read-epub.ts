import { createBlockList } from '@/services/formats/block-list'
import type { DraftReader } from '@/services/formats/draft'
import { openArchive, readEntry } from '@/services/formats/epub/archive'
import { refuseEncrypted, refuseScrambled } from '@/services/formats/epub/drm'
import { type Place, readOutline } from '@/services/formats/epub/outline'
import { readPackage } from '@/services/formats/epub/package'
import { readDocument } from '@/services/formats/epub/read-document'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { MAX_TEXT_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { sum } from '@/services/formats/structure/measure'
import { stage } from '@/services/pacing'

export const readEpub: DraftReader = async (bytes, checkpoint) => {
  const archive = openArchive(bytes)
  const epub = await readPackage(archive, stage(checkpoint, 0, 0))
  await refuseEncrypted(archive, epub.spine, stage(checkpoint, 0, 0))
  const totalBytes = sum(epub.spine.map(({ entry }) => entry.size))
  if (totalBytes > MAX_TEXT_BYTES) throw new Refusal('file-too-large')

  const list = createBlockList()
  const { blocks } = list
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
    const start = blocks.length
    const document = await readDocument(
      markup,
      list,
      stage(checkpoint, share(0.5), share(1)),
    )
    bytesRead += entry.size

    places.set(entry, { start, anchors: document.anchors })
    hadNotes ||= document.hadNotes
    if (blocks[start]) blocks[start].opensFile = true
    if (isAside) for (const block of blocks.slice(start)) block.isMatter = true
  }

  return {
    title: epub.title,
    author: epub.author,
    blocks,
    outline: await readOutline(archive, epub, places, stage(checkpoint, 1, 1)),
    hadNotes,
  }
}
