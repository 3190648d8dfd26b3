import { TUNER_APP_ID, TV_INPUTS } from '../../constants/protocol.js';
import { DEFAULT_PROFILES } from '../fakeDevice/profiles.js';
import Switches from './Switches.jsx';

const DEVICE_SWITCHES = [
    { field: 'accessMode', label: 'Network access', options: ['enabled', 'limited', 'disabled'] },
    { field: 'fault', label: 'Fault', options: ['none', 'delay', 'refuse', 'drop', 'forbid', 'unplug'] },
    { field: 'latencyMs', label: 'Latency (ms)', options: [0, 20, 200, 1000] },
    { field: 'softwareVersion', label: 'OS version', options: ['15.3.4', '12.0.0', '11.5.0'] },
    {
        field: 'ip',
        label: 'Address',
        options: [...DEFAULT_PROFILES.map(({ ip }) => ip), '192.168.1.77', '192.168.1.254'],
    },
    { field: 'lostSsdpCount', label: 'Lose SSDP searches', options: [0, 1, 2, 3] },
    { field: 'isSsdpBlocked', label: 'SSDP blocked' },
    { field: 'isDeepSleep', label: 'Deep sleep' },
];

function DeviceScreen({ device }) {
    if (device.fault === 'unplug') return <div className="screen off">Unplugged</div>;
    if (device.isDeepSleep || !device.isOn) return <div className="screen off">Off</div>;
    const input = TV_INPUTS.find(({ appId }) => appId === device.activeAppId);
    const submittedText = device.submittedTexts.at(-1);
    return (
        <div className="screen">
            <span>
                {input?.label} {device.activeAppId === TUNER_APP_ID && device.tunedChannel}
                {device.heldKeys.length > 0 && ` Holding ${device.heldKeys.join(', ')}`}
            </span>
            <strong>{device.activeAppName}</strong>
            <span>{device.text ? `${device.text}▏` : submittedText && `${submittedText} ⏎`}</span>
            <label>
                {device.isMuted ? 'Muted' : `Volume ${device.volume}`}
                <meter max={100} value={device.isMuted ? 0 : device.volume} />
            </label>
        </div>
    );
}

export default function DeviceCard({ device, onChange }) {
    return (
        <section aria-label={device.name}>
            <h3>{device.name}</h3>
            <DeviceScreen device={device} />
            <pre className="log">{device.recentCommands.join('\n')}</pre>
            <Switches switches={DEVICE_SWITCHES} values={device} onChange={onChange} />
        </section>
    );
}
