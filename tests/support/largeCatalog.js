import { createApps } from '../../dev/fakeDevice/profiles.js';

const WORDS = ['Cinema', 'Sports', 'News', 'Télé', 'Music', 'Nature', 'Science'];
const createName = (index) => `${WORDS[index % WORDS.length]} ${index}`;

/** Returns the `apps` and `channels` of a fake device's state. */
export function createLargeCatalog(appCount, channelCount) {
    return {
        apps: createApps(Array.from({ length: appCount }, (_, index) => createName(index))),
        channels: Array.from({ length: channelCount }, (_, index) => ({
            number: `${Math.floor(index / 10) + 1}.${(index % 10) + 1}`,
            name: createName(index),
        })),
    };
}
