import { toDescription, toNotes } from '@/api/google-calendar/description';

test.each([
  ['formatting and line breaks', '<b>Agenda</b><br>Q&amp;A&nbsp;&#39;27', "Agenda\nQ&A '27"],
  ['a list', '<ul><li>Rice</li><li>Jaggery</li></ul>', '• Rice\n• Jaggery'],
  ['a labelled link', '<a href="https://example.com/a">Join</a>', 'Join (https://example.com/a)'],
  ['a bare link', '<a href="https://example.com">example.com</a>', 'https://example.com'],
  ['plain text with angle brackets', 'Rao <rao@example.com> & co', 'Rao <rao@example.com> & co'],
  ['markup without text', '<br>', null],
])('toNotes converts %s', (_description, description, expectedNotes) => {
  expect(toNotes(description)).toBe(expectedNotes);
});

test('toDescription escapes notes that contain markup', () => {
  expect(toDescription('Use <b> & <i>')).toBe('<p>Use &lt;b&gt; &amp; &lt;i&gt;</p>');
});

test.each(['1 < 2 &amp; 3 > 2', '<a href="x">y</a>\n&lt;', 'नारियल\n\nफूल'])(
  'notes %j survive a round trip',
  (notes) => {
    expect(toNotes(toDescription(notes))).toBe(notes);
  },
);
