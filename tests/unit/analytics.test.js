import { startTestApp } from '../support/testApp.js';

test('only listed events, properties and values pass', async () => {
    const { analytics, adapters } = await startTestApp();
    analytics.track('Living Room TV');
    analytics.track('connection_changed', { status: 'connected', ip: '192.168.1.20' });
    analytics.track('text_submitted', { mode: 'hunter2' });
    expect(adapters.analytics.events).toEqual([
        { name: 'app_opened', props: {} },
        { name: 'connection_changed', props: { status: 'connected' } },
        { name: 'text_submitted', props: {} },
    ]);
});

test('opting out stops every event, also at the next launch', async () => {
    const firstRun = await startTestApp();
    await firstRun.settings.updateSettings({ analytics: false });
    await firstRun.connectTo(firstRun.tv);
    const app = await firstRun.restartApp();
    await app.commands.launchApp('1000');
    expect([firstRun.adapters.analytics.events.length, app.adapters.analytics.events]).toEqual([1, []]);
});
