const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', '**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const ENGINE_INTERNALS = { regex: 'mosh-engine/src', message: 'Import from @mosh-engine.' };

/** Forbids `files` to import from dev/ and from the named directories of src/. */
function restrictImports(files, higherLayers) {
    const layerPatterns = higherLayers.map((layer) => ({
        regex: `^(@|(\\.\\./)+src)/${layer}`,
        message: 'Imports point down; see docs/architecture.md.',
    }));
    const patterns = [DEV_IMPORTS, ENGINE_INTERNALS, ...layerPatterns];
    return {
        files,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', '**/expo-env.d.ts']),
    expoConfig,
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TEST_FILES,
        extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    {
        rules: {
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [
                        { pattern: '@{assets/**,mosh-engine,mosh-engine/*}', group: 'external' },
                        { pattern: '@/**', group: 'internal' },
                    ],
                    pathGroupsExcludedImportTypes: [],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        files: TEST_FILES,
        languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
        // Tests are not type-checked, so only this rule finds a missing import.
        rules: { 'no-undef': 'error' },
    },
    restrictImports(['index.tsx', 'src/**'], []),
    restrictImports(['src/components/**'], ['app/']),
    restrictImports(['src/{hooks,stores,utils}/**'], ['app/', 'components/']),
    restrictImports(['src/{storage,services}/**'], ['app/', 'components/', 'hooks/', 'stores/']),
    restrictImports(['src/{domain,constants}/**'], ['(?!domain/|constants/)']),
    restrictImports(['modules/**'], ['']),
    prettierConfig,
]);
