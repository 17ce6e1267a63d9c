import { useIsFocused } from 'expo-router'
import { useMemo } from 'react'
import { type StoreApi, useStore } from 'zustand'

/** Follows a store only while the screen is in front, so that a tap redraws one screen. */
export function useFocusedStore<State>(store: StoreApi<State>) {
  const focused = useIsFocused()
  const frozen = useMemo(
    () => (focused ? undefined : store.getState()),
    [focused, store],
  )
  return useStore(store, (live) => frozen ?? live)
}
