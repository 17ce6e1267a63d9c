import type { BottomTabBarButtonProps } from 'expo-router/js-tabs'

import { Tappable } from './tappable'

/** The tab bar appears where a closing screen's footer was, under a second tap. */
export function TabButton(props: BottomTabBarButtonProps) {
  const { role, style, onPress, children } = props
  return (
    <Tappable
      role={role}
      label={props['aria-label'] ?? ''}
      aria-selected={props['aria-selected']}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props['aria-label']}
      style={style}
      onPress={onPress as () => void}>
      {children}
    </Tappable>
  )
}
