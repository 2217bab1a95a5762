const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file name, as the native projects do. The browser fetches one on first use. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(FONT_URLS)) {
    const fontFamily = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    document.fonts.add(new FontFace(fontFamily, `url(${url})`));
  }
}
