import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'

/** Makes the next pick give this file, copied into the cache as the real picker does. */
export function offerFile(name, content, size = content.length) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy')
  copy.create({ intermediates: true })
  copy.write(content)
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, size, uri: copy.uri }],
  })
  return copy
}
