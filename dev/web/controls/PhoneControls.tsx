import { useStore } from 'zustand';
import { getDistanceKm } from '../../../domain/geo/distance';
import { towns } from '../../../region/towns';
import { deviceSettings, type DeviceSettings } from '../device/deviceSettings';
import { OptionButtons } from './OptionButtons';

function SettingButtons<Name extends keyof DeviceSettings>(props: {
  name: Name;
  label: string;
  options: [string, DeviceSettings[Name]][];
}) {
  const value = useStore(deviceSettings, settings => settings[props.name]);
  return (
    <OptionButtons
      {...props}
      value={value}
      onChange={next => deviceSettings.setState({ [props.name]: next })}
    />
  );
}

function TownSelect() {
  const position = useStore(deviceSettings, settings => settings.position);
  const distances = towns.map(town => getDistanceKm(position, town));
  return (
    <label className="control">
      <span>Position</span>
      <select
        value={distances.indexOf(Math.min(...distances))}
        onChange={event => deviceSettings.setState({ position: towns[event.target.selectedIndex] })}
      >
        {towns.map((town, index) => (
          <option key={index} value={index}>
            {town.name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function PhoneControls() {
  return (
    <>
      <TownSelect />
      <SettingButtons
        name="location"
        label="Location"
        options={[
          ['Allowed', 'granted'],
          ['Not asked', 'ask'],
          ['Denied', 'denied'],
          ['Off', 'disabled'],
          ['No fix', 'searching'],
        ]}
      />
      <SettingButtons
        name="accuracyMeters"
        label="Accuracy"
        options={[
          ['Precise', 8],
          ['Approximate', 3000],
        ]}
      />
      <SettingButtons
        name="textScale"
        label="Text size"
        options={[
          ['100%', 1],
          ['200%', 2],
        ]}
      />
      <SettingButtons
        name="isDiskFull"
        label="Storage"
        options={[
          ['Has room', false],
          ['Full', true],
        ]}
      />
      <SettingButtons
        name="isOffline"
        label="Signal"
        options={[
          ['Online', false],
          ['Offline', true],
        ]}
      />
    </>
  );
}
