export { default } from '../../features/remote/components/RemoteScreen.jsx';
