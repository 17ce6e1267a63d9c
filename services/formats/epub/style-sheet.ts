import {
  type CssAtRuleAST,
  type CssDeclarationAST,
  CssTypes,
  parse,
} from '@adobe/css-tools'
import { Parser } from 'htmlparser2'

import { type Archive, readEntry } from '@/services/formats/epub/archive'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { MAX_STYLE_BYTES } from '@/services/formats/limits'
import { parsing } from '@/services/formats/refusal'
import type { Checkpoint } from '@/services/pacing'

/** Whether each plain selector, such as ".note" or "p.note", hides its text. */
export type StyleSheet = Map<string, boolean>

const PLAIN_SELECTOR = /^[a-z\d]*[.#][\w-]+$/i
const HIDES =
  /display:\s*none|visibility:\s*hidden|clip:\s*rect\(\s*[01](?:px)?[ ,]+[01]|(?:^|;)\s*left:\s*-\d{3,}/i
const SHOWS = /(?:display|visibility):/i

/** For an element's own style. The last two ways leave text to screen readers. */
export const hidesText = (declarations: string) => HIDES.test(declarations)

/** A rule under `@media` may not apply, so it can show text but never hide it. */
function parseStyleSheet(css: string): StyleSheet {
  const sheet: StyleSheet = new Map()
  if (!hidesText(css.replace(/\{/g, ';'))) return sheet
  function visit(
    rules: (CssAtRuleAST | CssDeclarationAST)[],
    isConditional: boolean,
  ) {
    for (const rule of rules) {
      if (rule.type === CssTypes.media) visit(rule.rules, true)
      if (rule.type !== CssTypes.rule) continue
      const style = rule.declarations
        .map((part) =>
          'property' in part ? `${part.property}:${part.value}` : '',
        )
        .join(';')
      const hides = hidesText(style)
      if (hides ? isConditional : !SHOWS.test(style)) continue
      for (const selector of rule.selectors)
        if (PLAIN_SELECTOR.test(selector)) sheet.set(selector, hides)
    }
  }
  visit(parsing(() => parse(css, { silent: true })).stylesheet.rules, false)
  return sheet
}

/** The sheets that a document's head links to, and those that it holds. */
function stylesIn(markup: string) {
  const links: string[] = []
  let own = ''
  let isInStyle = false
  new Parser(
    {
      onopentag(tag, { href }) {
        isInStyle = tag === 'style'
        if (tag === 'link' && /\.css$/i.test(href)) links.push(href)
      },
      ontext: (text) => (own += isInStyle ? text : ''),
      onclosetag: () => (isInStyle = false),
    },
    { recognizeSelfClosing: true },
  ).end(
    markup.slice(
      0,
      Math.max(0, markup.slice(0, MAX_STYLE_BYTES).search(/<body/i)),
    ),
  )
  return { links, own }
}

/** Gives the rules that hold in each document, reading a linked sheet only once. */
export function createSheetReader(archive: Archive) {
  const read = new Map<ZipEntry, StyleSheet>()
  return async (
    markup: string,
    { name }: ZipEntry,
    checkpoint: Checkpoint,
  ): Promise<StyleSheet> => {
    const { links, own } = stylesIn(markup)
    const files = links
      .flatMap((href) => archive(href, name) ?? [])
      .filter(({ size }) => size <= MAX_STYLE_BYTES)
    for (const file of files)
      if (!read.has(file))
        read.set(file, parseStyleSheet(await readEntry(file, checkpoint)))
    return new Map(
      [
        ...files.map((file) => read.get(file) ?? []),
        parseStyleSheet(own),
      ].flatMap((sheet) => [...sheet]),
    )
  }
}

/** Hidden by one of an element's selectors, and shown by none. */
export function isHiddenBy(
  sheet: StyleSheet,
  tag: string,
  { id, class: classes }: Record<string, string | undefined>,
): boolean {
  if (sheet.size === 0) return false
  const verdicts = [
    `#${id}`,
    ...(classes?.split(/\s+/) ?? []).map((name) => `.${name}`),
  ].flatMap((selector) => [sheet.get(selector), sheet.get(tag + selector)])
  return verdicts.includes(true) && !verdicts.includes(false)
}
