import type { DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { MAX_FILE_BYTES } from '@/services/formats/limits'

import { clearErrors } from './error-file'
import { readInChunks } from './read-file'
import type { SharedFile } from './shared-file'

const EXPORT_FOLDER = 'export'
const PICKED_FOLDER = 'DocumentPicker'

/** Undefined for a file that turns out to be over the limit. */
export async function readPickedFile({ uri }: DocumentPickerAsset) {
  const picked = new File(uri)
  if (Platform.OS !== 'android') return readInChunks(picked)

  // Opening a cloud file waits for its download, which `copy` does off this thread.
  const copy = new File(Paths.cache, PICKED_FOLDER, 'book')
  copy.parentDirectory.create({ idempotent: true })
  await picked.copy(copy, { overwrite: true })
  if (copy.size > MAX_FILE_BYTES) return undefined
  // A provider that streams through a pipe has no size, so `copy` takes nothing from it.
  return copy.size > 0 ? readInChunks(copy) : picked.bytes()
}

function clearCacheFolder(name: string) {
  const folder = new Directory(Paths.cache, name)
  if (folder.exists) folder.delete()
}

/** iOS hands over a copy. On Android the picked file is the reader's own. */
export function removeCopyOf({ uri }: DocumentPickerAsset) {
  if (Platform.OS === 'android') clearCacheFolder(PICKED_FOLDER)
  else new File(uri).delete()
}

export function clearLeftoverCopies() {
  clearCacheFolder(PICKED_FOLDER)
  clearCacheFolder(EXPORT_FOLDER)
}

export function clearCachedFiles() {
  clearLeftoverCopies()
  clearErrors()
}

/** The file stays until the next launch, as the receiving app may read it late. */
export async function shareFile({ name, text, mimeType, uti }: SharedFile) {
  const file = new File(Paths.cache, EXPORT_FOLDER, name)
  file.create({ intermediates: true, overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType, UTI: uti })
}
