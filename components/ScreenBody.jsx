import { ScrollView } from 'react-native';
import { useScrollProps } from '../hooks/useScrollProps.js';

export default function ScreenBody({ isTab, gap, ...props }) {
    return <ScrollView {...useScrollProps({ isTab, gap })} {...props} />;
}
