import '@expo/metro-runtime';
import { registerApp } from '../AppRoot.jsx';
import { createDevAdapters } from './adapters/createDevAdapters.js';
import { createRelayClient } from './adapters/relayClient.js';
import { installKeyboardShortcuts } from './keyboardShortcuts.js';
import { mountPanel } from './panel/mountPanel.jsx';

const relay = createRelayClient();
const adapters = createDevAdapters(relay);

installKeyboardShortcuts(registerApp(adapters));
mountPanel(relay);
window.analyticsEvents = adapters.analytics.events;
