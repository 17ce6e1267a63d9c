import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useDeferredValue } from 'react'

import { Divider } from './row'
import { Caption } from './text'

/** A filtered list starts from its top, not from a row that it happened to keep. */
const UNANCHORED = { disabled: true }

/** By default a screenful takes five rounds of drawing and measuring. */
const IN_ONE_ROUND = { initialDrawBatchSize: 12 }

const DRAW_AHEAD = 250

export function List<Item>(props: FlashListProps<Item>) {
  // The rows out of view wait until those in view are painted.
  const drawDistance = useDeferredValue(DRAW_AHEAD, 0)
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={UNANCHORED}
      overrideProps={IN_ONE_ROUND}
      drawDistance={drawDistance}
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
