import { createRoot } from 'react-dom/client';
import Panel from './Panel.jsx';

/** Renders the panel while preview.css displays it, so that it costs nothing in a phone-sized window. */
export function mountPanel(relay) {
    const container = document.getElementById('panel');
    const root = createRoot(container);
    const observer = new ResizeObserver(([{ contentRect }]) =>
        root.render(contentRect.width > 0 && <Panel relay={relay} />),
    );
    observer.observe(container);
}
