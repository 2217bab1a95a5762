// Google's editor stores formatted descriptions as HTML. The app's notes are plain text.

const MARKUP = /<\/?(a|b|blockquote|br|div|em|h[1-6]|html-blob|i|li|ol|p|span|strong|table|u|ul)(\s[^<>]*)?\/?>/i;

const NAMED_ENTITIES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' }));

function convertHtmlToText(html: string): string {
  return html
    .replace(/<a\s[^<>]*href="([^"]*)"[^<>]*>([^<>]*)<\/a>/gi, (_link, url: string, label: string) =>
      url.includes(label) ? url : `${label} (${url})`,
    )
    .replace(/<li(\s[^<>]*)?>/gi, '• ')
    .replace(/<br\s*\/?>|<\/(div|h[1-6]|li|p|tr)>/gi, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(?:#(\d{1,6})|(\w+));/g, (entity, codePoint: string | undefined, name: string) =>
      codePoint === undefined ? (NAMED_ENTITIES.get(name) ?? entity) : String.fromCodePoint(Number(codePoint)),
    );
}

export function toNotes(description: string): string | null {
  const notes = (MARKUP.test(description) ? convertHtmlToText(description) : description).trim();
  return notes === '' ? null : notes;
}

/** Escapes notes that Google would render as HTML, so that they appear as typed. `toNotes` is the inverse. */
export function toDescription(notes: string | null): string | null {
  if (notes === null || !MARKUP.test(notes)) return notes;
  const escapedNotes = notes.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<p>${escapedNotes.replaceAll('\n', '<br>')}</p>`;
}
