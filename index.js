import { AppRegistry } from "react-native";
import { name } from "./app.json";
import { createHttpApi } from "./src/Api";
import App from "./src/App";
import { device } from "./src/Device";

const api = createHttpApi({ baseUrl: process.env.EXPO_PUBLIC_API_URL });

const Formash = () => <App api={api} device={device} />;

AppRegistry.registerComponent(name, () => Formash);
