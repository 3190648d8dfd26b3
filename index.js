import '@expo/metro-runtime';
import { registerApp } from './AppRoot.jsx';
import { createNativeAdapters } from './platform/createNativeAdapters.js';
import { restrictOrientation } from './platform/orientation.js';

registerApp(createNativeAdapters());
restrictOrientation();
