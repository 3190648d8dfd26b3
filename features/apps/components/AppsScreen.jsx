import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppGrid from '../../../components/AppGrid.jsx';
import CatalogList from '../../../components/CatalogList.jsx';
import NoDeviceScreen from '../../../components/NoDeviceScreen.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import SegmentedControl from '../../../components/SegmentedControl.jsx';
import TextField from '../../../components/TextField.jsx';
import { APPS_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useSelectedDevice } from '../../../hooks/useSelectedDevice.js';
import ChannelRow from './ChannelRow.jsx';

export default function AppsScreen() {
    const device = useSelectedDevice();
    const { gutter } = useLayout();
    const [selectedSegment, setSelectedSegment] = useState('apps');
    const [query, setQuery] = useState('');

    function selectSegment(value) {
        setSelectedSegment(value);
        setQuery('');
    }

    if (!device) return <NoDeviceScreen title={APPS_TEXT.title} />;
    const segment = device.isTv ? selectedSegment : 'apps';
    return (
        <Screen maxWidth="100%">
            <ScreenHeader title={APPS_TEXT.title} />
            <View style={[styles.controls, { paddingHorizontal: gutter }]}>
                {device.isTv && (
                    <SegmentedControl labels={APPS_TEXT.segments} value={segment} onChange={selectSegment} />
                )}
                <TextField
                    label={APPS_TEXT.filter}
                    placeholder={APPS_TEXT.placeholders[segment]}
                    icon={Search}
                    isClearable
                    value={query}
                    onChangeText={setQuery}
                />
            </View>
            {segment === 'apps' ? (
                <AppGrid query={query} />
            ) : (
                <CatalogList
                    listName="channels"
                    query={query}
                    keyExtractor={({ number }) => number}
                    renderEntry={(channel, isDisabled) => <ChannelRow channel={channel} isDisabled={isDisabled} />}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACING.small, paddingBottom: SPACING.medium },
});
