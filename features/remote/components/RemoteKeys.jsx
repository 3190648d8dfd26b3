import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Asterisk from 'lucide-react-native/icons/asterisk';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FastForward from 'lucide-react-native/icons/fast-forward';
import HdmiPort from 'lucide-react-native/icons/hdmi-port';
import House from 'lucide-react-native/icons/house';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Rewind from 'lucide-react-native/icons/rewind';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import DirectionPad from '../../../components/DirectionPad.jsx';
import Icon from '../../../components/Icon.jsx';
import KeyGradient from '../../../components/KeyGradient.jsx';
import RoundKey from '../../../components/RoundKey.jsx';
import { REMOTE_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import Rocker from './Rocker.jsx';
import Touchpad from './Touchpad.jsx';

export default memo(function RemoteKeys({ metrics, isTouchpad, isTv, supportsFindRemote, onOpenInputs }) {
    const keyProps = { size: metrics.keySize, hasCaption: metrics.hasCaptions };
    const muteProps = { ...keyProps, deviceKey: 'VolumeMute', icon: VolumeX };
    return (
        <View style={styles.keys}>
            <View style={isTv ? styles.row : styles.centeredRow}>
                {isTv && <RoundKey {...muteProps} />}
                <RoundKey
                    {...keyProps}
                    label={REMOTE_TEXT.keyboard}
                    icon={Keyboard}
                    onPress={() => router.navigate('/keyboard')}
                />
                {supportsFindRemote && <RoundKey {...keyProps} deviceKey="FindRemote" icon={BellRing} />}
                {isTv && <RoundKey {...keyProps} label={REMOTE_TEXT.input} icon={HdmiPort} onPress={onOpenInputs} />}
            </View>
            <View style={[styles.row, isTouchpad && styles.expanded]}>
                <Rocker
                    keyPrefix="Volume"
                    label={REMOTE_TEXT.volume}
                    upIcon={Plus}
                    downIcon={Minus}
                    metrics={metrics}
                />
                {isTouchpad ? <Touchpad minHeight={metrics.padSize} /> : <DirectionPad size={metrics.padSize} />}
                {isTv ? (
                    <Rocker
                        keyPrefix="Channel"
                        label={REMOTE_TEXT.channel}
                        upIcon={ChevronUp}
                        downIcon={ChevronDown}
                        metrics={metrics}
                    />
                ) : (
                    <RoundKey {...muteProps} size={metrics.rockerWidth} />
                )}
            </View>
            <View style={styles.centeredRow}>
                <RoundKey {...keyProps} deviceKey="Back" icon={ArrowLeft} />
                <RoundKey {...keyProps} deviceKey="Home" icon={House} />
                <RoundKey {...keyProps} deviceKey="Info" icon={Asterisk} />
            </View>
            <View style={styles.row}>
                <RoundKey {...keyProps} deviceKey="InstantReplay" icon={RotateCcw} />
                <RoundKey {...keyProps} deviceKey="Rev" icon={Rewind} />
                <RoundKey {...keyProps} deviceKey="Play" style={styles.playKey}>
                    <KeyGradient />
                    <Icon glyph={Play} size={16} />
                    <Icon glyph={Pause} size={16} />
                </RoundKey>
                <RoundKey {...keyProps} deviceKey="Fwd" icon={FastForward} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    keys: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.small },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    centeredRow: { flexDirection: 'row', justifyContent: 'space-evenly' },
    expanded: { flexGrow: 1 },
    playKey: { flexDirection: 'row' },
});
