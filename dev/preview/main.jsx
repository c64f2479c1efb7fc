import { createRoot } from "react-dom/client";
import logo from "../../assets/images/logo.svg";
import { setSwitches } from "../device/switches.js";
import { loadFonts } from "./fonts.js";

const wideWindow = matchMedia("(min-width: 800px) and (min-height: 480px)");
const mayFrame = !new URLSearchParams(location.search).has("app");

if (mayFrame) {
    wideWindow.addEventListener("change", () => location.reload());
}

// For the console and for browser tests, which have no side panel.
window.setSwitches = setSwitches;

document.querySelector("link[rel=icon]").href = logo;

Promise.all([
    mayFrame && wideWindow.matches
        ? import("./Workbench.jsx")
        : import("./Phone.jsx"),
    loadFonts(),
]).then(([{ default: Page }]) =>
    createRoot(document.getElementById("root")).render(<Page />),
);
