// Runs in Safari when a search engine's page starts to load.
import { sendMessage } from '../utils/sendMessage.js';
import { replaceSearchPage } from './replaceSearchPage.js';

replaceSearchPage(window, sendMessage);
