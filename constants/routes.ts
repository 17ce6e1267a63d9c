import type { Href } from 'expo-router'

import type { ListKind } from '@/services/study/lists'

function withQuery(path: string, params: Record<string, unknown>) {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join('&')
  return query === '' ? path : `${path}?${query}`
}

export const ROUTES = {
  library: '/',
  review: '/review',
  levelCheck: '/level-check',
  import: '/import',
  export: '/export',
  credits: '/credits',
  book: (id: string) => `/book/${id}`,
  currentChapter: (id: string) => `/book/${id}/current-chapter`,
  details: (id: string) => `/book/${id}/details`,
  search: (id: string) => `/book/${id}/search`,
  unrecognised: (id: string) => `/book/${id}/unrecognised`,
  /** With no chapter, these two are for the whole book. */
  preview: (id: string, chapter?: number, list?: ListKind) =>
    withQuery(`/book/${id}/preview`, { chapter, list }),
  study: (id: string, chapter?: number) =>
    withQuery(`/book/${id}/study`, { chapter }),
} satisfies Record<string, Href | ((id: string) => Href)>
