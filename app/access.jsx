export { default } from '../features/help/components/AccessScreen.jsx';
