import {useRef, useState} from 'react';
import {SECOND} from '../../../core/time.js';
import {showInMaps} from '../device/maps';

// `openURL` can resolve before the maps app has covered the button.
const DOUBLE_TAP_WINDOW = SECOND;

export function useOpenInMaps(circuit) {
  const [failed, setFailed] = useState(false);
  const lastTap = useRef(-Infinity);

  async function open() {
    if (Math.abs(Date.now() - lastTap.current) < DOUBLE_TAP_WINDOW) {
      return;
    }
    lastTap.current = Date.now();
    setFailed(false);
    try {
      await showInMaps(circuit);
    } catch {
      lastTap.current = -Infinity;
      setFailed(true);
    }
  }

  return {open, failed};
}
