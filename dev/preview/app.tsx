/** The preview's entry point: the real app with stand-ins for its native adapters. */
import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { previewAdapters } from '../adapters';
import { API_URL } from './addresses';
import { installAirplaneMode } from './airplaneMode';
import './app.css';
import { previewControls } from './controls';

performance.mark('app-loaded');
installAirplaneMode();
window.preview = previewControls;

createRoot(document.getElementById('root')!).render(
  <App adapters={previewAdapters} serverUrl={API_URL} />,
);
