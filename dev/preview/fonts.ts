const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

const SCRIPT_RANGES = {
  Devanagari: 'U+900-97F',
  Bengali: 'U+980-9FF',
  Tamil: 'U+B80-BFF',
  Telugu: 'U+C00-C7F',
  Kannada: 'U+C80-CFF',
  Malayalam: 'U+D00-D7F',
};

/** Registers each font under its file name, as the native projects do. The browser fetches one on first use. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(FONT_URLS)) {
    const fontFamily = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    // A phone falls back to a system font for the other scripts, which a computer may not have.
    for (const [script, unicodeRange] of Object.entries(SCRIPT_RANGES)) {
      const fallbackUrl = FONT_URLS[path.replace(/\w+(?=-\w+\.ttf$)/, `NotoSans${script}`)];
      document.fonts.add(
        new FontFace(fontFamily, `url(${fallbackUrl})`, { unicodeRange: `${unicodeRange}, U+200C-200D` }),
      );
    }
    document.fonts.add(new FontFace(fontFamily, `url(${url})`));
  }
}
