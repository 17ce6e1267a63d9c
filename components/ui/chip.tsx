import { ScrollView, Text, View } from 'react-native'
import { tv } from 'tailwind-variants'

import { Tappable, type TappableProps } from './tappable'

const look = tv({
  slots: {
    box: 'max-w-56 items-center justify-center rounded-full border px-3',
    text: 'text-sm font-medium',
  },
  variants: {
    selected: {
      true: { box: 'border-blue-600 bg-blue-100', text: 'text-blue-800' },
      false: { box: 'border-gray-100 bg-gray-100', text: 'text-gray-700' },
    },
  },
})

type ChipProps = TappableProps & { text: string; selected: boolean }

export function Chip({ text, selected, ...props }: ChipProps) {
  const classes = look({ selected })
  return (
    <Tappable
      role='checkbox'
      aria-checked={selected}
      className={classes.box()}
      {...props}>
      <Text numberOfLines={1} className={classes.text()}>
        {text}
      </Text>
    </Tappable>
  )
}

type GroupProps<Value> = {
  label: string
  options: { value: Value; text: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function ChipGroup<Value>(props: GroupProps<Value>) {
  return (
    <View role='radiogroup' aria-label={props.label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        contentContainerClassName='gap-2 px-4'>
        {props.options.map(({ value, text }) => (
          <Chip
            key={`${value}`}
            role='radio'
            label={text}
            text={text}
            selected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </ScrollView>
    </View>
  )
}
