import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
} from 'react-native'
import { twMerge } from 'tailwind-merge'

const DOUBLE_TAP = { ms: 300, distance: 40 }

/** Shared, since the second tap may land on a control that the first one revealed. */
let lastTap = { at: -Infinity, x: 0, y: 0 }

function registerTap(
  { nativeEvent, timeStamp }: GestureResponderEvent,
  once: boolean,
) {
  const tap = {
    // When the finger lifted, since a busy phone handles the second tap late.
    at: nativeEvent.timestamp ?? timeStamp,
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
  }
  const repeats =
    tap.at - lastTap.at < DOUBLE_TAP.ms &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP.distance
  if (once && repeats) return false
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
  /** Ignores the second half of a double tap. */
  once?: boolean
}

export function Tappable({
  label,
  onPress,
  once = false,
  className,
  ...props
}: TappableProps) {
  return (
    <Pressable
      role='button'
      aria-label={label}
      className={twMerge('min-h-11 min-w-11 active:opacity-60', className)}
      onPress={(event) => registerTap(event, once) && onPress()}
      {...props}
    />
  )
}
