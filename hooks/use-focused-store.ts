import { useNavigation } from 'expo-router'
import { useMemo, useSyncExternalStore } from 'react'
import type { StoreApi } from 'zustand'

type Navigation = {
  isFocused(): boolean
  addListener(event: 'focus', listener: () => void): () => void
}

function followInFront<State>(store: StoreApi<State>, navigation: Navigation) {
  let shown = store.getState()
  return {
    read: () => (navigation.isFocused() ? (shown = store.getState()) : shown),
    subscribe(onChange: () => void) {
      const stops = [
        store.subscribe(onChange),
        navigation.addListener('focus', onChange),
      ]
      return () => stops.forEach((stop) => stop())
    },
  }
}

/** Follows a store only while the screen is in front, so that a tap redraws one screen. Leaving redraws none. */
export function useFocusedStore<State>(store: StoreApi<State>) {
  const navigation = useNavigation()
  const { subscribe, read } = useMemo(
    () => followInFront(store, navigation),
    [store, navigation],
  )
  return useSyncExternalStore(subscribe, read)
}
