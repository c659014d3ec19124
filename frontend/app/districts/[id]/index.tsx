export { default } from '../../provinces/[id]/index';
