import type { Feature } from '../../platform/feature';
import { whatIsOff } from './engines';
import { aiRoutes } from './routes';

export const aiFeature: Feature = {
  routes: aiRoutes,
  startNotes: ({ settings }) => whatIsOff(settings),
};
