import { Parser } from 'htmlparser2'

import { type Archive, readEntry } from '@/services/formats/epub/archive'
import {
  isAnyScreen,
  mayHide,
  parseRules,
  type Rule,
} from '@/services/formats/epub/style-rules'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { MAX_STYLE_BYTES } from '@/services/formats/limits'
import type { Checkpoint } from '@/services/pacing'

/** Most sheets hide nothing, and are never parsed. */
export type StyleSheet = { hiding: Rule[]; allRules: () => Rule[] }

/** A sheet's address or its text, and whether every reading app applies it. */
type Source = { href?: string; css: string; isCertain: boolean }

const IMPORT = /@import\s+(?:url\(\s*)?["']?([^"')\s;]+)["']?\s*\)?([^;]*);/gi

function toSheet(css: string, isCertain: boolean): StyleSheet {
  let rules: Rule[] | undefined
  const allRules = () => (rules ??= parseRules(css, isCertain))
  return {
    hiding: mayHide(css) ? allRules().filter(({ hides }) => hides) : [],
    allRules,
  }
}

/** The sheets that a document's head links to or holds, in order. */
function sourcesIn(markup: string) {
  const sources: Source[] = []
  let open: Source | undefined
  new Parser(
    {
      onopentag(tag, { href, media = '', rel = '' }) {
        const isCertain = isAnyScreen(media) && !/alternate/i.test(rel)
        if (tag === 'style') sources.push((open = { css: '', isCertain }))
        else if (tag === 'link' && /\.css$/i.test(href))
          sources.push({ href, css: '', isCertain })
      },
      ontext(text) {
        if (open) open.css += text
      },
      onclosetag: () => (open = undefined),
    },
    { recognizeSelfClosing: true },
  ).end(
    markup.slice(
      0,
      Math.max(0, markup.slice(0, MAX_STYLE_BYTES).search(/<body/i)),
    ),
  )
  return sources
}

/** Gives the sheets that hold in each document, reading a linked one only once. */
export function createSheetReader(archive: Archive) {
  const read = new Map<string, StyleSheet[]>()

  async function sheetsOf(
    sources: Source[],
    base: string,
    checkpoint: Checkpoint,
  ): Promise<StyleSheet[]> {
    const sheets = new Set<StyleSheet>()
    for (const { href, css: own, isCertain } of sources) {
      const file = href === undefined ? undefined : archive(href, base)
      if (file && file.size > MAX_STYLE_BYTES) continue
      const key = `${isCertain} ${file?.name ?? own}`
      if (!read.has(key)) {
        // Ends a circle of imports.
        read.set(key, [])
        const css = file ? await readEntry(file, checkpoint) : own
        const imports = Array.from(css.matchAll(IMPORT), ([, href, media]) => ({
          href,
          css: '',
          isCertain: isCertain && isAnyScreen(media),
        }))
        read.set(key, [
          ...(await sheetsOf(imports, file?.name ?? base, checkpoint)),
          toSheet(css, isCertain),
        ])
      }
      for (const sheet of read.get(key) ?? []) sheets.add(sheet)
    }
    return [...sheets]
  }

  return (markup: string, { name }: ZipEntry, checkpoint: Checkpoint) =>
    sheetsOf(sourcesIn(markup), name, checkpoint)
}
