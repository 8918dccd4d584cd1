import { MAX_XML_NODE_LENGTH } from '../limits';

const CDATA_SECTION_PATTERN = /<!\[CDATA\[[^]*?(?:\]\]>|$)/g;

/** Whether a tag and the text after it, without CDATA sections, exceed `MAX_XML_NODE_LENGTH`. */
export function hasOversizedNode(xml: string): boolean {
  if (xml.length <= MAX_XML_NODE_LENGTH) return false;
  const nodes = xml.replace(CDATA_SECTION_PATTERN, '').split('<');
  return nodes.some((node) => node.length > MAX_XML_NODE_LENGTH);
}
