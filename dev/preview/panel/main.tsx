import {createRoot} from 'react-dom/client';

import {DarkPalette, LightPalette} from '../../../App/Theme/Palette';
import {watchMicrophonePresence} from '../deviceState';
import {PreviewPage} from './PreviewPage';

const {bands: _bands, ...lightColours} = LightPalette;
for (const name of Object.keys(lightColours) as (keyof typeof lightColours)[]) {
  document.documentElement.style.setProperty(`--${name}`, `light-dark(${LightPalette[name]}, ${DarkPalette[name]})`);
}

void watchMicrophonePresence();
createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage />);
