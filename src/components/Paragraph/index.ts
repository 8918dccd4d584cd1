export { Paragraph } from './Paragraph';
export { getBlockFont } from './Paragraph.styles';
