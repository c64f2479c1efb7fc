import { useTransition } from "react";
import logo from "../../assets/images/logo.svg";
import { eraseStores } from "../device/browserStorage.js";
import DemoGuide from "./DemoGuide.jsx";
import DeviceSwitches from "./DeviceSwitches.jsx";
import FailureSwitch from "./FailureSwitch.jsx";
import "./workbench.css";

const IS_IN_MEMORY = import.meta.env.MODE === "memory";

// The app is in a frame, because its modals and sizes go by the window.
const Workbench = () => {
    const [isErasing, startErasing] = useTransition();

    return (
        <div className="workbench">
            <main>
                {isErasing ? (
                    <p>Erasing. Close any other tab that shows the app.</p>
                ) : (
                    <iframe title="Formash" src="/?app" />
                )}
            </main>
            <aside>
                <header>
                    <img src={logo} alt="" />
                    <div>
                        <h1>Formash preview</h1>
                        <p>
                            {IS_IN_MEMORY
                                ? "On the in-memory API, kept in this browser"
                                : "On the real server and PostgreSQL"}
                        </p>
                    </div>
                    <button onClick={() => startErasing(eraseStores)}>
                        {IS_IN_MEMORY ? "Reset the demo" : "Erase the phone"}
                    </button>
                </header>
                <DemoGuide />
                <section>
                    <h2>Switches</h2>
                    <DeviceSwitches />
                    {IS_IN_MEMORY && <FailureSwitch />}
                </section>
            </aside>
        </div>
    );
};

export default Workbench;
