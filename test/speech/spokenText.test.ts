import { cleanSpokenText } from '../../src/speech/cleanSpokenText';
import { detectLanguage } from '../../src/speech/detectLanguage';

test.each([
  ['Book at https://www.ferry.test/tickets?day=2&seat=4.', 'Book at ferry.test.'],
  ['See (www.ferry.test/map) first.', 'See (ferry.test) first.'],
  ['https://ferry.test/tickets', ''],
  ['We made it 🎉👩🏽‍🚀🇬🇧❤️ at last.', 'We made it at last.'],
  ['It sank.[12]', 'It sank.'],
  ['It sank.¹²', 'It sank.'],
  ['The deck is 40 m² [roughly].', 'The deck is 40 m² [roughly].'],
])('cleanSpokenText turns %j into %j', (sentence, expectedText) => {
  expect(cleanSpokenText(sentence)).toBe(expectedText);
});

describe('detectLanguage', () => {
  test('prefers the text to the declared language', () => {
    expect(detectLanguage('Der alte Leuchtturm wird zu einer Bücherei.', 'en-US')).toBe('de');
  });

  test('uses the declared language for a very short text', () => {
    expect(detectLanguage('Migrants', 'de_DE')).toBe('de');
  });

  test('uses a declared language that the detector does not know', () => {
    const text = 'Pemerintah akan membangun jembatan baru di kota itu pada tahun depan.';

    expect(detectLanguage(text, 'id')).toBe('id');
  });

  test('ignores a declared language that does not exist', () => {
    expect(detectLanguage('Le vieux phare devient une bibliothèque.', 'Français')).toBe('fr');
  });
});
