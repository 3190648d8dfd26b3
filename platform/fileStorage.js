import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = (directoryPath) => new Directory(Paths.cache, directoryPath);

/** Files under the app's cache directory. */
export const fileStorage = {
    async listFiles(directoryPath) {
        const directory = getDirectory(directoryPath);
        return directory.exists ? directory.list().map(({ name, uri }) => ({ name, uri })) : [];
    },

    async writeFile(directoryPath, fileName, bytes) {
        const directory = getDirectory(directoryPath);
        directory.create({ intermediates: true, idempotent: true });
        const file = new File(directory, fileName);
        await file.write(bytes);
        return file.uri;
    },

    async deleteFile(directoryPath, fileName) {
        new File(getDirectory(directoryPath), fileName).delete();
    },

    async deleteDirectory(directoryPath) {
        const directory = getDirectory(directoryPath);
        if (directory.exists) directory.delete();
    },
};
