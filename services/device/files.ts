import type { DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { SharedFile } from './shared-file'

const EXPORT_FOLDER = 'export'
/** Where expo-document-picker puts its copy of a picked file. */
const PICKER_FOLDER = 'DocumentPicker'

export const readPickedFile = (asset: DocumentPickerAsset) =>
  new File(asset.uri).bytes()

function clearCacheFolder(name: string) {
  const folder = new Directory(Paths.cache, name)
  if (folder.exists) folder.delete()
}

export const clearPickedFiles = () => clearCacheFolder(PICKER_FOLDER)

export function clearCachedFiles() {
  clearPickedFiles()
  clearCacheFolder(EXPORT_FOLDER)
}

/** The file stays until the next launch, as the receiving app may read it late. */
export async function shareFile({ name, text, mimeType, uti }: SharedFile) {
  const file = new File(Paths.cache, EXPORT_FOLDER, name)
  file.create({ intermediates: true, overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType, UTI: uti })
}
