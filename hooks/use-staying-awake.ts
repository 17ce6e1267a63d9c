import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'

import { logError } from '@/services/error-log'

const noteRefusal = (error: unknown) => logError('keep the screen on', error)

/** Android stops timers when the screen locks, and long work waits on timers. */
export function useStayingAwake(isWorking: boolean) {
  const tag = useId()
  useEffect(() => {
    if (!isWorking) return
    const isHeld = activateKeepAwakeAsync(tag).then(() => true, noteRefusal)
    return () => {
      isHeld.then((held) => held && deactivateKeepAwake(tag)).catch(noteRefusal)
    }
  }, [isWorking, tag])
}
