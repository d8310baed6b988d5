import { useEffect, useState } from 'react';

import { App } from '../../App';
import { dependencies } from './dependencies';

// public/index.html uses the same width in its media query.
const MIN_DESKTOP_WIDTH = 600;

const isDesktopWindow = window.innerWidth >= MIN_DESKTOP_WIDTH;

/** The app sizes itself from the window, so a desktop browser gets it in a phone-sized iframe. */
export function BrowserPreview() {
  const [isStopped, setIsStopped] = useState(false);

  // AppDriver sends this event before it closes the page.
  useEffect(() => window.addEventListener('stopapp', () => setIsStopped(true)), []);

  if (isStopped) return null;
  if (isDesktopWindow) return <iframe title="Spotup" className="phone" src="/?framed" />;
  return <App dependencies={dependencies} />;
}
