import { parseArgs } from 'node:util';
import { DEFAULT_PROFILES } from '../fakeDevice/profiles.js';
import { createLanNetwork } from '../network/lanNetwork.js';
import { startSimulatedNetwork } from '../network/simulatedNetwork.js';
import { startPreviewServer } from '../server/previewServer.js';

/** Reads `--port` and `--lan`, serves the site that `createSite` resolves to and prints its URL. */
export async function runPreviewCommand(createSite) {
    try {
        const { values } = parseArgs({
            options: { port: { type: 'string', default: '8090' }, lan: { type: 'boolean' } },
        });
        const site = await createSite();
        const network = values.lan ? createLanNetwork() : await startSimulatedNetwork(DEFAULT_PROFILES);
        const { url } = await startPreviewServer({ network, site, port: Number(values.port) });
        console.log(`Sofazap preview (${values.lan ? 'real devices on this network' : 'simulated devices'}): ${url}`);
    } catch (error) {
        console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Add "-- --port N".` : error.message);
        process.exit(1);
    }
}
