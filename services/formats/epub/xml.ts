import { XMLParser } from 'fast-xml-parser'

import { MAX_OUTLINE_DEPTH } from '@/services/formats/limits'
import { parsing } from '@/services/formats/refusal'

/** Children are arrays under their tag name; attributes start with "@". */
export type XmlNode = { [key: string]: XmlNode[] | string | undefined }

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  // The title "1984" must not become a number.
  parseTagValue: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  maxNestedTags: 2 * MAX_OUTLINE_DEPTH,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
})

export const parseXml = (xml: string): XmlNode =>
  parsing(() => parser.parse(xml))

export function childrenOf(node: XmlNode | undefined, tag: string): XmlNode[] {
  const children = node?.[tag]
  return Array.isArray(children) ? children : []
}

/** The outermost elements with this tag, at any depth. */
export const findAll = (node: XmlNode, tag: string): XmlNode[] =>
  Object.keys(node).flatMap((key) =>
    key === tag
      ? childrenOf(node, key)
      : childrenOf(node, key).flatMap((child) => findAll(child, tag)),
  )

export function attribute(node: XmlNode | undefined, name: string): string {
  const value = node?.[`@${name}`]
  return typeof value === 'string' ? value : ''
}

export function textOf(node: XmlNode | undefined): string {
  const value = node?.['#text']
  return typeof value === 'string' ? value : ''
}
