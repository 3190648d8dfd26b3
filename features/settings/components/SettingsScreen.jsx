import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import Screen from '../../../components/Screen.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import { SETTINGS_TEXT } from '../../../constants/messages.js';
import { useScrollProps } from '../../../hooks/useScrollProps.js';
import { useServices } from '../../../hooks/useServices.js';
import DataSettings from './DataSettings.jsx';
import RemoteSettings from './RemoteSettings.jsx';
import ReorderableDeviceRow from './ReorderableDeviceRow.jsx';

const DRAG_ACTIVATION_DISTANCE = 4;

export default function SettingsScreen() {
    const { store, moveDevice } = useServices().devices;
    const { devices } = useStore(store);
    // Vertical only, so that a horizontal swipe reaches the row.
    const dragGesture = useMemo(
        () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
        [],
    );
    return (
        <Screen>
            <ScreenHeader title={SETTINGS_TEXT.title} subtitle={SETTINGS_TEXT.subtitle} />
            <ReorderableList
                {...useScrollProps({ isTab: true, gap: 0 })}
                data={devices}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <ReorderableDeviceRow device={item} index={index} deviceCount={devices.length} />
                )}
                panGesture={dragGesture}
                onReorder={({ from, to }) => moveDevice(devices[from].id, to)}
                ListHeaderComponent={RemoteSettings}
                ListFooterComponent={DataSettings}
            />
        </Screen>
    );
}
