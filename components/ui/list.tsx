import { FlashList, type FlashListProps } from '@shopify/flash-list'

import { Divider } from './row'
import { Caption } from './text'

/** A filtered list starts from its top, not from a row that it happened to keep. */
const UNANCHORED = { disabled: true }

export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  )
}

export function ListNote({ text }: { text: string }) {
  return (
    <>
      <Caption className='px-4 py-3'>{text}</Caption>
      <Divider />
    </>
  )
}
