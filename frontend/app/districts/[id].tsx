export { default } from '../provinces/[id]';
