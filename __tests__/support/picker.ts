import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'

/** Makes the next pick give this file: on iOS the system's copy, on Android the reader's own. */
export function offerFile(name, content, size = content.length) {
  const picked = new File(Paths.document, 'picked', 'file')
  picked.create({ intermediates: true, overwrite: true })
  picked.write(content)
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, size, uri: picked.uri }],
  })
  return picked
}
