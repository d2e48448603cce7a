export { dayIn, importTime as loadTime } from './importTime';
