import { Children, Fragment, type PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Divider } from './row'
import { SectionTitle } from './text'

/** A card of rows. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View className='gap-2'>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View className='overflow-hidden rounded-xl bg-white'>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
