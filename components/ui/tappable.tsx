import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  Text,
  type TextProps,
} from 'react-native'
import { twMerge } from 'tailwind-merge'

const DOUBLE_TAP = { ms: 300, distance: 40 }

/** Shared, since the second tap may land on a control that the first one revealed. */
let lastTap = { at: -Infinity, x: 0, y: 0, repeatable: false }

function acceptTap(
  { nativeEvent, timeStamp }: GestureResponderEvent,
  repeatable: boolean,
) {
  const tap = {
    // When the finger lifted, since a busy phone handles the second tap late.
    at: nativeEvent.timestamp ?? timeStamp,
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    repeatable,
  }
  const doubles =
    tap.at - lastTap.at < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP.distance
  if (doubles && !(repeatable && lastTap.repeatable)) return false
  lastTap = tap
  return true
}

/** One label from a row's texts, in the order shown, which is what voice control matches. */
export const spokenAs = (texts: (string | undefined)[]) =>
  texts.filter(Boolean).join('、 ')

export type TappableProps = Omit<PressableProps, 'onPress' | 'disabled'> & {
  label: string
  onPress: () => void
  disabled?: boolean
  /** For a stepper or a tick, which reveals nothing and so may be tapped fast. */
  repeatable?: boolean
}

/** Every control is one of these, so that none acts on the second half of a double tap. */
export function Tappable({
  label,
  onPress,
  repeatable = false,
  className,
  ...props
}: TappableProps) {
  return (
    <Pressable
      role='button'
      aria-label={label}
      className={twMerge('min-h-11 min-w-11 active:opacity-60', className)}
      onPress={(event) => acceptTap(event, repeatable) && onPress()}
      {...props}
    />
  )
}

type AreaProps = Omit<PressableProps, 'onPress'> & { onPress: () => void }

/** A larger target for a control nearby, which screen readers and keyboards use. */
export function TapArea({ onPress, ...props }: AreaProps) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={(event) => acceptTap(event, false) && onPress()}
      {...props}
    />
  )
}

type WordProps = Omit<TextProps, 'onPress' | 'className'> & {
  onPress: (pageY: number) => void
}

/** A word within running text. It is no link, or a screen reader would stop at each one. */
export function TapWord({ onPress, ...props }: WordProps) {
  return (
    <Text
      role='none'
      // It takes no class, and a card has a hundred of them.
      cssInterop={false}
      onPress={(event) =>
        acceptTap(event, false) && onPress(event.nativeEvent.pageY)
      }
      {...props}
    />
  )
}
