import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import { setMaxListeners } from "node:events";
import { TextDecoder } from "node:util";
import { configure } from "@testing-library/react-native";
import { AppRegistry, NativeModules, Platform } from "react-native";
import { carPlayModule } from "../fakes/carplay";
import "../fakes/file-transfers";
import { trackPlayerModule } from "../fakes/track-player";

jest.mock("react-native-worklets", () =>
	require("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));

// Metro bundles these packages' sources, whereas Jest would pick their compiled copies.
jest.mock("react-native-carplay", () => require("react-native-carplay/src"));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
	require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("react-native-draggable-flatlist", () =>
	require("react-native-draggable-flatlist/src"),
);

jest.mock("@react-native-community/netinfo", () => ({
	__esModule: true,
	default: require("../fakes/network").netInfoModule,
}));
jest.mock("expo-constants", () => ({
	...jest.requireActual("expo-constants"),
	__esModule: true,
	default: {
		executionEnvironment: "bare",
		expoConfig: { scheme: "cratewell", version: "0.0.0" },
	},
}));
jest.mock("expo-crypto", () => ({
	randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock(
	"expo-document-picker",
	() => require("../fakes/document-picker").documentPickerModule,
);
jest.mock(
	"expo-secure-store",
	() => require("../fakes/secure-store").secureStoreModule,
);
jest.mock("react-native-blob-util", () => ({
	__esModule: true,
	default: require("../fakes/blob-util").blobUtilModule,
}));
jest.mock("react-native-mmkv", () => require("../fakes/mmkv").mmkvModule);

NativeModules.TrackPlayer = trackPlayerModule;
if (Platform.OS === "ios") NativeModules.RNCarPlay = carPlayModule;
// It warns when a second launch registers the playback service again.
jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

// The first render of a screen also compiles the modules that it uses.
configure({ asyncUtilTimeout: 60_000 });
// React records a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
// Node warns about an AbortSignal with many listeners; Hermes has no such limit.
setMaxListeners(0);
// Where Buffer exists, @exodus/bytes expects Node's decoder in place of Expo's UTF-8 one.
globalThis.TextDecoder = TextDecoder;
