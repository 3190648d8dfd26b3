/** Calls `callback` after `delayMs`, unless `signal` aborts first. */
export async function scheduleCallback(callback, delayMs, signal) {
    await waitForDelay(delayMs, signal);
    if (!signal.aborted) callback();
}

/** Calls `callback` now and then every `intervalMs`, until `signal` aborts. */
export async function repeatCallback(callback, intervalMs, signal) {
    while (!signal.aborted) {
        callback();
        await waitForDelay(intervalMs, signal);
    }
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs, signal) {
    return new Promise((resolve) => startTimer(resolve, delayMs, signal));
}

/** `signal` aborts after `timeoutMs`, with `parentSignal`, or on `abort()`, unless `clear()` came first. */
export function createDeadline(timeoutMs, parentSignal) {
    const controller = new AbortController();
    return { signal: controller.signal, ...startTimer(() => controller.abort(), timeoutMs, parentSignal) };
}

/** Holds at most one running task: `restart` aborts the previous task's signal and returns a new one. */
export function createTaskController() {
    let controller = null;
    function abortTask() {
        controller?.abort();
        controller = null;
    }
    function restartTask() {
        abortTask();
        controller = new AbortController();
        return controller.signal;
    }
    return { abort: abortTask, restart: restartTask, isRunning: () => controller !== null };
}

export function getBackoffInterval(intervalsMs, attemptIndex) {
    return intervalsMs[Math.min(attemptIndex, intervalsMs.length - 1)];
}

function startTimer(onFinish, delayMs, signal) {
    const timer = setTimeout(finishTimer, delayMs);
    function clearTimer() {
        clearTimeout(timer);
        signal?.removeEventListener('abort', finishTimer);
    }
    function finishTimer() {
        clearTimer();
        onFinish();
    }
    if (signal?.aborted) finishTimer();
    else signal?.addEventListener('abort', finishTimer);
    return { abort: finishTimer, clear: clearTimer };
}
