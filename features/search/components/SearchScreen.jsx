import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppGrid from '../../../components/AppGrid.jsx';
import Button from '../../../components/Button.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import ConnectionBanner from '../../../components/ConnectionBanner.jsx';
import NoDeviceScreen from '../../../components/NoDeviceScreen.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenBody from '../../../components/ScreenBody.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import TextField from '../../../components/TextField.jsx';
import { SEARCH_TEXT } from '../../../constants/messages.js';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useSelectedDevice } from '../../../hooks/useSelectedDevice.js';
import { useSearch } from '../hooks/useSearch.js';
import DeviceSearchGuide from './DeviceSearchGuide.jsx';
import RecentSearches from './RecentSearches.jsx';

export default function SearchScreen() {
    const device = useSelectedDevice();
    const { gutter, isCompact, isLargeText } = useLayout();
    const scrollViewRef = useRef(null);
    const { query, target, errorCode, isSent, changeQuery, runSearch, typeOnDevice } = useSearch();
    if (!device) return <NoDeviceScreen title={SEARCH_TEXT.title} />;

    function revealGuide({ nativeEvent }) {
        if (isCompact || isLargeText) scrollViewRef.current.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }

    const options = (
        <ButtonRow>
            <Button
                label={SEARCH_TEXT.onDevice}
                icon={Tv}
                isPrimary={target === 'device'}
                onPress={() => runSearch('device')}
            />
            <Button
                label={SEARCH_TEXT.installed}
                icon={LayoutGrid}
                isPrimary={target === 'installed'}
                onPress={() => runSearch('installed')}
            />
        </ButtonRow>
    );

    return (
        <Screen>
            <ScreenHeader title={SEARCH_TEXT.title} />
            <View style={[styles.field, { paddingHorizontal: gutter }]}>
                <TextField
                    label={SEARCH_TEXT.title}
                    placeholder={SEARCH_TEXT.placeholder}
                    icon={Search}
                    isClearable
                    enterKeyHint="search"
                    value={query}
                    errorCode={errorCode}
                    onChangeText={changeQuery}
                    onSubmitEditing={() => runSearch(target)}
                />
            </View>
            {target === 'installed' && query.trim() !== '' ? (
                <AppGrid query={query} header={options} maxWidth={SIZES.contentWidth} />
            ) : (
                <ScreenBody isTab ref={scrollViewRef}>
                    {options}
                    <ConnectionBanner />
                    {isSent && <DeviceSearchGuide device={device} onType={typeOnDevice} onLayout={revealGuide} />}
                    <RecentSearches onSelect={(text) => runSearch(target, text)} />
                </ScreenBody>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: { paddingBottom: SPACING.medium },
});
