/** Lady Catherine de Bourgh, Ludwig van Beethoven. */
const PARTICLES = 'da de del della der des di du la le van von'.split(' ')
/** What is left of a name that the author has blanked out: the ——shire militia. */
const ENDINGS = 'borough ford shire ton'.split(' ')
export const NAME_PARTS = new Set([...PARTICLES, ...ENDINGS])

const BLANK = /(?:--|[–—―⸺⸻])$/
/** The English la is a cry. Before any word it is French, in a name or not. */
const OPENS_NAME = new RegExp(
  `(?:(?:${PARTICLES.join('|')}) ){1,2}(?:[dl]['’])?(?!I\\b)[A-ZÀ-Þ]|la [a-z]`,
  'y',
)

/** Whether the word can stand in a name, though in lower case. */
export const mayBeNamePart = (spelling: string) => NAME_PARTS.has(spelling)

/** Whether such a word does so at this place. */
export function isNamePart(text: string, offset: number) {
  if (ENDINGS.some((ending) => text.startsWith(ending, offset)))
    return BLANK.test(text.substring(offset - 2, offset))
  OPENS_NAME.lastIndex = offset
  return OPENS_NAME.test(text)
}
