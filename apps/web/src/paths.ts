/** The API shares this origin, and owns `/account`, `/stats` and `/stories`. */
export const PATHS = {
  library: '/',
  story: '/story/:storyId',
  stats: '/reading-stats',
  settings: '/settings',
} as const;
