import maps from '@/assets/character-maps.json'

const BASE64: Record<string, string | undefined> = maps

/** Gives pdf.js the maps that a Japanese font needs when the file does not embed it. */
export class BundledCharacterMaps {
  async fetch({ name }: { name: string }) {
    const map = BASE64[name]
    if (!map) throw new Error(`The character map ${name} is not bundled`)
    return {
      cMapData: Uint8Array.from(atob(map), (byte) => byte.charCodeAt(0)),
      isCompressed: true,
    }
  }
}
