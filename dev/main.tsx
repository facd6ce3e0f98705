import { createRoot } from 'react-dom/client';
import App from '../App';
import { PhoneFrame } from './preview/PhoneFrame';
import { createBrowserServices } from './services/createBrowserServices';
import type { ServiceCall } from './services/createRecordingServices';

const MIN_FRAMED_WINDOW_WIDTH = 1200;

const serviceCalls: ServiceCall[] = [];
const services = createBrowserServices(serviceCalls);
// Read by the Playwright tests, and from the browser console.
Object.assign(window, { serviceCalls });

const parameters = new URLSearchParams(location.search);
const navigationState = parameters.get('state');
const isFramed =
  parameters.get('frame') !== '0' &&
  window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;

createRoot(document.getElementById('root')!).render(
  isFramed ? (
    <PhoneFrame services={services} />
  ) : (
    <App
      services={services}
      initialNavigationState={
        navigationState ? JSON.parse(navigationState) : undefined
      }
    />
  ),
);
