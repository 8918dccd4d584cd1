import { detectLanguage } from '../../src/articles/detectLanguage';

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

test('keeps the expected language for a short text that quotes another', () => {
  expect(detectLanguage('Der Film Tales from the Harbor kommt mit Ton und Musik.', 'de')).toBe(
    'de',
  );
});
