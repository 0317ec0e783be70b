import '@fontsource/nunito/400.css';
import '@fontsource/nunito/600.css';
import '@fontsource/nunito/700.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider, createBrowserRouter } from 'react-router';
import { resumeSession } from './api/session';
import { Appearance } from './providers/Appearance';
import { PortalRoutes } from './router/PortalRoutes';
import { SessionGate } from './router/SessionGate';
import './styles/frame.css';
import './styles/top-bar.css';
import './styles/parts.css';
import './styles/lists.css';
import './styles/stock.css';

void resumeSession();

const portal = (
  <Appearance>
    <SessionGate>
      <PortalRoutes />
    </SessionGate>
  </Appearance>
);
// Only this kind of router lets a form hold up Back while it asks.
const router = createBrowserRouter([{ path: '*', element: portal }], { basename: '/portal' });

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <RouterProvider router={router} />
  </StrictMode>,
);
