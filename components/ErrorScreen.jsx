import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { COMMON_TEXT } from '../constants/messages.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import LayoutProvider from './LayoutProvider.jsx';

export default function ErrorScreen({ retry }) {
    return (
        <LayoutProvider>
            <EmptyState icon={TriangleAlert} message={getErrorMessage('unexpected')}>
                <Button label={COMMON_TEXT.tryAgain} isPrimary onPress={retry} />
            </EmptyState>
        </LayoutProvider>
    );
}
