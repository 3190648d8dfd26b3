import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/** Returns `[value, setValue]` for one stored setting. */
export function useSetting(name) {
    const { settings } = useServices();
    return [useStore(settings.store, (state) => state[name]), (value) => settings.updateSettings({ [name]: value })];
}
