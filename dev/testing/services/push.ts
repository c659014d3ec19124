export { createFakePush } from '../../push/fakePush';
