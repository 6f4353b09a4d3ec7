import { createMMKV } from "react-native-mmkv";
import { LOCAL } from "./format";
import { KeyStore, valuesIn } from "./key-store";

/** Values that belong to the device and are needed before anyone signs in. */
export const deviceValues = valuesIn(new KeyStore(createMMKV({ id: "device" })), LOCAL);
