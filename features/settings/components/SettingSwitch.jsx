import SwitchRow from '../../../components/SwitchRow.jsx';
import { SETTINGS_TEXT } from '../../../constants/messages.js';
import { useSetting } from '../../../hooks/useSetting.js';

export default function SettingSwitch({ name, icon }) {
    const [value, setValue] = useSetting(name);
    return <SwitchRow {...SETTINGS_TEXT.switches[name]} icon={icon} value={value} onChange={setValue} />;
}
