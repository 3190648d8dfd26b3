import { Tabs } from 'expo-router/js-tabs';
import TabBar from '../../components/TabBar.jsx';
import { TAB_TEXT } from '../../constants/messages.js';
import { useLayout } from '../../hooks/useLayout.js';

export default function TabsLayout() {
    const { isTablet } = useLayout();
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
        >
            {Object.keys(TAB_TEXT).map((name) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}
