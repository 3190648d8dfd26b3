export { default } from '../features/devices/components/DevicesScreen.jsx';
