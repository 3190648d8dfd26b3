// Every property is an enumeration, so no address, device name or typed text can pass.
const ALLOWED_EVENTS = {
    app_opened: {},
    scan_finished: { hasResults: [true, false] },
    connection_changed: { status: ['connecting', 'connected', 'unreachable', 'denied'] },
    device_forgotten: {},
    app_launched: {},
    channel_tuned: {},
    search_sent: {},
    text_submitted: { mode: ['live', 'buffered'] },
    wake_finished: { isSuccess: [true, false] },
    diagnosis_finished: { failedCheck: ['none', 'wifi', 'address', 'response', 'control'] },
};

export function createAnalytics({ adapter, settings }) {
    /** Drops unlisted events, and properties with an unlisted name or value. */
    function trackEvent(name, props = {}) {
        if (!settings.store.getState().analytics || !Object.hasOwn(ALLOWED_EVENTS, name)) return;
        const allowedProps = Object.entries(ALLOWED_EVENTS[name])
            .filter(([property, values]) => values.includes(props[property]))
            .map(([property]) => [property, props[property]]);
        adapter.track(name, Object.fromEntries(allowedProps));
    }

    return { track: trackEvent };
}
