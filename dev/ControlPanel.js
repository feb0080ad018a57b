import { useState } from "react";

const SWITCHES = {
  servicesOn: "Location services on",
  sendsFixes: "Send fixes",
  isWalking: "Walk",
  mocked: "Mock provider",
  hasLightSensor: "Light sensor",
  failsStorage: "Fail storage writes",
  failsFileWrites: "Fail file writes",
  allowsCamera: "Camera allowed",
  canShare: "Share sheet available",
};

const NUMBERS = { accuracyM: "Fix accuracy in metres", lux: "Sensor reading" };

const CSS = `
  body { background: #334155; }
  #controls { position: fixed; top: 0; right: 0; z-index: 9; font: 14px sans-serif; color: #0f172a; background: #fef3c7; border-radius: 0 0 0 8px; }
  #controls summary { padding: 0 8px; font-size: 10px; line-height: 11px; cursor: pointer; }
  #controls label, #controls button { display: flex; justify-content: space-between; gap: 12px; margin: 10px; }
  #controls input[type="number"] { width: 60px; }
  @media (min-width: 1000px) { #root { max-width: 390px; margin: 0 auto; } }
`;

/** Steers the stand-ins from outside the app. It is folded away unless the window is wide. */
export function ControlPanel({
  conditions,
  onChange,
  onLoadSample,
  onOpenWith,
}) {
  const [isOpen, setOpen] = useState(window.innerWidth >= 1000);
  return (
    <details
      id="controls"
      open={isOpen}
      onToggle={(event) => setOpen(event.target.open)}
    >
      <summary>Dev controls</summary>
      <style>{CSS}</style>
      {isOpen && (
        <>
          <label>
            Permission
            <select
              defaultValue={conditions.access}
              onChange={(event) => onChange({ access: event.target.value })}
            >
              {["granted", "approximate", "denied"].map((access) => (
                <option key={access}>{access}</option>
              ))}
            </select>
          </label>
          {Object.entries(NUMBERS).map(([key, label]) => (
            <label key={key}>
              {label}
              <input
                type="number"
                defaultValue={conditions[key]}
                onChange={(event) =>
                  onChange({ [key]: Number(event.target.value) })
                }
              />
            </label>
          ))}
          {Object.entries(SWITCHES).map(([key, label]) => (
            <label key={key}>
              {label}
              <input
                type="checkbox"
                defaultChecked={conditions[key]}
                onChange={(event) => onChange({ [key]: event.target.checked })}
              />
            </label>
          ))}
          <button onClick={onLoadSample}>Load a sample survey</button>
          <button onClick={onOpenWith}>Open a file with Groundnote</button>
        </>
      )}
    </details>
  );
}
