import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import NoDeviceScreen from '../../../components/NoDeviceScreen.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenBody from '../../../components/ScreenBody.jsx';
import { TAB_TEXT } from '../../../constants/messages.js';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useSelectedDevice } from '../../../hooks/useSelectedDevice.js';
import { useServices } from '../../../hooks/useServices.js';
import { useRemoteMode } from '../hooks/useRemoteMode.js';
import { computeRemoteMetrics } from '../utils/remoteMetrics.js';
import InputSheet from './InputSheet.jsx';
import RemoteHeader from './RemoteHeader.jsx';
import RemoteKeys from './RemoteKeys.jsx';
import RemoteToolbar from './RemoteToolbar.jsx';

export default function RemoteScreen() {
    const { wakeLock } = useServices();
    const device = useSelectedDevice();
    const layout = useLayout();
    const metrics = useMemo(() => computeRemoteMetrics(layout), [layout]);
    const [mode, setMode] = useRemoteMode();
    const [isInputSheetOpen, setIsInputSheetOpen] = useState(false);
    const openInputSheet = useCallback(() => setIsInputSheetOpen(true), []);
    useFocusEffect(wakeLock.acquireLock);

    if (!device) return <NoDeviceScreen title={TAB_TEXT.remote} />;
    return (
        <Screen maxWidth={SIZES.remoteWidth} onTouchStart={wakeLock.resetIdleTimer}>
            <ScreenBody isTab gap={SPACING.small} alwaysBounceVertical={false}>
                <RemoteHeader device={device} keySize={metrics.keySize} />
                <RemoteToolbar metrics={metrics} device={device} mode={mode} onModeChange={setMode} />
                <RemoteKeys
                    metrics={metrics}
                    isTouchpad={mode === 'touchpad'}
                    isTv={device.isTv}
                    supportsFindRemote={device.supportsFindRemote}
                    onOpenInputs={openInputSheet}
                />
            </ScreenBody>
            {isInputSheetOpen && <InputSheet onClose={() => setIsInputSheetOpen(false)} />}
        </Screen>
    );
}
