import { StyleSheet } from 'react-native';
import { getSpanStyle } from '../../src/components/TextSpans/TextSpans.styles';
import { FONTS } from '../../src/theme';

test.each([
  [['strong', 'em'], 'regular'],
  [['em', 'strong'], 'regular'],
  [['strong'], 'italic'],
  [['em'], 'bold'],
] as const)('makes the marks %j in %s text bold and italic', (marks, font) => {
  const style = getSpanStyle([...marks], { typeface: 'serif', font, fontSize: 19 });

  expect(StyleSheet.flatten(style)).toMatchObject({ fontFamily: FONTS.serifBoldItalic });
});
