export { default } from './index.jsx';
