import { removeDownloadLinks } from '../../../src/sync/clients/freshRssText';
import { authorSchema, titleSchema } from '../../../src/sync/clients/wireSchemas';

test.each([
  ['Boats， bikes ＆ news／views？', 'Boats, bikes & news/views?'],
  ['Calder； Moss', 'Calder; Moss'],
  ['渡轮，准时吗？R＆D', '渡轮，准时吗？R&D'],
])('reads "%s" as "%s" in a title or an author', (text, expectedText) => {
  expect([titleSchema.parse(text), authorSchema.parse(text)]).toEqual([expectedText, expectedText]);
});

test('removes the download link after an enclosure', () => {
  const html = '<audio src="a.mp3"></audio> <a download="" href="a.mp3">💾</a>';

  expect(removeDownloadLinks(html)).toBe('<audio src="a.mp3"></audio>');
});
