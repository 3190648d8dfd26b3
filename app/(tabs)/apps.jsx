export { default } from '../../features/apps/components/AppsScreen.jsx';
