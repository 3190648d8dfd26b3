import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { createProxyServer } from 'httpxy';
import { startListening } from '../network/listen.js';
import { runPreviewCommand } from './previewCommand.js';

const METRO_POLL_INTERVAL_MS = 200;

async function findFreePort() {
    const listener = await startListening(createServer());
    await listener.close();
    return listener.port;
}

/** Starts Metro behind a proxy, so that the page, Fast Refresh and the relay share one origin. */
async function startMetroSite() {
    const port = await findFreePort();
    const target = `http://localhost:${port}`;
    const metroArguments = ['dev/scripts/expoLauncher.cjs', 'start', '--localhost', '--port', port, 'dev'];
    const metro = spawn(process.execPath, metroArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
    // Metro's own URL has no relay, so the line that prints it is omitted.
    metro.stdout.on('data', (chunk) => process.stdout.write(String(chunk).replace(/^.*Waiting on .*\n/m, '')));
    metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
    process.on('exit', () => metro.kill());
    ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => process.exit(0)));

    while (!(await fetch(`${target}/status`).catch(() => null))) await waitForTimeout(METRO_POLL_INTERVAL_MS);
    const proxy = createProxyServer({ target });
    return {
        handleRequest: (request, response) => proxy.web(request, response).catch(() => response.destroy()),
        handleUpgrade: (request, socket, head) => proxy.ws(request, socket, {}, head).catch(() => socket.destroy()),
    };
}

await runPreviewCommand(startMetroSite);
