export { bornAgo, eventually, Person } from '../../server/tests/support';
export { useStage } from './stage';
export type { Visit } from './visit';
