/** The preview's entry point: the real app with stand-ins for its native adapters. */
import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { previewAdapters } from '../adapters';
import { API_URL } from './addresses';
import { installAirplaneMode } from './airplaneMode';
import './app.css';
import { previewControls } from './controls';

installAirplaneMode();
window.preview = previewControls;

// A phone has its fonts before the app's code runs.
void Promise.all(
  ['Inter Variable', 'Lucide'].map(name => document.fonts.load(`1em "${name}"`)),
).then(() => {
  performance.mark('app-loaded');
  createRoot(document.getElementById('root')!).render(
    <App adapters={previewAdapters} serverUrl={API_URL} />,
  );
});
