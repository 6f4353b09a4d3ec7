// Serves the app to a development build on a phone. The app finds the backend on this machine, at PORT.
import { runExpo } from "./expo";

const port = process.env.PORT ?? "3000";
console.log(`The phone needs the backend too. In another terminal: HOST=0.0.0.0 PORT=${port} npm start`);
void runExpo(["start", "--dev-client", "--port", "8081"], { EXPO_PUBLIC_API_PORT: port });
