import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { GRADIENTS } from '../constants/theme.js';

export default function KeyGradient() {
    return <LinearGradient colors={GRADIENTS.key} start={[0, 0.5]} end={[1, 0.5]} style={StyleSheet.absoluteFill} />;
}
