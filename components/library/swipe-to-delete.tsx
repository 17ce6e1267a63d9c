import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Button } from '@/components/ui/button'
import { commonCopy } from '@/constants/copy/common'

type Props = PropsWithChildren<{ onDelete: () => void }>

/** Hidden from screen readers and the keyboard, which delete from Book detail. */
export function SwipeToDelete({ onDelete, children }: Props) {
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _drag, { close }) => (
        <View aria-hidden className='pl-3'>
          <Button
            label={commonCopy.delete}
            tone='destructive'
            tabIndex={-1}
            className='flex-1 px-6'
            onPress={() => {
              close()
              onDelete()
            }}
          />
        </View>
      )}>
      {children}
    </Swipeable>
  )
}
