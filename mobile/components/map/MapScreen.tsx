export { YardMap as MapScreen } from './YardMap';
