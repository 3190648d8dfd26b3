import { useStore } from 'zustand';
import DeviceCard from './DeviceCard.jsx';
import Switches from './Switches.jsx';

const NETWORK_SWITCHES = [
    { field: 'isWifi', label: 'Phone on Wi-Fi' },
    { field: 'isMulticastBlocked', label: 'Multicast blocked' },
    { field: 'ipAddress', label: 'Phone address', options: ['192.168.1.10', '192.168.1.250', '203.0.113.7'] },
];

export default function Panel({ relay }) {
    const { snapshot } = useStore(relay.store);
    const setSwitches = (changes, deviceIndex) => relay.callRelay('setSwitches', { deviceIndex, changes });
    if (!snapshot) return null;
    const { phone, simulation } = snapshot;
    if (!simulation) {
        return (
            <section>
                <h2>Real network</h2>
                <p>The app controls the real devices around {phone.ipAddress ?? 'this computer'}.</p>
            </section>
        );
    }
    return (
        <>
            <section>
                <h2>Simulated home</h2>
                <p>Nothing leaves this computer. The arrow keys, Enter and Escape work as the D-pad.</p>
                <Switches switches={NETWORK_SWITCHES} values={simulation} onChange={setSwitches} />
            </section>
            <div className="devices">
                {simulation.devices.map((device, index) => (
                    <DeviceCard
                        key={device.serialNumber}
                        device={device}
                        onChange={(changes) => setSwitches(changes, index)}
                    />
                ))}
            </div>
        </>
    );
}
