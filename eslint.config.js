import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

// Each layer may import itself, utils/, constants/, packages and the listed layers.
const ALLOWED_IMPORTS = {
    'index.js': ['AppRoot.jsx', 'platform'],
    dev: ['AppRoot.jsx', 'platform'],
    'AppRoot.jsx': ['app', 'hooks', 'services'],
    app: ['features', 'components', 'hooks'],
    ...Object.fromEntries(readdirSync('features').map((name) => [`features/${name}`, ['components', 'hooks']])),
    components: ['hooks'],
    hooks: [],
    services: [],
    platform: [],
    utils: [],
    constants: [],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: layer,
    from: '.',
    except: [...new Set([layer, ...allowedLayers, 'utils', 'constants', 'node_modules'])],
    message: 'See the import rules in docs/architecture.md.',
}));

export default defineConfig([
    { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
    expoConfig,
    {
        rules: {
            'import/no-restricted-paths': ['error', { zones: importZones }],
            'no-restricted-imports': [
                'error',
                { name: 'lucide-react-native', message: 'Import single icons: the package root adds 2.3 MB.' },
            ],
            curly: ['error', 'multi-line'],
            'no-console': 'error',
            'no-empty': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: ['services/**', 'utils/**', 'constants/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^(@?react|@?expo|lucide|zustand$)', message: 'This layer must run in Node.' }] },
            ],
        },
    },
    { files: ['dev/**', 'tests/**', '*.config.*'], languageOptions: { globals: globals.node } },
    { files: ['dev/scripts/**', 'tests/benchmarks/**'], rules: { 'no-console': 'off' } },
    { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
