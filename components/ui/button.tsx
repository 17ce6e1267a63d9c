import { Text } from 'react-native'
import { tv } from 'tailwind-variants'

import { Tappable, type TappableProps } from './tappable'

const look = tv({
  slots: {
    box: 'min-h-12 items-center justify-center rounded-2xl px-2 py-1.5',
    text: 'text-center text-base font-semibold leading-tight',
  },
  variants: {
    tone: {
      primary: { box: 'bg-blue-600', text: 'text-white' },
      secondary: { box: 'bg-gray-200', text: 'text-gray-900' },
      tinted: { box: 'bg-blue-50', text: 'text-blue-700' },
      destructive: { box: 'bg-red-600', text: 'text-white' },
    },
    small: { true: { box: 'min-h-11 rounded-xl', text: 'text-sm' } },
    disabled: { true: { box: 'bg-gray-100', text: 'text-gray-400' } },
  },
})

export type ButtonProps = TappableProps & {
  tone?: keyof typeof look.variants.tone
  small?: boolean
  /** A second, smaller line. */
  detail?: string
}

export function Button({
  label,
  detail,
  tone = 'primary',
  small,
  className,
  ...props
}: ButtonProps) {
  const { box, text } = look({ tone, small, disabled: props.disabled })
  return (
    <Tappable
      label={detail ? `${label} ${detail}` : label}
      className={box({ className })}
      {...props}>
      <Text className={text()}>{label}</Text>
      {detail !== undefined && (
        <Text className={text({ className: 'text-sm font-normal' })}>
          {detail}
        </Text>
      )}
    </Tappable>
  )
}
