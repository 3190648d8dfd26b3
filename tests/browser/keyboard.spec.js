import { expect, expectCommands, expectDeviceState, test as appTest } from './support/fixtures.js';

const test = appTest.extend({
    field: async ({ app }, provideFixture) => {
        await app.connectDevice();
        await app.tapButton('Keyboard');
        await provideFixture(app.getField('Text to send'));
    },
});

test('Send all sends nothing until Return, then the identical text', async ({ app, field, tv }) => {
    const texts = ['firstname.lastname@example.com', "a b+/%?#&'é€😀xyz".repeat(16)];
    await app.getSwitch('Send all').tap();
    for (const text of texts) {
        await field.fill(text);
        expect(tv.getState().text).toBe('');
        await field.press('Enter');
        await expect(field).toHaveValue('');
    }
    await expectDeviceState(tv, { submittedTexts: texts });
});

test('the device follows a mid-text edit and the deletion of the last character', async ({ field, tv }) => {
    tv.setState({ text: '>' });
    await field.pressSequentially('room 101');
    await expectDeviceState(tv, { text: '>room 101' });
    for (const key of ['Home', 'ArrowRight', 'ArrowRight', 'Delete', 'a']) await field.press(key);
    await expectDeviceState(tv, { text: '>roam 101' });
    await field.fill('r');
    await field.press('Backspace');
    await field.press('x');
    await expectDeviceState(tv, { text: '>x' });
});

test('deleting in an empty field sends Backspace, by key or button', async ({ app, field, tv }) => {
    tv.setState({ text: 'old' });
    await field.press('Backspace');
    await field.press('Backspace');
    await app.tapButton('Backspace');
    await expectCommands(tv, Array(3).fill('/keypress/Backspace'));
    await expect(field).toBeFocused();
});

test('a failed 5th character stops the hidden password and Enter until it is retyped', async ({ app, field, tv }) => {
    tv.setInterceptor(({ path }) => path.endsWith('Lit_e') && { fault: 'drop' });
    await app.getSwitch('Hide').tap();
    await expect(field).toHaveAttribute('type', 'password');
    await field.pressSequentially('hunter2\n');
    await expect(app.getText('Typing stopped')).toBeVisible();
    await expect(field).toHaveValue('hunter2');
    expect(tv.getCommandLog()).toHaveLength(5);
    tv.setInterceptor(null);
    await app.tapButton('Clear and retype');
    await expectDeviceState(tv, { text: 'hunter2', submittedTexts: [] });
});

test('a password typed right after Return starts in an empty field', async ({ field, tv }) => {
    tv.setState({ latencyMs: 40 });
    await field.pressSequentially('pat@example.com\npass');
    await expectDeviceState(tv, { submittedTexts: ['pat@example.com'], text: 'pass' });
    await expect(field).toHaveValue('pass');
    expect(tv.getCommandLog()).not.toContain('/keypress/Backspace');
});

test('257 pasted characters are refused with the limit, and closing empties the field', async ({
    app,
    field,
    page,
    tv,
}) => {
    await field.fill('x'.repeat(257));
    await expect(page.getByRole('alert')).toContainText('256 characters');
    await expect(field).toHaveValue('x'.repeat(257));
    await app.tapButton('Close');
    await app.tapButton('Keyboard');
    await field.pressSequentially('a');
    await expectCommands(tv, ['/keypress/Lit_a']);
});

test('a long send shows progress and can be cancelled', async ({ app, field, tv }) => {
    tv.setState({ latencyMs: 200 });
    await field.fill('x'.repeat(200));
    await expect(app.getText('Sending…')).toBeVisible();
    await app.tapButton('Cancel');
    await expect(app.getButton('Clear and retype')).toBeVisible();
    expect(tv.getCommandLog().length).toBeLessThan(200);
});
