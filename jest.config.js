const createNodeProject = (name) => ({
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/tests/${name}/**/*.test.js`],
    setupFiles: ['<rootDir>/tests/support/setupNode.js'],
});

const createNativeProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.{js,jsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/tests/support/setupNode.js',
        '<rootDir>/tests/native/support/setupNative.js',
    ],
    transform: {
        'AppRoot\\.jsx$': ['babel-jest', { plugins: ['./tests/native/support/requireContextPlugin.cjs'] }],
        '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
        'node_modules/(?!(@?(react-native|expo)[^/]*|@gorhom|lucide-react-native|standard-navigation)/)',
    ],
});

export default {
    testTimeout: 60000,
    projects: [...['unit', 'recordings'].map(createNodeProject), ...['ios', 'android'].map(createNativeProject)],
};
