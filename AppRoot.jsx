import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './hooks/useServices.js';
import { createServices } from './services/createServices.js';

/** Starts the services on the entry point's `adapters`, registers the root component and returns the services. */
export function registerApp(adapters) {
    const services = { ...createServices(adapters), getFontScale: adapters.getFontScale };
    // Started before the first render, so that the launch probe runs while the screens mount.
    services.launchFlow.startApp();

    registerRootComponent(function AppRoot() {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={require.context('./app')} />
            </ServicesContext>
        );
    });
    return services;
}
