/** The controls beside the phone frame. */
import React, { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import type { CameraPermission } from '../../src/adapters/types';
import { API_URL, INBOX_URL } from './addresses';
import type { PreviewControls } from './controls';
import './panel.css';

const CAMERA_PERMISSIONS: CameraPermission[] = ['granted', 'undetermined', 'denied', 'unavailable'];
const POLL_INTERVAL_MS = 2_000;

interface PanelProps {
  phone: PreviewControls;
}

/** Polls a dev-only route, which also covers the time in which the API is starting. */
function useDevRoute<Item>(path: string | null): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    async function loadItems(): Promise<void> {
      const response = path ? await fetch(API_URL + path).catch(() => null) : null;
      setItems(response?.ok ? await response.json() : []);
    }
    void loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

function Logins({ phone }: PanelProps) {
  const logins = useDevRoute<{ email: string; displayName: string; role: string }>('/dev/logins');
  return (
    <section>
      <h2>Test logins</h2>
      {logins.map(login => (
        <button key={login.email} onClick={() => phone.signIn(login.email)}>
          {login.displayName} <small>{login.role}</small>
        </button>
      ))}
      <div className="row">
        <a href={INBOX_URL} target="_blank">
          Email inbox
        </a>
        <a href={`${API_URL}/dev/sms`} target="_blank">
          SMS inbox
        </a>
      </div>
    </section>
  );
}

function Settings({ phone }: PanelProps) {
  const { isAirplaneMode, cameraPermission } = useStore(phone.settings);
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={() => phone.settings.setState({ isAirplaneMode: !isAirplaneMode })}
        />
      </label>
      <label>
        Camera permission
        <select
          value={cameraPermission}
          onChange={({ target }) =>
            phone.settings.setState({ cameraPermission: target.value as CameraPermission })
          }
        >
          {CAMERA_PERMISSIONS.map(permission => (
            <option key={permission}>{permission}</option>
          ))}
        </select>
      </label>
    </section>
  );
}

function Camera({ phone }: PanelProps) {
  const { isWebcamOn } = useStore(phone.cameraScene);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [events, setEvents] = useState(phone.listEvents);
  const event =
    events.find(({ id }) => id === chosenId) ?? events.find(({ status }) => status === 'live');
  const passes = useDevRoute<{ name: string; state: string; payload: string; portalUrl: string }>(
    event ? `/dev/passes?eventId=${event.id}` : null,
  );

  useEffect(() => {
    const timer = setInterval(() => setEvents(phone.listEvents()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phone]);

  return (
    <section>
      <h2>Hold before the camera</h2>
      <label>
        Passes of
        <select value={event?.id ?? ''} onChange={({ target }) => setChosenId(target.value)}>
          <option value="" disabled>
            Choose an event
          </option>
          {events.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      {passes.map(pass => (
        <div key={pass.payload + pass.state} className="row">
          <button onClick={() => phone.showQrCode(pass.payload)}>
            {pass.name} <small>{pass.state}</small>
          </button>
          <a href={pass.portalUrl} target="_blank">
            Page
          </a>
        </div>
      ))}
      <button onClick={() => phone.showQrCode('https://example.org/menu')}>
        Some other QR code
      </button>
      <button onClick={() => phone.showImage(null)}>Nothing</button>
      <label>
        Image
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) =>
            target.files?.[0] && phone.showImage(URL.createObjectURL(target.files[0]))
          }
        />
      </label>
      <label>
        Webcam
        <input
          type="checkbox"
          checked={isWebcamOn}
          onChange={() => phone.cameraScene.setState({ isWebcamOn: !isWebcamOn })}
        />
      </label>
    </section>
  );
}

const frame = document.getElementById('phone') as HTMLIFrameElement;
const root = createRoot(document.getElementById('panel')!);

function renderPanel(): void {
  const phone = frame.contentWindow?.preview;
  root.render(
    phone && (
      <>
        <h1>Turnout preview</h1>
        <p>The phone app in a browser, against the real server.</p>
        <Logins phone={phone} />
        <Settings phone={phone} />
        <Camera phone={phone} />
      </>
    ),
  );
}

frame.addEventListener('load', renderPanel);
renderPanel();
