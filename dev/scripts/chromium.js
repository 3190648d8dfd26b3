import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright launch options for the installed Chromium, with its background traffic disabled. */
export function getChromiumOptions() {
    const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
    if (!executablePath) throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
    return {
        executablePath,
        args: [
            '--disable-gpu',
            '--disable-quic',
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        ],
    };
}
