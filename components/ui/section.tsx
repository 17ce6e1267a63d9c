import { Children, Fragment, type PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Divider } from './row'
import { SectionTitle } from './text'

/** A card of rows. Without any, it takes no room. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const rows = Children.toArray(children)
  if (rows.length === 0) return null
  return (
    <View className='gap-2'>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View className='overflow-hidden rounded-xl bg-white'>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
