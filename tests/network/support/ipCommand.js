import { execFileSync } from 'node:child_process';

export function runIpCommand(commandLine) {
    return execFileSync('ip', commandLine.split(' '));
}

/** Throws unless this process is in a network namespace with no link out, then enables loopback. */
export function prepareIsolatedNamespace() {
    const activeLinks = JSON.parse(runIpCommand('-json link show')).filter(
        ({ ifname, flags }) => ifname !== 'lo' && flags.includes('UP'),
    );
    if (activeLinks.length > 0) {
        throw new Error(`Expected an empty network namespace (unshare --net), found link ${activeLinks[0].ifname}`);
    }
    runIpCommand('link set lo up');
}
