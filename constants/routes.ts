import type { Href } from 'expo-router'

const withChapter = (path: string, chapterIndex?: number) =>
  chapterIndex === undefined ? path : `${path}?chapter=${chapterIndex}`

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
  preview: (id: string, chapterIndex?: number) =>
    withChapter(`/book/${id}/preview`, chapterIndex),
  study: (id: string, chapterIndex?: number) =>
    withChapter(`/book/${id}/study`, chapterIndex),
} satisfies Record<string, Href | ((id: string) => Href)>
