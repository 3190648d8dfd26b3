const objectUrls = new Map();
const openCache = () => caches.open('files');

async function listPaths(directoryPath) {
    const paths = (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname);
    return paths.filter((filePath) => filePath.startsWith(`/${directoryPath}/`));
}

async function getObjectUrl(filePath) {
    if (!objectUrls.has(filePath)) {
        const response = await caches.match(filePath);
        objectUrls.set(filePath, URL.createObjectURL(await response.blob()));
    }
    return objectUrls.get(filePath);
}

async function deletePath(filePath) {
    URL.revokeObjectURL(objectUrls.get(filePath));
    objectUrls.delete(filePath);
    await (await openCache()).delete(filePath);
}

/** The `fileStorage` adapter on the browser's Cache Storage, which survives a reload as files do. */
export const browserFileStorage = {
    async listFiles(directoryPath) {
        const describeFile = async (filePath) => ({
            name: filePath.split('/').at(-1),
            uri: await getObjectUrl(filePath),
        });
        return Promise.all((await listPaths(directoryPath)).map(describeFile));
    },
    async writeFile(directoryPath, fileName, bytes) {
        const filePath = `/${directoryPath}/${fileName}`;
        await (await openCache()).put(filePath, new Response(bytes));
        return getObjectUrl(filePath);
    },
    deleteFile: (directoryPath, fileName) => deletePath(`/${directoryPath}/${fileName}`),
    deleteDirectory: async (directoryPath) => Promise.all((await listPaths(directoryPath)).map(deletePath)),
};
