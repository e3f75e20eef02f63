const MODULE_ALIASES = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@mosh-engine$': '<rootDir>/modules/mosh-engine/index.ts',
    '^@mosh-engine/native$': '<rootDir>/modules/mosh-engine/native.ts',
};

const UNIT_SETUP = '<rootDir>/test/support/setupUnit.js';

function createNodeProject(displayName, testMatch) {
    return {
        displayName,
        testMatch,
        testEnvironment: 'node',
        moduleNameMapper: MODULE_ALIASES,
        transform: {
            '\\.[jt]sx?$': 'babel-jest',
            '\\.mp4$': 'jest-expo/src/preset/assetFileTransformer.js',
        },
        setupFiles: [UNIT_SETUP],
    };
}

function createScreenProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
        setupFilesAfterEnv: [UNIT_SETUP, '<rootDir>/test/support/setupScreens.js'],
        // The presets resolve mediabunny to its ES modules, which are slow to transform.
        moduleNameMapper: { '^mediabunny$': require.resolve('mediabunny') },
        transformIgnorePatterns: [
            '/node_modules/(?!@?react-native|@?expo|@shopify|sonner-native|standard-navigation)',
        ],
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        createNodeProject('unit', ['<rootDir>/{src,modules,dev,plugins,scripts}/**/*.test.ts']),
        createScreenProject('ios'),
        createScreenProject('android'),
        createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
        createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
    ],
};
