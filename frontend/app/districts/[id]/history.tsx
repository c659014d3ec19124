export { default } from '../../provinces/[id]/history';
