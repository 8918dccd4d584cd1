export { Button, type Action } from './Button';
