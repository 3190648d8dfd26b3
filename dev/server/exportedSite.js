import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import serveStatic from 'serve-static';

const EXPORT_DIRECTORY = path.join(import.meta.dirname, '../dist');

/** Serves the exported preview. Paths without a file get index.html, because routing happens in the page. */
export function createExportedSite() {
    const indexPath = path.join(EXPORT_DIRECTORY, 'index.html');
    if (!existsSync(indexPath)) throw new Error('dev/dist is missing. Run "npm run build:preview" first.');
    const serveFile = serveStatic(EXPORT_DIRECTORY);
    return {
        handleRequest: (request, response) =>
            serveFile(request, response, () => {
                response.writeHead(200, { 'Content-Type': 'text/html' }).end(readFileSync(indexPath));
            }),
    };
}
