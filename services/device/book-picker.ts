import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker'
import { Platform } from 'react-native'

import { logError } from '@/services/error-log'
import { MAX_FILE_BYTES } from '@/services/formats/limits'
import type { BookFile } from '@/services/import/book-file'
import { fail, type Outcome, succeed } from '@/services/outcome'

import { readPickedFile, removeCopyOf } from './files'

const BOOK_TYPES = ['text/plain', 'application/epub+zip', 'application/pdf']
/** Many of Android's file providers give an EPUB no better type. */
const UNTYPED = 'application/octet-stream'

const toHex = (hash: ArrayBuffer) =>
  Array.from(new Uint8Array(hash), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('')

function tryToRemoveCopy(asset: DocumentPickerAsset) {
  try {
    removeCopyOf(asset)
  } catch (error) {
    logError("remove the picker's copy", error)
  }
}

export async function pickBookFile(): Promise<
  Outcome<BookFile, 'cancelled' | 'file-too-large' | 'cannot-open'>
> {
  try {
    const picked = await getDocumentAsync({
      type: Platform.OS === 'android' ? [...BOOK_TYPES, UNTYPED] : BOOK_TYPES,
      // The picker would copy on the UI thread.
      copyToCacheDirectory: false,
      base64: false,
    })
    if (picked.canceled) return fail('cancelled')
    const [asset] = picked.assets
    try {
      if ((asset.size ?? 0) > MAX_FILE_BYTES) return fail('file-too-large')
      const bytes = await readPickedFile(asset)
      if (!bytes) return fail('file-too-large')
      const fingerprint = toHex(
        await digest(CryptoDigestAlgorithm.SHA256, bytes),
      )
      return succeed({ name: asset.name, bytes, fingerprint })
    } finally {
      tryToRemoveCopy(asset)
    }
  } catch (error) {
    logError('open the picked file', error)
    return fail('cannot-open')
  }
}
