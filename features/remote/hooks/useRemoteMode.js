import { useState } from 'react';
import { useSetting } from '../../../hooks/useSetting.js';

/** Returns `[mode, setMode]`. The toggle overrides the stored default until that default changes. */
export function useRemoteMode() {
    const [defaultMode] = useSetting('remoteMode');
    const [selection, setSelection] = useState({ defaultMode, mode: defaultMode });
    if (selection.defaultMode !== defaultMode) setSelection({ defaultMode, mode: defaultMode });
    return [selection.mode, (mode) => setSelection({ defaultMode, mode })];
}
