import {useRef, useSyncExternalStore, type CSSProperties} from 'react';

import {clamp} from '../../../core/clamp';
import {DataSection, PermissionSection, PhoneSection} from './PhoneSections';
import {SoundSection} from './SoundSection';

const PHONE_HEIGHT_WITH_MARGINS = 900;
const MIN_PHONE_SCALE = 0.7;

function subscribeToResize(listener: () => void) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Shrinks the phone in a short window so that its tab bar stays in view. The app still lays out at 390×844. */
const computePhoneScale = () => clamp(window.innerHeight / PHONE_HEIGHT_WITH_MARGINS, MIN_PHONE_SCALE, 1);

export function PreviewPage() {
  const frame = useRef<HTMLIFrameElement>(null);
  const phoneScale = useSyncExternalStore(subscribeToResize, computePhoneScale);

  function getControls() {
    const controls = frame.current?.contentWindow?.preview;
    if (!controls) throw new Error('The app is not running in this tab.');
    return controls;
  }

  return (
    <main>
      <div className="phone" style={{'--scale': phoneScale} as CSSProperties}>
        <iframe ref={frame} title="NoiseDocket app" src="/app.html" width={390} height={844} />
      </div>
      <div className="panel">
        <header>
          <h1>NoiseDocket preview</h1>
          <p>
            This is the real phone app, running in your browser. The controls below stand in for the phone and the world
            around it. In a phone-sized window, <a href="/app.html">open the app alone</a>.
          </p>
        </header>
        <div className="sections">
          <DataSection getControls={getControls} />
          <SoundSection getControls={getControls} />
          <PhoneSection getControls={getControls} />
          <PermissionSection />
        </div>
      </div>
    </main>
  );
}
