export { LabeledSlider } from './LabeledSlider';
