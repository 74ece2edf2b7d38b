import { useState, useSyncExternalStore } from 'react';
import type { FakeGeoApi } from '../../fake/createFakeGeoApi';
import type { PreviewControls } from '../PreviewControls';
import { ActivityList } from './ActivityList';
import { CheckboxField, SelectField, SliderField } from './fields';

const PERMISSION_LABELS = {
  granted: 'Allowed',
  approximate: 'Approximate',
  denied: 'Denied',
  blocked: 'Denied for good',
  disabled: 'Hidden by iOS (off)',
};

const FAKE_API_MODE_LABELS = {
  normal: 'Normal',
  slow: 'Too slow',
  offline: 'No connection',
  client_error: 'Refuses (4xx)',
  server_error: 'Fails (5xx)',
};

const DEVICE_FLAGS = [
  ['isPhotoAccessDenied', 'Deny photo access'],
  ['isOffline', 'Go offline'],
  ['isInBackground', 'App in background'],
  ['isStorageFull', 'Storage full'],
  ['isReduceMotionEnabled', 'Reduce motion'],
] as const;

function MovementSection({ controls }: { controls: PreviewControls }) {
  const { simulator } = controls;
  const state = useSyncExternalStore(simulator.subscribe, simulator.getState);
  const [isRouteMissing, setIsRouteMissing] = useState(false);
  const headingDeg = Math.round(state.compassHeadingDeg ?? 0);

  function handleWalk() {
    setIsRouteMissing(controls.getDrawnRoute() === null);
    controls.followDrawnRoute();
  }

  return (
    <section>
      <h2>Movement</h2>
      <div className="buttons">
        {state.isMoving ? (
          <button onClick={simulator.pause}>Stand still</button>
        ) : (
          <button onClick={handleWalk}>Walk the route</button>
        )}
        <button onClick={simulator.leaveRoute}>Leave the route</button>
      </div>
      {isRouteMissing && <p className="notice">Choose a place, then Directions and Start.</p>}
      <SliderField
        label={`Speed ${state.speedMps} m/s`}
        min={1}
        max={20}
        value={state.speedMps}
        onChange={simulator.setSpeed}
      />
      <SliderField
        label={`Compass ${headingDeg}°`}
        min={0}
        max={359}
        value={headingDeg}
        onChange={simulator.setCompassHeading}
      />
      <SliderField
        label={`Accuracy ${state.accuracyM} m`}
        min={1}
        max={100}
        value={state.accuracyM}
        onChange={simulator.setAccuracy}
      />
    </section>
  );
}

function PhoneSection({ controls: { device, simulator } }: { controls: PreviewControls }) {
  const deviceState = useSyncExternalStore(device.subscribe, device.getState);
  const { permission, isLocationEnabled } = useSyncExternalStore(
    simulator.subscribe,
    simulator.getState,
  );

  /** A real change happens in the system settings, so the app sees it on its return to the foreground. */
  function changeSystemSetting(applyChange: () => void) {
    device.update({ isInBackground: true });
    applyChange();
    device.update({ isInBackground: false });
  }

  return (
    <section>
      <h2>Phone</h2>
      <SelectField
        label="Location access"
        optionLabels={PERMISSION_LABELS}
        value={permission}
        onChange={value => changeSystemSetting(() => simulator.setPermission(value))}
      />
      <CheckboxField
        label="Switch location off"
        value={!isLocationEnabled}
        onChange={isOff => changeSystemSetting(() => simulator.setLocationEnabled(!isOff))}
      />
      {DEVICE_FLAGS.map(([key, label]) => (
        <CheckboxField
          key={key}
          label={label}
          value={deviceState[key]}
          onChange={value => device.update({ [key]: value })}
        />
      ))}
    </section>
  );
}

function FakeApiSection({ fakeGeoApi }: { fakeGeoApi: FakeGeoApi }) {
  const [mode, setMode] = useState(fakeGeoApi.getMode);
  return (
    <section>
      <p className="notice">
        Fake API: fixed places and one route. Set DATABASE_URL to use the real server.
      </p>
      <SelectField
        label="Fake API replies"
        optionLabels={FAKE_API_MODE_LABELS}
        value={mode}
        onChange={value => {
          fakeGeoApi.setMode(value);
          setMode(value);
        }}
      />
    </section>
  );
}

export function ControlPanel({ controls }: { controls: PreviewControls }) {
  return (
    <>
      {controls.fakeGeoApi && <FakeApiSection fakeGeoApi={controls.fakeGeoApi} />}
      <MovementSection controls={controls} />
      <PhoneSection controls={controls} />
      <section>
        <h2>From the app</h2>
        <ActivityList calls={controls.calls} />
      </section>
    </>
  );
}
