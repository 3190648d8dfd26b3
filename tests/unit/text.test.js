import * as fc from 'fast-check';
import { ERROR_MESSAGES } from '../../constants/messages.js';
import { advanceTime, startConnectedApp } from '../support/testApp.js';

let app;
beforeEach(async () => (app = await startConnectedApp()));

const getFieldState = () => app.textSync.store.getState();
const getSentKeys = () => app.tv.getCommandLog().map((path) => path.replace(/^\/keypress\/(Lit_)?/, ''));

async function enterText(text) {
    app.textSync.setText(text);
    await advanceTime();
}

test.each([
    ['an email address', 'firstname.lastname@example.com'],
    ['256 characters', "a b+/%?#&'é€😀xyz".repeat(16)],
])('Send all delivers %s unchanged, only on submit', async (_, text) => {
    app.tv.setState({ latencyMs: 20 });
    app.textSync.setBuffered(true);
    await enterText(text);
    expect(getSentKeys()).toEqual([]);
    app.textSync.submitText();
    await advanceTime(6000);
    expect(app.tv.getState().submittedTexts).toEqual([text]);
    expect(getFieldState()).toMatchObject({ text: '', progress: null });
});

test('a mid-text edit deletes back to the common prefix', async () => {
    await enterText('room 101');
    await enterText('roam 101');
    expect(app.tv.getState().text).toBe('roam 101');
    expect(getSentKeys().slice(8)).toEqual([...Array(6).fill('Backspace'), 'a', 'm', '%20', '1', '0', '1']);
});

test('deleting in an empty field sends Backspace each time', async () => {
    app.tv.setState({ text: 'old', latencyMs: 50 });
    [1, 2, 3].forEach(app.textSync.deleteCharacter);
    await advanceTime(500);
    expect([getSentKeys(), app.tv.getState().text]).toEqual([Array(3).fill('Backspace'), '']);
});

test.each(['drop', 'refuse'])(
    'a failed 5th character (%s) stops the text and Enter until it is retyped',
    async (fault) => {
        app.tv.setInterceptor(({ path }) => path.endsWith('Lit_e') && { fault });
        app.textSync.setText('hunter');
        await advanceTime(20000);
        await enterText('hunter2');
        app.textSync.submitText();
        await advanceTime(20000);
        expect(getSentKeys().join('')).toBe(fault === 'drop' ? 'hunte' : 'hunt');
        expect(getFieldState()).toMatchObject({ text: 'hunter2', errorCode: 'textInterrupted' });
        app.tv.setInterceptor(null);
        app.textSync.retypeText();
        await advanceTime();
        expect(app.tv.getState()).toMatchObject({ text: 'hunter2', submittedTexts: [] });
    },
);

test.each([0, 100])('a password typed after Return starts in an empty field (latency %i ms)', async (latencyMs) => {
    app.tv.setState({ latencyMs });
    await enterText('pat@example.com');
    app.textSync.submitText();
    await advanceTime();
    for (const character of 'pass') await enterText(getFieldState().text + character);
    await advanceTime(3000);
    expect(app.tv.getState()).toMatchObject({ submittedTexts: ['pat@example.com'], text: 'pass' });
    expect([getFieldState().text, getSentKeys().includes('Backspace')]).toEqual(['pass', false]);
});

test.each([
    ['Enter', { latencyMs: 1000, response: { status: 503 } }],
    ['Lit_b', { fault: 'unplug' }],
    ['Lit_b', { fault: 'refuse' }],
])('a password is not typed into the email field after %s fails with %j', async (key, interception) => {
    app.tv.setInterceptor(({ path }) => path.endsWith(key) && interception);
    await enterText('a@b');
    app.textSync.submitText();
    for (const character of 'secret') {
        await enterText(getFieldState().text + character);
        await advanceTime(800);
    }
    app.tv.setInterceptor(null);
    app.textSync.retypeText();
    await advanceTime();
    expect([app.tv.getState().text, getFieldState().text]).toEqual(['a@b', 'a@b']);
    expect(app.tv.getState().submittedTexts).toEqual([]);
});

test.each([
    ['me@exmple.com', ''],
    ['me@exXample.com', 'X'],
    ['metro', 'metro'],
])('during a send, a second submit is ignored and the edit %j types %j', async (editedText, expectedText) => {
    app.tv.setState({ latencyMs: 100 });
    await enterText('me@example.com');
    [1, 2].forEach(app.textSync.submitText);
    await enterText(editedText);
    await advanceTime(3000);
    expect(app.tv.getState()).toMatchObject({ submittedTexts: ['me@example.com'], text: expectedText });
});

test('each Return in an empty field sends Enter', async () => {
    [1, 2].forEach(app.textSync.submitText);
    await advanceTime();
    expect(getSentKeys()).toEqual(['Enter', 'Enter']);
});

