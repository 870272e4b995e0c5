export { eventually } from './eventually';
export { MemberSocket } from './member-socket';
export { bornAgo, Person } from './person';
export { startWorld, useWorld, World } from './world';
