import App from "../../src/App.jsx";
import { device } from "../device/browserDevice.js";
import { openMemoryApi } from "./openMemoryApi.js";
import { openServerApi } from "./openServerApi.js";
import "./phone.css";

const api =
    import.meta.env.MODE === "memory" ? await openMemoryApi() : openServerApi();

const Phone = () => <App api={api} device={device} />;

export default Phone;
