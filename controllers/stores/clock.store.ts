import { createStore } from 'zustand'

import { localDate } from '@/services/study/days'

const read = () => {
  const now = new Date()
  return { now, today: localDate(now) }
}

/** The time that screens show, so that they all turn over together at midnight. */
export const clockStore = createStore(read)

export const clockActions = {
  tick() {
    clockStore.setState(read())
    return clockStore.getState().now
  },
}
