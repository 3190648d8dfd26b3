import { createExportedSite } from '../server/exportedSite.js';
import { runPreviewCommand } from './previewCommand.js';

await runPreviewCommand(createExportedSite);
