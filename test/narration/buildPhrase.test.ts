import { buildPhrase, translatePhrase } from '../../src/narration/phrases/buildPhrase';
import { NOTES } from '../../src/narration/phrases/notes';

test('returns the words of a translated language', () => {
  expect(buildPhrase(NOTES.excerpt, 'de')).toEqual({
    text: 'Das war nur ein Auszug des Artikels.',
    language: 'de',
  });
});

test('returns a tone for any other language', () => {
  expect(buildPhrase(NOTES.excerpt, 'ja')).toEqual({ text: '', tone: 'cue', language: 'ja' });
});

test('inserts a value as plain text', () => {
  expect(translatePhrase({ en: 'From {name}.' }, 'en', { name: '$& {name}' })).toBe(
    'From $& {name}.',
  );
});
