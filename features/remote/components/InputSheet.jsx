import { REMOTE_TEXT } from '../../../constants/messages.js';
import { TV_INPUTS } from '../../../constants/protocol.js';
import { useCatalogList } from '../../../hooks/useCatalogList.js';
import { useServices } from '../../../hooks/useServices.js';
import InputRow from './InputRow.jsx';
import Sheet from './Sheet.jsx';

export default function InputSheet({ onClose }) {
    const { keyInput } = useServices();
    const { entries } = useCatalogList('apps');

    function selectInput({ key }) {
        keyInput.pressKey(key);
        onClose();
    }

    return (
        <Sheet title={REMOTE_TEXT.chooseInput} onClose={onClose}>
            {TV_INPUTS.map((input) => (
                <InputRow
                    key={input.key}
                    input={input}
                    deviceLabel={entries?.find(({ appId }) => appId === input.appId)?.name}
                    onPress={() => selectInput(input)}
                />
            ))}
        </Sheet>
    );
}
