import { useRef } from 'react';
import TextPrompt from '../../../components/TextPrompt.jsx';
import { COMMON_TEXT, CONNECTION_TEXT, DEVICES_TEXT } from '../../../constants/messages.js';
import { useServices } from '../../../hooks/useServices.js';

export default function AddressPrompt({ onFound, onClose }) {
    const { prober } = useServices();
    const isCancelled = useRef(false);

    async function connectAddress(text) {
        const device = await prober.probeAddressInput(text);
        if (isCancelled.current) return;
        onClose();
        onFound(device);
    }

    function cancelPrompt() {
        isCancelled.current = true;
        onClose();
    }

    return (
        <TextPrompt
            title={DEVICES_TEXT.enterIp}
            hint={DEVICES_TEXT.ipHint}
            label={DEVICES_TEXT.ipAddress}
            placeholder={DEVICES_TEXT.ipExample}
            inputMode="decimal"
            submitLabel={COMMON_TEXT.connect}
            busyLabel={CONNECTION_TEXT.connecting}
            onSubmit={connectAddress}
            onClose={cancelPrompt}
        />
    );
}