test('a failed Backspace in an empty field does not block the next one', async () => {
    app.tv.setInterceptor(() => app.tv.getCommandLog().length === 0 && { fault: 'drop' });
    for (let pressIndex = 0; pressIndex < 2; pressIndex++) {
        app.textSync.deleteCharacter();
        await advanceTime();
    }
    expect([getSentKeys(), app.toastLog]).toEqual([['Backspace', 'Backspace'], [ERROR_MESSAGES.notSent]]);
});

test('a send continues after an iOS system prompt closes', async () => {
    app.tv.setState({ latencyMs: 100 });
    await enterText('correct-horse');
    await advanceTime(250);
    await app.setForeground(true);
    await advanceTime(2000);
    expect(app.tv.getState().text).toBe('correct-horse');
});

test('257 characters stay in the field and are not sent until shortened', async () => {
    await enterText('😀'.repeat(257));
    app.textSync.submitText();
    await advanceTime();
    expect([getFieldState().errorCode, getSentKeys()]).toEqual(['textTooLong', []]);
    app.textSync.deleteCharacter();
    await advanceTime();
    expect([getFieldState().errorCode, app.tv.getState().text]).toEqual([null, '😀'.repeat(256)]);
});

test('lone surrogates and control characters are skipped', async () => {
    await enterText('a\ud83d\nb');
    expect(getSentKeys()).toEqual(['a', 'b']);
});

test.each([
    ['Cancel', () => app.textSync.stopSending()],
    ['backgrounding', () => app.setForeground(false).then(() => app.setForeground(true))],
])('%s stops a long send without Enter, and nothing resumes', async (_, interruptSend) => {
    app.tv.setState({ latencyMs: 100 });
    app.textSync.setText('x'.repeat(100));
    app.textSync.submitText();
    await advanceTime(2550);
    expect(getFieldState().progress).toBe(0.25);
    await interruptSend();
    await advanceTime(20000);
    expect(getSentKeys()).toEqual(Array(26).fill('x'));
    expect(getFieldState()).toMatchObject({ text: 'x'.repeat(100), errorCode: 'textInterrupted', progress: null });
});

test('a password typed during an outage never arrives', async () => {
    app.tv.setState({ fault: 'unplug' });
    for (const character of 'hunter2') {
        await enterText(getFieldState().text + character);
        await advanceTime(700);
    }
    app.tv.setState({ fault: 'none' });
    await advanceTime(20000);
    expect([getSentKeys(), app.toastLog]).toEqual([[], []]);
    expect(getFieldState()).toMatchObject({ text: 'hunter2', errorCode: 'textInterrupted' });
    expect(JSON.stringify(app.connection.store.getState())).not.toContain('Lit_');
});

test('closing the screen empties the field, delivers queued text and reports its failure', async () => {
    app.tv.setState({ latencyMs: 100 });
    app.tv.setInterceptor(({ path }) => path.endsWith('Lit_d') && { fault: 'refuse' });
    await enterText('abcd');
    app.textSync.resetField();
    await advanceTime(1000);
    expect([getSentKeys(), app.toastLog]).toEqual([['a', 'b', 'c'], [ERROR_MESSAGES.notSent]]);
    expect(getFieldState()).toMatchObject({ text: '', errorCode: null });
});

test('a device switch empties the field and sends nothing more', async () => {
    app.tv.setState({ latencyMs: 100 });
    await enterText('abc');
    await app.connectTo(app.stick);
    await advanceTime(1000);
    expect([getSentKeys(), app.stick.getCommandLog()]).toEqual([['a'], []]);
    expect(getFieldState()).toMatchObject({ text: '', errorCode: null });
});

test('after random edits under random latency, the device text equals the phone text', async () => {
    const edit = fc.record({
        index: fc.nat(30),
        deleteCount: fc.nat(4),
        insertion: fc.array(fc.constantFrom(..."ab .+/%?#&'é€😀"), { maxLength: 6 }),
        isBuffered: fc.nat(4).map((value) => value === 0),
        delayMs: fc.nat(400),
    });
    const latencies = fc.array(fc.nat(300), { minLength: 1 });
    const property = fc.asyncProperty(
        fc.array(edit, { maxLength: 25, size: 'max' }),
        latencies,
        async (edits, latenciesMs) => {
            app = await startConnectedApp();
            app.tv.setInterceptor(() => ({ latencyMs: latenciesMs[app.tv.requestLog.length % latenciesMs.length] }));
            const characters = [];
            for (const { index, deleteCount, insertion, isBuffered, delayMs } of edits) {
                characters.splice(index, deleteCount, ...insertion);
                app.textSync.setBuffered(isBuffered);
                app.textSync.setText(characters.join(''));
                await advanceTime(delayMs);
            }
            app.textSync.setBuffered(false);
            await advanceTime(100000);
            expect([app.tv.getState().text, getFieldState().text]).toEqual([characters.join(''), characters.join('')]);
        },
    );
    await fc.assert(property, { seed: 20270107, numRuns: 200 });
});
