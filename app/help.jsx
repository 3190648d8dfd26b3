export { default } from '../features/help/components/HelpScreen.jsx';
