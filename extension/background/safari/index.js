import { startSafari } from './startSafari.js';

startSafari({ browser });
