const DEVICE_KEYS = {
    ArrowUp: 'Up',
    ArrowDown: 'Down',
    ArrowLeft: 'Left',
    ArrowRight: 'Right',
    Enter: 'Select',
    Escape: 'Back',
};

/** Maps the computer's keys to the D-pad while Remote is the visible screen. */
export function installKeyboardShortcuts({ keyInput }) {
    // After Tab, Enter activates the focused control as usual.
    let isTabNavigation = false;

    function handleKeydown(event) {
        const deviceKey = DEVICE_KEYS[event.key];
        if (event.key === 'Tab') isTabNavigation = true;
        if (!deviceKey || event.altKey || event.metaKey || (event.key === 'Enter' && isTabNavigation)) return;
        if (window.location.pathname !== '/remote' || document.querySelector('[role=dialog]')) return;
        isTabNavigation = false;
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat) keyInput.beginPress(deviceKey);
    }

    window.addEventListener('keydown', handleKeydown, true);
    window.addEventListener('keyup', (event) => keyInput.endPress(DEVICE_KEYS[event.key]), true);
    window.addEventListener('pointerdown', () => (isTabNavigation = false), true);
    window.addEventListener('blur', keyInput.cancelPresses);
}
