/** Returns `runSerially(operation)`, which starts each operation after the previous one has settled. */
export function createSerialExecutor() {
    let lastResult = Promise.resolve();
    return function runSerially(operation) {
        const startOperation = () => operation();
        lastResult = lastResult.then(startOperation, startOperation);
        return lastResult;
    };
}
