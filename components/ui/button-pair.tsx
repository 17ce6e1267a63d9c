import { View } from 'react-native'

import { Button, type ButtonProps } from './button'

type Props = { secondary: ButtonProps; primary: ButtonProps }

/** Splits 1:2, but gives a long secondary label the room that it needs. */
export function ButtonPair({ secondary, primary }: Props) {
  return (
    <View className='flex-row gap-3'>
      <Button
        tone='secondary'
        className='min-w-[32%] max-w-[50%] px-3'
        {...secondary}
      />
      <Button className='flex-1' {...primary} />
    </View>
  )
}
