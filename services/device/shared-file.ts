export type SharedFile = {
  name: string
  text: string
  mimeType: string
  uti: string
}
