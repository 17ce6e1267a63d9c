import { View } from 'react-native'

import { Card } from './card'
import { Caption, Figure } from './text'

type Props = { items: { label: string; value: string }[] }

/** A few numbers side by side. */
export function Figures({ items }: Props) {
  return (
    <Card className='flex-row flex-wrap'>
      {items.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role='group'
          aria-label={`${label} ${value}`}
          className='grow items-center gap-1'>
          <Figure>{value}</Figure>
          <Caption>{label}</Caption>
        </View>
      ))}
    </Card>
  )
}
