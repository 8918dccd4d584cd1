export { BlockText, type BlockTextProps, BlockTextRendererContext } from './BlockText';
