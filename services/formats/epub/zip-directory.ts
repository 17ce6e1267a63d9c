import { strFromU8 } from 'fflate'

import { MAX_ZIP_ENTRIES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'

export type ZipEntry = {
  name: string
  isEncrypted: boolean
  isDeflated: boolean
  packed: Uint8Array
  size: number
}

const END_RECORD = 0x06054b50
const ZIP64_LOCATOR = 0x07064b50
const FILE_RECORD = 0x02014b50
const END_RECORD_BYTES = 22
const MAX_COMMENT_BYTES = 0xffff
const IN_ZIP64_FIELD = 0xffffffff

/**
 * Locates each entry (PKWARE APPNOTE 4.3), so that it can be inflated in steps.
 * fflate's `unzipSync` inflates an entry in one go, however long that takes.
 */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const u16 = (at: number) => view.getUint16(at, true)
  const u32 = (at: number) => view.getUint32(at, true)

  let end = bytes.length - END_RECORD_BYTES
  const earliest = Math.max(0, end - MAX_COMMENT_BYTES)
  while (end >= earliest && u32(end) !== END_RECORD) end--
  if (end < earliest) throw new Refusal('corrupt')

  const zip64 = end >= 20 && u32(end - 20) === ZIP64_LOCATOR && u32(end - 12)
  const count = zip64 ? u32(zip64 + 32) : u16(end + 10)
  if (count > MAX_ZIP_ENTRIES) throw new Refusal('file-too-large')

  let record = zip64 ? u32(zip64 + 48) : u32(end + 16)
  return Array.from({ length: count }, () => {
    if (u32(record) !== FILE_RECORD) throw new Refusal('corrupt')
    const nameEnd = record + 46 + u16(record + 28)
    const extraEnd = nameEnd + u16(record + 30)
    let extra = nameEnd
    while (extra < extraEnd && u16(extra) !== 1) extra += 4 + u16(extra + 2)
    let wideField = extra - 4
    const [size, packedSize, header] = [24, 20, 42].map((field) =>
      u32(record + field) === IN_ZIP64_FIELD
        ? u32((wideField += 8))
        : u32(record + field),
    )
    const data = header + 30 + u16(header + 26) + u16(header + 28)
    const entry = {
      name: strFromU8(bytes.subarray(record + 46, nameEnd)),
      isEncrypted: (u16(record + 8) & 1) === 1,
      isDeflated: u16(record + 10) !== 0,
      packed: bytes.subarray(data, data + packedSize),
      size,
    }
    record = extraEnd + u16(record + 32)
    return entry
  })
}
