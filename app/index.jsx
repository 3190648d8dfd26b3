import { Redirect } from 'expo-router';
import { useServices } from '../hooks/useServices.js';

export default function IndexRoute() {
    return <Redirect href={useServices().connection.isActive() ? '/remote' : '/devices'} />;
}
