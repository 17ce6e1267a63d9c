import { Element } from 'domhandler'

import {
  type Declaration,
  inlineDeclarations,
  mayHide,
  type Property,
} from '@/services/formats/epub/style-rules'
import type { StyleSheet } from '@/services/formats/epub/style-sheet'
import { remembered } from '@/services/formats/remembered'

/** An element inside can set these again, and so be seen. */
const INHERITED: Property[] = ['visibility', 'font-size']
/** A heading may be hidden only to show a picture of it, and a page until a script has run. */
const NEVER_HIDDEN = /^(?:h\d|html|body)$/
/** Such a page may be a picture, with the words that it shows laid over it unseen. */
const FIXED_LAYOUT = /<meta [^>]*content=["'][^"']*width ?= ?\d/
const HEAD_LENGTH = 2_000
const SHOWN: Property[] = []

const hidesByItself = remembered(mayHide)

/** Follows a parser through one document, and tells which elements its styles hide. */
export function createCascade(sheets: StyleSheet[], markup: string) {
  const hiding = sheets
    .flatMap((sheet) => sheet.hiding)
    .filter(({ names }) => names.every((name) => markup.includes(name)))
  if (hiding.length === 0 && !markup.includes('style=')) return undefined
  if (FIXED_LAYOUT.test(markup.slice(0, HEAD_LENGTH))) return undefined
  let element = new Element('', {})
  const outer: Property[][] = []
  let hiddenBy = SHOWN

  function resolve(style: string): Property[] {
    const winners = new Map<Property, Declaration>()
    for (const declaration of [
      ...sheets.flatMap(({ allRules }) =>
        allRules().filter(({ matches }) => matches(element)),
      ),
      ...inlineDeclarations(style),
    ])
      if (
        declaration.weight >= (winners.get(declaration.property)?.weight ?? 0)
      )
        winners.set(declaration.property, declaration)
    return [
      ...hiddenBy.filter((property) => !winners.has(property)),
      ...[...winners.values()].flatMap(({ property, hides }) =>
        hides ? [property] : [],
      ),
    ]
  }

  return {
    /** Whether the text right inside this element is hidden. */
    enter(tag: string, attributes: Record<string, string>): boolean {
      const child = new Element(tag, attributes)
      child.parent = element
      child.prev = element.lastChild
      element.children.push(child)
      element = child
      outer.push(hiddenBy)
      const { style = '' } = attributes
      const mayChange =
        hiddenBy.length > 0
          ? hiddenBy.every((property) => INHERITED.includes(property))
          : (hiding.some(({ matches }) => matches(child)) ||
              hidesByItself(style)) &&
            !NEVER_HIDDEN.test(tag)
      if (mayChange) hiddenBy = resolve(style)
      return hiddenBy.length > 0
    },
    leave() {
      element.children = []
      element = element.parent as Element
      hiddenBy = outer.pop() ?? SHOWN
    },
  }
}
