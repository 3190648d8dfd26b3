/** Resolves once the zustand `store`'s state satisfies `isExpected`. */
export function waitForState(store, isExpected) {
    return new Promise((resolve) => {
        const unsubscribe = store.subscribe(checkState);
        function checkState() {
            if (!isExpected(store.getState())) return;
            unsubscribe();
            resolve();
        }
        checkState();
    });
}
