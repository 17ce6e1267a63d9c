import {
  type CssAtRuleAST,
  type CssDeclarationAST,
  CssTypes,
  parse,
} from '@adobe/css-tools'
import { compile } from 'css-select'
import { parse as parseSelector, type Selector, SelectorType } from 'css-what'
import type { Element } from 'domhandler'

import { parsing } from '@/services/formats/refusal'

const OFF_THE_PAGE = '-\\d{4,}|-999|-\\d{3}r?em'

/** The values that hide text. The last three leave it to screen readers. */
const HIDING_VALUES = {
  display: 'none',
  visibility: 'hidden|collapse',
  'font-size': '0(?![.\\d])',
  opacity: '0(?![.\\d])',
  clip: 'rect\\(\\s*[01](?:px)?[ ,]+[01](?:px)?[ ,]+[01]\\b',
  left: OFF_THE_PAGE,
  top: OFF_THE_PAGE,
}

export type Property = keyof typeof HIDING_VALUES

/** Of two that set the same property, the one of greater weight or the later wins. */
export type Declaration = { property: Property; hides: boolean; weight: number }

export type Rule = Declaration & {
  matches: (element: Element) => boolean
  /** It cannot match in a document that lacks one of these classes, ids or values. */
  names: string[]
}

const HIDING = new RegExp(
  `(?:^|[\\s;{])(?:${Object.entries(HIDING_VALUES)
    .map(([property, values]) => `${property}\\s*:\\s*(?:${values})`)
    .join('|')})`,
  'i',
)

const WEIGHT = { tag: 1, class: 1e2, id: 1e4, inline: 1e6, important: 1e7 }

export const mayHide = (css: string) => HIDING.test(css)

function declarationOf(text: string, weight: number): Declaration[] {
  const property = text.split(':', 1)[0].trim().toLowerCase()
  if (!Object.keys(HIDING_VALUES).includes(property)) return []
  return [
    {
      property: property as Property,
      hides: mayHide(text),
      weight: weight + (/!\s*important/i.test(text) ? WEIGHT.important : 0),
    },
  ]
}

/** What a `style` attribute declares. */
export const inlineDeclarations = (style: string) =>
  style.split(';').flatMap((text) => declarationOf(text, WEIGHT.inline))

/** Any other query holds in some reading apps only. */
export const isAnyScreen = (media: string) =>
  /(?:^\s*$)|(?:^|,)\s*(?:only )?(?:all|screen)\s*(?:,|$)/i.test(media)

function weightOf(part: Selector) {
  if (part.type === SelectorType.Tag) return WEIGHT.tag
  if (part.type === SelectorType.Attribute)
    return part.name === 'id' ? WEIGHT.id : WEIGHT.class
  return part.type === SelectorType.Pseudo ? WEIGHT.class : 0
}

/** A pseudo-class may hang on a tap or on markup that is yet to come, so it is taken to match. */
function compileSelector(selector: string) {
  try {
    const [parts] = parseSelector(selector.replace(/epub\|/g, 'epub\\:'))
    if (parts.some(({ type }) => type === SelectorType.PseudoElement)) return
    const isPseudo = ({ type }: Selector) => type === SelectorType.Pseudo
    const any: Selector = { type: SelectorType.Universal, namespace: null }
    return {
      weight: parts.reduce((sum, part) => sum + weightOf(part), 0),
      names: parts.flatMap((part) =>
        part.type === SelectorType.Attribute && part.ignoreCase !== true
          ? [part.value]
          : [],
      ),
      isCertain: !parts.some(isPseudo),
      matches: compile([parts.map((part) => (isPseudo(part) ? any : part))]),
    }
  } catch {
    // A reading app, too, skips a selector that it cannot read.
    return undefined
  }
}

function rulesIn(
  nodes: (CssAtRuleAST | CssDeclarationAST)[],
  isCertain: boolean,
): Rule[] {
  return nodes.flatMap((node) => {
    if (node.type === CssTypes.media)
      return rulesIn(node.rules, isCertain && isAnyScreen(node.media))
    if (node.type === CssTypes.supports) return rulesIn(node.rules, false)
    if (node.type !== CssTypes.rule) return []
    const declarations = node.declarations.flatMap((part) =>
      'property' in part
        ? declarationOf(`${part.property}:${part.value}`, 0)
        : [],
    )
    if (declarations.length === 0) return []
    return node.selectors
      .flatMap((selector) => compileSelector(selector) ?? [])
      .flatMap((selector) =>
        declarations
          .filter(({ hides }) => !hides || (isCertain && selector.isCertain))
          .map((declaration) => ({
            ...declaration,
            weight: declaration.weight + selector.weight,
            matches: selector.matches,
            names: selector.names,
          })),
      )
  })
}

/** A rule that may not apply can show text but never hide it. */
export const parseRules = (css: string, isCertain: boolean) =>
  rulesIn(
    parsing(() => parse(css, { silent: true })).stylesheet.rules,
    isCertain,
  )
