/** A Babel plugin that gives Jest the `require.context` that Metro provides, through expo-router's test helper. */
module.exports = () => ({
    visitor: {
        MemberExpression(path) {
            if (path.matchesPattern('require.context')) {
                path.replaceWithSourceString("require('expo-router/testing-library').getMockContext");
            }
        },
    },
});
