import type { DocumentPickerAsset } from 'expo-document-picker'

import type { SharedFile } from './shared-file'

export async function readPickedFile({ file, uri }: DocumentPickerAsset) {
  URL.revokeObjectURL(uri)
  if (file === undefined) throw new Error('The picker gave no file')
  return new Uint8Array(await file.arrayBuffer())
}

// A browser leaves no copies behind.
export function removeCopyOf() {}
export function clearLeftoverCopies() {}
export function clearCachedFiles() {}

export async function shareFile({ name, text, mimeType }: SharedFile) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000)
}
