import { useMemo } from 'react'

import { keyExpressions } from '@/services/study/lists'

import type { Scope } from './use-scope'

export const useKeyExpressions = ({ content, source, reader }: Scope) =>
  useMemo(
    () => keyExpressions(content, source.chapterIndex, reader),
    [content, source, reader],
  )
