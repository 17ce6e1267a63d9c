import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { clockActions, clockStore } from '@/controllers/stores/clock.store'

const TICK_MS = 10_000

/** Ticks on the wall clock's own marks, so that one tick falls on midnight. */
export function useRunningClock() {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    function tick() {
      clearTimeout(timer)
      const now = clockActions.tick().getTime()
      timer = setTimeout(tick, TICK_MS - (now % TICK_MS))
    }
    tick()
    const waking = AppState.addEventListener('change', tick)
    return () => {
      clearTimeout(timer)
      waking.remove()
    }
  }, [])
}

export const useToday = () => useStore(clockStore, ({ today }) => today)
