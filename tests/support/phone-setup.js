// Stand-ins for the native modules. They show that the screens call them as documented, not that a phone obeys.
require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-video", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("@/lib/audio", () => ({ playClip: jest.fn(async () => "ended"), stopAudio() {}, preloadPack() {} }));
jest.mock("@/lib/api-client", () => ({ api: new (require("./stand-in-api").StandInApi)() }));

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationButton: require("react-native").Pressable,
  AppleAuthenticationButtonStyle: {},
  AppleAuthenticationButtonType: {},
}));

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

// MMKV's own test double forgets everything each time it is opened, which a restart must not.
jest.mock("react-native-mmkv", () => {
  const { createMMKV } = jest.requireActual("react-native-mmkv");
  const opened = new Map();
  return { createMMKV: ({ id }) => opened.get(id) ?? opened.set(id, createMMKV({ id })).get(id) };
});

jest.mock("expo-notifications", () => {
  const system = { scheduled: [], status: "undetermined", answer: "granted" };
  const permission = () => ({ status: system.status, granted: system.status === "granted" });
  return {
    system,
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      system.status = system.answer;
      return permission();
    },
    scheduleNotificationAsync: async (request) => system.scheduled.push(request),
    cancelAllScheduledNotificationsAsync: async () => system.scheduled.splice(0),
  };
});
