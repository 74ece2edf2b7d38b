import { createRoot } from 'react-dom/client';
import { App } from '@northstep/mobile/src/App';
import { createPreview } from './createPreview';
import type { PreviewConfig } from './PreviewConfig';

declare const PREVIEW_CONFIG: PreviewConfig;

const { services, controls } = createPreview(PREVIEW_CONFIG);
window.preview = controls;
window.configurePreview?.(controls);

createRoot(document.getElementById('root')!).render(<App services={services} />);
