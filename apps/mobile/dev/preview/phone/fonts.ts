const FONT_URLS = import.meta.glob<string>('../../../assets/fonts/*', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, as the phones do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
      document.fonts.add(await new FontFace(family, `url(${url})`, { weight: '1 1000' }).load());
    }),
  );
}
