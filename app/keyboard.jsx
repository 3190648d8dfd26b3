export { default } from '../features/keyboard/components/KeyboardScreen.jsx';
