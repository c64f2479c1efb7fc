import { useStore } from "zustand";
import { setSwitches, switches } from "../device/switches.js";

const TOGGLES = { offline: "Airplane mode", cameraDenied: "Camera denied" };
const DELAYS = [0, 500, 2000, 8000];

const DeviceSwitches = () => {
    const state = useStore(switches);

    return (
        <div className="controls">
            {Object.entries(TOGGLES).map(([name, label]) => (
                <label key={name}>
                    <input
                        type="checkbox"
                        checked={state[name]}
                        onChange={({ target }) =>
                            setSwitches({ [name]: target.checked })
                        }
                    />
                    {label}
                </label>
            ))}
            <select
                aria-label="Network delay"
                value={state.delayMs}
                onChange={({ target }) =>
                    setSwitches({ delayMs: Number(target.value) })
                }
            >
                {DELAYS.map(delayMs => (
                    <option key={delayMs} value={delayMs}>
                        {delayMs ? `${delayMs / 1000} s delay` : "No delay"}
                    </option>
                ))}
            </select>
        </div>
    );
};

export default DeviceSwitches;
