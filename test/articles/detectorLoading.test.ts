import { detectLanguage } from '../../src/articles/detectLanguage';

jest.mock('eld/extrasmall', () => {
  throw new Error('The language detector was loaded');
});

test.each([
  ['en', 'She took the ferry and came back with the mail.'],
  ['de', 'Die Fähre ist voll und fährt nicht mit dem Wind.'],
  ['es', 'Todos los barcos y las lanchas salen más tarde.'],
  ['fr', 'Le phare est devenu une bibliothèque pour tous.'],
  ['pl', 'Prom jest w porcie i nie ruszy się do rana.'],
  ['ja', '港の灯台は図書館になった。'],
])('recognizes plain %s prose without loading the detector', (expectedLanguage, text) => {
  expect(detectLanguage(text, null)).toBe(expectedLanguage);
});
