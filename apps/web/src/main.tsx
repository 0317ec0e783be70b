import '@fontsource/nunito/400.css';
import '@fontsource/nunito/600.css';
import '@fontsource/nunito/700.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { resumeSession } from './api/session';
import { Appearance } from './providers/Appearance';
import { PortalRoutes } from './router/PortalRoutes';
import { SessionGate } from './router/SessionGate';
import './styles/frame.css';
import './styles/parts.css';

void resumeSession();

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    {/* Search fields keep their text in the address, and a transition would drop keystrokes. */}
    <BrowserRouter basename="/portal" useTransitions={false}>
      <Appearance>
        <SessionGate>
          <PortalRoutes />
        </SessionGate>
      </Appearance>
    </BrowserRouter>
  </StrictMode>,
);
