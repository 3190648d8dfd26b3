export const DEVICE_PORT = 8060;
export const SSDP_ADDRESS = '239.255.255.250';
export const SSDP_PORT = 1900;
export const SSDP_SEARCH_TARGET = 'roku:ecp';
export const WAKE_ON_LAN_PORT = 9;
export const TUNER_APP_ID = 'tvinput.dtv';
// From this OS version on, search/browse answers 200 but may do nothing.
export const SEARCH_WITHDRAWN_OS_VERSION = 12;

export const TV_INPUTS = [
    { label: 'Tuner', key: 'InputTuner', appId: TUNER_APP_ID },
    { label: 'HDMI1', key: 'InputHDMI1', appId: 'tvinput.hdmi1' },
    { label: 'HDMI2', key: 'InputHDMI2', appId: 'tvinput.hdmi2' },
    { label: 'HDMI3', key: 'InputHDMI3', appId: 'tvinput.hdmi3' },
    { label: 'HDMI4', key: 'InputHDMI4', appId: 'tvinput.hdmi4' },
    { label: 'AV1', key: 'InputAV1', appId: 'tvinput.cvbs' },
];
