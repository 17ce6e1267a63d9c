import { Text, View } from 'react-native'
import { tv } from 'tailwind-variants'

const look = tv({
  slots: { box: 'rounded-full px-2.5 py-1', text: 'text-sm font-medium' },
  variants: {
    tone: {
      gray: { box: 'bg-gray-100', text: 'text-gray-700' },
      blue: { box: 'bg-blue-100', text: 'text-blue-800' },
      amber: { box: 'bg-amber-100', text: 'text-amber-900' },
      green: { box: 'bg-green-100', text: 'text-green-800' },
    },
  },
})

type Props = { text: string; tone?: keyof typeof look.variants.tone }

export function Badge({ text, tone = 'gray' }: Props) {
  const classes = look({ tone })
  return (
    <View className={classes.box()}>
      <Text className={classes.text()}>{text}</Text>
    </View>
  )
}
