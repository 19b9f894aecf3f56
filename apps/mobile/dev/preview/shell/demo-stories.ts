// Inlined as data URLs, so that they load while the browser is offline.
const DEMO_STORY_URLS = import.meta.glob<string>('../../demo-stories/*.epub', {
  query: '?inline',
  import: 'default',
  eager: true,
});

export function loadDemoStories(): Promise<File[]> {
  return Promise.all(
    Object.entries(DEMO_STORY_URLS).map(async ([path, url]) => {
      const response = await fetch(url);
      return new File([await response.blob()], path.slice(path.lastIndexOf('/') + 1));
    }),
  );
}
