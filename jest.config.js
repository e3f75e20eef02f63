const MODULE_ALIASES = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@mosh-engine$': '<rootDir>/modules/mosh-engine/index.ts',
    '^@mosh-engine/native$': '<rootDir>/modules/mosh-engine/native.ts',
};

function createNodeProject(displayName, testMatch) {
    return { displayName, testMatch, testEnvironment: 'node', moduleNameMapper: MODULE_ALIASES };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        createNodeProject('unit', ['<rootDir>/{src,modules,dev,plugins,scripts}/**/*.test.ts']),
        createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
        createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
    ],
};
