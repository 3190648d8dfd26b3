import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ACCESS_TEXT } from '../constants/helpMessages.js';
import { COMMON_TEXT, CONNECTION_TEXT, POWER_TEXT } from '../constants/messages.js';
import { useConnectionNotice } from '../hooks/useConnectionNotice.js';
import { useServices } from '../hooks/useServices.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import Banner from './Banner.jsx';

const HELP_ACTION = { label: COMMON_TEXT.help, onPress: () => router.navigate('/help') };

/** Says why the selected device cannot be controlled, and what to do. Renders nothing while it can be. */
export default function ConnectionBanner({ fallbackNotice = null, ...overrides }) {
    const { connection } = useServices();
    const notice = useConnectionNotice() ?? fallbackNotice;
    const noticeProps = {
        waking: { tone: 'info', message: POWER_TEXT.waking, action: null },
        fullyOff: { tone: 'error', message: getErrorMessage('fullyOff') },
        noWifi: { tone: 'error', icon: WifiOff, message: getErrorMessage('noWifi') },
        unreachable: { message: CONNECTION_TEXT.reconnecting },
        denied: {
            icon: Lock,
            message: getErrorMessage('denied'),
            detail: `${ACCESS_TEXT.menuPath}. ${ACCESS_TEXT.remoteNeeded}`,
        },
        idle: {
            message: CONNECTION_TEXT.idle,
            action: { label: COMMON_TEXT.connect, onPress: connection.reconnectDevice },
        },
    }[notice];
    return notice && <Banner action={HELP_ACTION} {...noticeProps} {...overrides} />;
}
