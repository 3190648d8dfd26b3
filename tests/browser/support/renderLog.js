/** An init script. Logs the `deviceKey` prop, or 'other', of each topmost rendered component. */
export function installRenderLog() {
    const PERFORMED_WORK_FLAG = 1;
    window.renderLog = [];

    function visitChildren(parent) {
        if (parent.child === parent.alternate?.child) return;
        for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
            if (fiber.flags & PERFORMED_WORK_FLAG) window.renderLog.push(fiber.memoizedProps?.deviceKey ?? 'other');
            else visitChildren(fiber);
        }
    }

    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_, root) => visitChildren(root.current),
    };
}
