import { useConnectionState } from '../hooks/useConnectionState.js';
import { describeConnection } from '../utils/connectionStatus.js';
import StatusLine from './StatusLine.jsx';

export default function ConnectionStatus({ detail }) {
    const { status } = useConnectionState();
    return <StatusLine {...describeConnection(status)} detail={detail} role="status" aria-live="polite" />;
}
