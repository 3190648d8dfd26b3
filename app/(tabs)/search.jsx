export { default } from '../../features/search/components/SearchScreen.jsx';
